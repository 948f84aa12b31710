import { fromHundredths } from '@fruit/domain/money';
import type { ProposalResponse } from '@fruit/domain/negotiations/input';
import type { ProposalOutcome } from '@fruit/domain/negotiations/schema';
import type { Order } from '@fruit/domain/orders/schema';
import { calendarIssue } from '@fruit/domain/partners/delivery';
import { getCompany } from '../companies/queries';
import { orderFromOffer } from '../orders/place';
import type { Actor } from '../platform/callers';
import type { MessageRow } from '../platform/database/tables/negotiations';
import { conflict, forbidden, found, notFound } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { findMessage, presentMessage } from './messages.queries';
import { announce, notifyOtherSide, takeTurn, type Turn } from './turn';

type ProposalRow = MessageRow & { price: number; packages: number };

const isProposal = (row: MessageRow): row is ProposalRow => row.kind === 'proposal';

async function orderAsProposed(tx: Tx, { actor, thread }: Turn, proposal: ProposalRow): Promise<Order> {
  const deliveryDate = proposal.delivery_date ?? undefined;
  const buyer = await getCompany(tx.db, thread.buyer_company_id);
  if (deliveryDate && calendarIssue(deliveryDate, buyer.time_zone, tx.now)) throw conflict('proposal_date_passed');
  return orderFromOffer(tx, {
    buyerCompanyId: buyer.id,
    offerId: thread.offer_id,
    by: actor,
    source: 'negotiation',
    packages: proposal.packages,
    pricePerPackage: fromHundredths(proposal.price),
    deliveryDate,
  });
}

/** An acceptance that cannot be ordered, for want of stock say, leaves the proposal open. */
export async function respondToProposal(
  tx: Tx,
  actor: Actor,
  { messageId, response }: ProposalResponse,
): Promise<ProposalOutcome> {
  const { thread_id: threadId } = found(await findMessage(tx.db, messageId));
  const turn = await takeTurn(tx, actor, threadId, 'exclusive');
  const proposal = found(await findMessage(tx.db, messageId));
  if (!isProposal(proposal)) throw notFound();
  if (proposal.sender_side === turn.side) throw forbidden('own_proposal');
  if (!turn.isLinked) throw conflict('thread_read_only');
  if (proposal.proposal_status !== 'open') throw conflict('proposal_closed');

  const order = response === 'accept' ? await orderAsProposed(tx, turn, proposal) : null;
  const answer = {
    proposal_status: order ? ('accepted' as const) : ('declined' as const),
    order_id: order?.id ?? null,
  };
  await tx.db.updateTable('messages').set(answer).where('id', '=', messageId).execute();

  const message = presentMessage({ ...proposal, ...answer });
  announce(tx, turn.parties, 'proposal:changed', message);
  await notifyOtherSide(tx, turn, order ? 'proposalAccepted' : 'proposalDeclined', message);
  return { message, order };
}
