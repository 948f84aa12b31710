import type { Parties } from '@fruit/domain/accounts/roles';
import { batchesOf } from '../platform/batches';
import type { Tx } from '../platform/transaction';
import { openProposals, presentMessage } from './messages.queries';
import { partiesOf } from './threads.queries';
import { announce } from './turn';

async function expire(tx: Tx, proposals: ReturnType<typeof openProposals>): Promise<void> {
  for (const proposal of await proposals.orderBy('messages.id').execute()) {
    const row = await tx.db
      .updateTable('messages')
      .set({ proposal_status: 'expired' })
      .where('id', '=', proposal.id)
      .where('proposal_status', '=', 'open')
      .returningAll()
      .executeTakeFirst();
    if (row) announce(tx, partiesOf(proposal), 'proposal:changed', presentMessage(row));
  }
}

export const expireProposalOfThread = (tx: Tx, threadId: string): Promise<void> =>
  expire(tx, openProposals(tx.db).where('threads.id', '=', threadId));

export const expireProposalsBetween = (tx: Tx, { buyerCompanyId, supplierCompanyId }: Parties): Promise<void> =>
  expire(
    tx,
    openProposals(tx.db)
      .where('threads.buyer_company_id', '=', buyerCompanyId)
      .where('threads.supplier_company_id', '=', supplierCompanyId),
  );

export async function expireProposalsOnOffers(tx: Tx, offerIds: string[]): Promise<void> {
  for (const batch of batchesOf(offerIds))
    await expire(tx, openProposals(tx.db).where('threads.offer_id', 'in', batch));
}
