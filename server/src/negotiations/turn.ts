import { otherSide, sideOf, type Parties, type Side } from '@fruit/domain/accounts/roles';
import type { ActivityKind } from '@fruit/domain/activity/kinds';
import type { Message } from '@fruit/domain/negotiations/schema';
import { notify } from '../activity/notify';
import { findProduct } from '../catalog/queries';
import { getCompany } from '../companies/queries';
import { holdActiveLink } from '../partners/active-link.queries';
import { requireRole, type Actor } from '../platform/callers';
import { lockRow } from '../platform/database/locks';
import type { ThreadRow } from '../platform/database/tables/negotiations';
import { fromJsonText } from '../platform/json-text';
import type { Tx } from '../platform/transaction';
import { getThreadRow, partiesOf } from './threads.queries';

/** One member's act in a thread. */
export interface Turn {
  actor: Actor;
  side: Side;
  parties: Parties;
  thread: ThreadRow;
  isLinked: boolean;
}

/** Until the transaction ends the link stays as it is, the offer's goods too, and nobody else writes in the thread. */
export async function takeTurn(
  tx: Tx,
  actor: Actor,
  threadId: string,
  offerLock: 'shared' | 'exclusive',
): Promise<Turn> {
  const unlocked = await getThreadRow(tx.db, actor.companyId, threadId);
  const parties = partiesOf(unlocked);
  const side = sideOf(parties, actor.companyId);
  requireRole(actor, side);
  const link = await holdActiveLink(tx.db, parties);
  await lockRow(tx.db, 'offers', unlocked.offer_id, offerLock);
  await lockRow(tx.db, 'threads', threadId);
  return {
    actor,
    side,
    parties,
    thread: await getThreadRow(tx.db, actor.companyId, threadId),
    isLinked: link !== undefined,
  };
}

export function announce(tx: Tx, parties: Parties, event: 'message:new' | 'proposal:changed', message: Message): void {
  tx.emit([parties.buyerCompanyId, parties.supplierCompanyId], event, message);
}

export async function notifyOtherSide(
  tx: Tx,
  { actor, side, parties, thread }: Turn,
  kind: ActivityKind,
  message: Message,
): Promise<void> {
  const recipient = otherSide(side);
  await notify(tx, {
    companyId: parties[`${recipient}CompanyId`],
    side: recipient,
    kind,
    subjectId: thread.id,
    details: {
      partnerName: (await getCompany(tx.db, actor.companyId)).name,
      productNames: (await findProduct(tx.db, fromJsonText(thread.goods).productId))?.names,
      text: message.text ?? undefined,
      packages: message.proposalPackages ?? undefined,
      pricePerPackage: message.proposalPrice ?? undefined,
      currency: message.currency ?? undefined,
      deliveryDate: message.deliveryDate ?? undefined,
    },
  });
}
