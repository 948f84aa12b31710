import { DAY_MS } from '@fruit/domain/dates';
import type { ApproachRow } from '../platform/database/tables/partners';
import type { Services } from '../platform/services';
import type { Tx } from '../platform/transaction';

type Kind = ApproachRow['kind'];

/** How often the company approached each recipient in the last 24 hours; `only` narrows that to one. */
export async function countApproaches(
  tx: Tx,
  companyId: string,
  kind: Kind,
  only?: string,
): Promise<Map<string, number>> {
  const recent = tx.db
    .selectFrom('approaches')
    .select((row) => ['recipient', row.fn.countAll<number>().as('times')])
    .where('company_id', '=', companyId)
    .where('kind', '=', kind)
    .where('made_at', '>', tx.now - DAY_MS)
    .groupBy('recipient');
  const rows = await (only === undefined ? recent : recent.where('recipient', '=', only)).execute();
  return new Map(rows.map(({ recipient, times }) => [recipient, times]));
}

export async function recordApproaches(tx: Tx, companyId: string, kind: Kind, recipients: string[]): Promise<void> {
  const rows = recipients.map((recipient) => ({ company_id: companyId, kind, recipient, made_at: tx.now }));
  await tx.db.insertInto('approaches').values(rows).execute();
}

export const forgetOldApproaches = ({ db, clock }: Services) =>
  db
    .deleteFrom('approaches')
    .where('made_at', '<=', clock.now() - DAY_MS)
    .execute();
