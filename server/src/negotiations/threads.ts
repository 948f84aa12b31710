import { sideOf, type Parties } from '@fruit/domain/accounts/roles';
import type { ThreadInput } from '@fruit/domain/negotiations/input';
import { threadGoods, threadOffer, type ThreadDetail, type ThreadGoods } from '@fruit/domain/negotiations/schema';
import { findOfferForBuyer } from '../offers/market.queries';
import { holdActiveLink } from '../partners/active-link.queries';
import { requireRole, type Actor } from '../platform/callers';
import type { Db } from '../platform/database/types';
import { newId } from '../platform/ids';
import { fromJsonText, toJsonText } from '../platform/json-text';
import { conflict, found } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { findOrderOfOffer, findThreadOfOffer, getThread, partiesOf } from './threads.queries';

/** Keeps only the fields that a thread copies. */
export const goodsOf = (source: ThreadGoods): ThreadGoods => threadGoods.parse(source);

export async function describeThread(db: Db, companyId: string, id: string, now: number): Promise<ThreadDetail> {
  const thread = await getThread(db, companyId, id);
  const offer = await findOfferForBuyer(db, thread.buyerCompanyId, thread.offerId, now);
  return offer ? { ...thread, goods: goodsOf(offer), offer: threadOffer.parse(offer) } : { ...thread, offer: null };
}

async function findSubject(
  tx: Tx,
  actor: Actor,
  { offerId, orderId }: ThreadInput,
): Promise<{ parties: Parties; goods: ThreadGoods }> {
  if (orderId !== undefined) {
    const order = found(await findOrderOfOffer(tx.db, actor.companyId, orderId, offerId));
    return { parties: partiesOf(order), goods: goodsOf(fromJsonText(order.snapshot)) };
  }
  requireRole(actor, 'buyer');
  const offer = found(await findOfferForBuyer(tx.db, actor.companyId, offerId, tx.now));
  return {
    parties: { buyerCompanyId: actor.companyId, supplierCompanyId: offer.supplierCompanyId },
    goods: goodsOf(offer),
  };
}

/** Finds the one thread of an offer and a buyer, or starts it. */
export async function openThread(
  tx: Tx,
  actor: Actor,
  input: ThreadInput,
): Promise<{ thread: ThreadDetail; isNew: boolean }> {
  const { parties, goods } = await findSubject(tx, actor, input);
  const find = () => findThreadOfOffer(tx.db, input.offerId, parties.buyerCompanyId);
  const id = newId();
  if (!(await find())) {
    requireRole(actor, sideOf(parties, actor.companyId));
    if (!(await holdActiveLink(tx.db, parties))) throw conflict('thread_read_only');
    await tx.db
      .insertInto('threads')
      .values({
        id,
        offer_id: input.offerId,
        buyer_company_id: parties.buyerCompanyId,
        supplier_company_id: parties.supplierCompanyId,
        goods: toJsonText(goods),
        message_count: 0,
        active_at: tx.now,
      })
      .onConflict((clash) => clash.doNothing())
      .execute();
  }
  const stored = found(await find());
  return { thread: await describeThread(tx.db, actor.companyId, stored.id, tx.now), isNew: stored.id === id };
}
