import type { SupplierCard, SupplierCardInput } from '@fruit/domain/supplier-cards/schema';
import type { Actor } from '../platform/callers';
import { lockRow } from '../platform/database/locks';
import { toJsonText } from '../platform/json-text';
import { conflict } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { getCard, presentCard } from './queries';

export async function saveCard(
  tx: Tx,
  actor: Actor,
  supplierId: string,
  { expectedUpdatedAt, ...content }: SupplierCardInput,
): Promise<SupplierCard> {
  const readCard = () => getCard(tx.db, actor.companyId, supplierId);
  // The link is locked, since a first save has no card row to lock.
  await lockRow(tx.db, 'partner_links', (await readCard()).link_id);
  const { link_id, updated_at } = await readCard();
  const expected = expectedUpdatedAt && Date.parse(expectedUpdatedAt);
  if (expected !== undefined && expected !== updated_at) throw conflict('card_changed');

  const columns = {
    content: toJsonText(content),
    updated_by: actor.uid,
    updated_at: Math.max(tx.now, (updated_at ?? 0) + 1),
  };
  await tx.db
    .insertInto('supplier_cards')
    .values({ link_id, ...columns })
    .onConflict((existing) => existing.column('link_id').doUpdateSet(columns))
    .execute();
  return presentCard(await readCard());
}
