import { toGrams, toHundredths } from '@fruit/domain/money';
import type { MessageInput } from '@fruit/domain/negotiations/input';
import type { Message } from '@fruit/domain/negotiations/schema';
import type { OfferDetail } from '@fruit/domain/offers/schema';
import { calendarIssue } from '@fruit/domain/partners/delivery';
import { getCompany } from '../companies/queries';
import { findOfferForBuyer } from '../offers/market.queries';
import type { Actor } from '../platform/callers';
import { newId } from '../platform/ids';
import { toJsonText } from '../platform/json-text';
import { conflict, invalid } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { expireProposalOfThread } from './expiry';
import { findSentMessage, presentMessage } from './messages.queries';
import { goodsOf } from './threads';
import { announce, notifyOtherSide, takeTurn, type Turn } from './turn';

type ProposalInput = Extract<MessageInput, { kind: 'proposal' }>;

/** Gives the columns of the thread's new open proposal, having expired the one before. */
async function replaceProposal(tx: Tx, { thread }: Turn, input: ProposalInput, offer: OfferDetail | undefined) {
  // A paused or sold-out offer can still be bargained over: its supplier may bring it back before accepting.
  if (!offer) throw conflict('offer_unavailable');
  if (input.deliveryDate) {
    const buyer = await getCompany(tx.db, thread.buyer_company_id);
    const issue = calendarIssue(input.deliveryDate, buyer.time_zone, tx.now);
    if (issue) throw invalid('deliveryDate', issue.code);
  }
  await expireProposalOfThread(tx, thread.id);
  return {
    price: toHundredths(input.proposalPrice),
    packages: input.proposalPackages,
    proposal_status: 'open' as const,
    delivery_date: input.deliveryDate,
    net_weight_grams: toGrams(offer.netWeightKg),
    currency: offer.currency,
  };
}

export async function sendMessage(tx: Tx, actor: Actor, input: MessageInput): Promise<Message> {
  const turn = await takeTurn(tx, actor, input.threadId, 'shared');
  const { thread } = turn;
  const sent = input.clientId && (await findSentMessage(tx.db, thread.id, actor.uid, input.clientId));
  if (sent) return presentMessage(sent);
  if (!turn.isLinked) throw conflict('thread_read_only');

  const offer = await findOfferForBuyer(tx.db, thread.buyer_company_id, thread.offer_id, tx.now);
  const content = input.kind === 'text' ? { text: input.text } : await replaceProposal(tx, turn, input, offer);
  const position = thread.message_count + 1;
  const row = await tx.db
    .insertInto('messages')
    .values({
      id: newId(),
      thread_id: thread.id,
      position,
      client_id: input.clientId,
      sender_uid: actor.uid,
      sender_name: actor.displayName,
      sender_side: turn.side,
      sent_at: tx.now,
      kind: input.kind,
      ...content,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const goods = offer ? toJsonText(goodsOf(offer)) : thread.goods;
  await tx.db
    .updateTable('threads')
    .set({ goods, message_count: position, active_at: tx.now })
    .where('id', '=', thread.id)
    .execute();

  const message = presentMessage(row);
  announce(tx, turn.parties, 'message:new', message);
  await notifyOtherSide(
    tx,
    { ...turn, thread: { ...thread, goods } },
    input.kind === 'text' ? 'messageReceived' : 'proposalReceived',
    message,
  );
  return message;
}
