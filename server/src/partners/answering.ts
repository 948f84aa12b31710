import { otherSide, SIDES } from '@fruit/domain/accounts/roles';
import type { FirstPrices } from '@fruit/domain/partners/invitations';
import type { Actor } from '../platform/callers';
import type { InvitationRow, LinkRow } from '../platform/database/tables/partners';
import { conflict, found } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { emailsOf, sentTo } from './invitation.queries';
import { announceInvitations } from './inviting';
import { changeLink, tellPartner } from './link-changes';
import { companyOn } from './link.queries';
import { activate, openLink } from './links';
import { adjustmentBy } from './terms';

async function getReceived(tx: Tx, { companyId }: Actor, id: string): Promise<InvitationRow> {
  const invitation = found(await sentTo(tx.db, companyId).selectAll().where('id', '=', id).executeTakeFirst());
  if (invitation.status !== 'pending') throw conflict('invitation_closed');
  if (invitation.expires_at <= tx.now) throw conflict('invitation_expired');
  return invitation;
}

async function answer(
  tx: Tx,
  actor: Actor,
  { id, company_id }: InvitationRow,
  status: 'accepted' | 'declined',
): Promise<InvitationRow> {
  const answered = await tx.db
    .updateTable('partner_invitations')
    .set({ status })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .returningAll()
    .executeTakeFirst();
  if (!answered) throw conflict('invitation_closed');
  announceInvitations(tx, [company_id, actor.companyId]);
  return answered;
}

/** Gives the id of the link, which is now active. */
export async function acceptInvitation(tx: Tx, actor: Actor, id: string, prices?: FirstPrices | null): Promise<string> {
  const invitation = await getReceived(tx, actor, id);
  const { company_id: inviterId, invitee_side: side } = invitation;
  if (inviterId === actor.companyId) throw conflict('own_company');
  const given = adjustmentBy(side, prices?.priceAdjustmentPercent);
  const [buyerCompanyId, supplierCompanyId] =
    side === 'buyer' ? [actor.companyId, inviterId] : [inviterId, actor.companyId];
  const link = await openLink(tx, { buyerCompanyId, supplierCompanyId });
  const { adjustment_basis_points: invitedAt } = await answer(tx, actor, invitation, 'accepted');
  // A list of invitations must not reprice a customer who is already linked.
  if (link.status !== 'active') {
    const active = await activate(tx, link, {
      requested_by: invitation.invited_by,
      requested_side: otherSide(side),
      message: null,
      adjustment_basis_points: given ?? invitedAt ?? link.adjustment_basis_points,
    });
    await tellPartner(tx, active, side, 'invitationAccepted');
  } else if (given !== null) {
    await changeLink(tx, link, { adjustment_basis_points: given });
  }
  return link.id;
}

export async function declineInvitation(tx: Tx, actor: Actor, id: string): Promise<void> {
  await answer(tx, actor, await getReceived(tx, actor, id), 'declined');
}

/** An invitation left over from before, to a second address perhaps, must not bring back a link that was ended. */
export async function revokeInvitationsBehind(tx: Tx, link: LinkRow): Promise<void> {
  for (const side of SIDES) {
    await tx.db
      .updateTable('partner_invitations')
      .set({ status: 'revoked' })
      .where('company_id', '=', companyOn(link, otherSide(side)))
      .where('invitee_side', '=', side)
      .where('status', '=', 'pending')
      .where('email', 'in', emailsOf(tx.db, companyOn(link, side)))
      .execute();
  }
}
