import { DAY_MS, HOUR_MS } from '@fruit/domain/dates';
import { prepareInsert } from './database/prepared';
import type { Tables } from './database/types';
import { digestOf, newId } from './ids';
import { refusal } from './refusals';
import type { Services } from './services';
import type { Tx } from './transaction';

const KEY_LIFE_MS = 30 * DAY_MS;

export interface Attempt {
  companyId: string;
  route: string;
  key: string | undefined;
  body: unknown;
}

const insertKey = prepareInsert((db, row: Tables['idempotency_keys']) =>
  db
    .insertInto('idempotency_keys')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('record_id'),
);

/** Call it first in the transaction. Gives the id for the record to create, or the id that this key already made. */
export async function claimId(
  tx: Tx,
  { companyId, route, key, body }: Attempt,
): Promise<{ id: string; isRepeat: boolean }> {
  const id = newId();
  if (key === undefined) return { id, isRepeat: false };
  const claim = {
    company_id: companyId,
    key_digest: digestOf(`${route} ${key}`),
    body_digest: digestOf(JSON.stringify(body)),
  };
  const inserted = await insertKey(tx.db, { ...claim, record_id: id, created_at: tx.now });
  if (inserted.length > 0) return { id, isRepeat: false };
  const first = await tx.db
    .selectFrom('idempotency_keys')
    .select(['body_digest', 'record_id'])
    .where('company_id', '=', companyId)
    .where('key_digest', '=', claim.key_digest)
    .executeTakeFirstOrThrow();
  if (first.body_digest !== claim.body_digest) throw refusal(422, 'idempotency_key_reused');
  return { id: first.record_id, isRepeat: true };
}

export function forgetOldKeys({ jobs, db, clock }: Services): void {
  jobs.every('forget idempotency keys', HOUR_MS, () =>
    db
      .deleteFrom('idempotency_keys')
      .where('created_at', '<', clock.now() - KEY_LIFE_MS)
      .execute(),
  );
}
