import * as field from '@fruit/domain/fields';
import type { OfferChanges, OfferInput } from '@fruit/domain/offers/input';
import type { OwnOffer } from '@fruit/domain/offers/schema';
import type { Page, PageQuery } from '@fruit/domain/paging';
import { z } from 'zod';
import type { Actor } from '../platform/callers';
import type { Db } from '../platform/database/types';
import { claimId, type Attempt } from '../platform/idempotency';
import { fromJsonText } from '../platform/json-text';
import { decodeCursor, toPage } from '../platform/paging';
import { found } from '../platform/refusals';
import type { Services } from '../platform/services';
import type { Tx } from '../platform/transaction';
import { selectOwnOffers } from './own.queries';
import { presentOwnOffer } from './present';
import { deleteOffers, saveOffers, type OfferEdit } from './save';

const ownCursor = z.tuple([field.id]);

export async function listOwnOffers(
  { db, clock }: Services,
  actor: Actor,
  { cursor, limit }: PageQuery,
): Promise<Page<OwnOffer>> {
  const [afterId] = decodeCursor(cursor, ownCursor) ?? [''];
  const rows = await selectOwnOffers(db, actor.companyId)
    .where('id', '>', afterId)
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => [row.id],
    (row) => presentOwnOffer(row, clock.now()),
  );
}

export async function findOwnOffer(db: Db, companyId: string, id: string, now: number): Promise<OwnOffer | undefined> {
  const row = await selectOwnOffers(db, companyId).where('id', '=', id).executeTakeFirst();
  return row && presentOwnOffer(row, now);
}

export async function saveOffer(tx: Tx, actor: Actor, edit: OfferEdit): Promise<OwnOffer> {
  const [row] = await saveOffers(tx, actor, [edit]);
  return presentOwnOffer(found(row), tx.now);
}

export async function createOffer(tx: Tx, actor: Actor, input: OfferInput, attempt: Attempt): Promise<OwnOffer> {
  const { id, isRepeat } = await claimId(tx, attempt);
  return isRepeat
    ? found(await findOwnOffer(tx.db, actor.companyId, id, tx.now))
    : saveOffer(tx, actor, { ...input, id, isNew: true });
}

export async function editOffers(tx: Tx, actor: Actor, edits: (OfferChanges & { id: string })[]): Promise<OwnOffer[]> {
  const rows = await saveOffers(tx, actor, edits, (index, name) => `changes.${index}.${name}`);
  return rows.map((row) => presentOwnOffer(row, tx.now));
}

/** Leaves a draft, and a deleted offer, as it is. */
export async function pauseOffer(tx: Tx, actor: Actor, id: string): Promise<void> {
  const offer = await findOwnOffer(tx.db, actor.companyId, id, tx.now);
  if (offer && offer.status !== 'draft') await saveOffer(tx, actor, { id, status: 'paused' });
}

export async function deleteAllOffers(tx: Tx, companyId: string): Promise<void> {
  const rows = await selectOwnOffers(tx.db, companyId).execute();
  await deleteOffers(
    tx,
    companyId,
    rows.map(({ id }) => id),
  );
}

export async function detachCertificate(tx: Tx, companyId: string, certificateId: string): Promise<void> {
  const rows = await selectOwnOffers(tx.db, companyId)
    .where('certificate_ids', 'like', `%"${certificateId}"%`)
    .forNoKeyUpdate()
    .execute();
  const edits = rows.map((row) => ({
    id: row.id,
    certificateIds: fromJsonText(row.certificate_ids).filter((id) => id !== certificateId),
  }));
  if (rows[0]) await saveOffers(tx, { companyId, currency: rows[0].currency }, edits);
}
