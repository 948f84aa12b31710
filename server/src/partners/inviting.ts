import { otherSide, type Side } from '@fruit/domain/accounts/roles';
import { DAY_MS } from '@fruit/domain/dates';
import { INVITATION_DAYS, type InvitationInput, type SentInvitation } from '@fruit/domain/partners/invitations';
import { notify } from '../activity/notify';
import { getCompany } from '../companies/queries';
import type { Actor } from '../platform/callers';
import { lockRow } from '../platform/database/locks';
import type { InvitationRow } from '../platform/database/tables/partners';
import { newId } from '../platform/ids';
import { conflict, found, refusal } from '../platform/refusals';
import type { Tx } from '../platform/transaction';
import { countApproaches, recordApproaches } from './approaches';
import { invitationMail } from './invitation-mail';
import { companiesOf, isOpen, presentSent, sentBy } from './invitation.queries';
import { adjustmentBy } from './terms';

const MAILS_PER_DAY = 1000;
const MAILS_PER_ADDRESS_AND_DAY = 3;

async function spendAllowance(tx: Tx, companyId: string, emails: string[]): Promise<void> {
  const sent = await countApproaches(tx, companyId, 'invitation');
  const left = MAILS_PER_DAY - [...sent.values()].reduce((sum, times) => sum + times, 0);
  if (emails.length > left) throw refusal(429, 'too_many_invitations', { params: { max: MAILS_PER_DAY, left } });
  const email = emails.find((each) => (sent.get(each) ?? 0) >= MAILS_PER_ADDRESS_AND_DAY);
  if (email) throw refusal(429, 'invited_too_often', { params: { email, max: MAILS_PER_ADDRESS_AND_DAY } });
  await recordApproaches(tx, companyId, 'invitation', emails);
}

/** Opens, or opens again, one invitation per address, and mails it. The caller holds the company's lock. */
async function send(
  tx: Tx,
  actor: Actor,
  emails: string[],
  as: Side,
  adjustment: number | null,
): Promise<InvitationRow[]> {
  if (emails.length === 0) return [];
  await spendAllowance(tx, actor.companyId, emails);
  const renewal = {
    status: 'pending',
    invited_by: actor.uid,
    adjustment_basis_points: adjustment,
    sent_at: tx.now,
    expires_at: tx.now + INVITATION_DAYS * DAY_MS,
  } as const;
  const invitations = await tx.db
    .insertInto('partner_invitations')
    .values(
      emails.map((email) => ({
        id: newId(),
        company_id: actor.companyId,
        email,
        invitee_side: as,
        created_at: tx.now,
        ...renewal,
      })),
    )
    .onConflict((existing) => existing.columns(['company_id', 'email', 'invitee_side']).doUpdateSet(renewal))
    .returningAll()
    .execute();

  const { name } = await getCompany(tx.db, actor.companyId);
  const inviter = {
    company: name,
    sender: actor.displayName,
    language: actor.language,
    publicUrl: tx.services.publicUrl(),
  };
  await tx.services.mailer.queue(
    tx,
    invitations.map((invitation) => invitationMail(invitation, inviter)),
  );

  const invitees = await companiesOf(tx.db, emails, actor.companyId);
  for (const companyId of invitees) {
    await notify(tx, {
      companyId,
      side: as,
      kind: 'invitationReceived',
      subjectId: actor.companyId,
      details: { partnerName: name },
    });
  }
  announceInvitations(tx, [actor.companyId, ...invitees]);
  return invitations;
}

export function announceInvitations(tx: Tx, companyIds: string[]): void {
  for (const id of companyIds) tx.emit([id], 'company:updated', { id });
}

/** An open invitation takes a new percentage but is not mailed again, so the same list can safely be sent twice. */
export async function invite(tx: Tx, actor: Actor, input: InvitationInput): Promise<SentInvitation[]> {
  const { emails, as } = input;
  const adjustment = adjustmentBy(otherSide(as), input.priceAdjustmentPercent);
  await lockRow(tx.db, 'companies', actor.companyId);
  if (adjustment !== null) {
    await tx.db
      .updateTable('partner_invitations')
      .set({ adjustment_basis_points: adjustment })
      .where('company_id', '=', actor.companyId)
      .where('invitee_side', '=', as)
      .where('email', 'in', emails)
      .execute();
  }
  const earlier = await sentBy(tx.db, actor.companyId)
    .where('invitee_side', '=', as)
    .where('email', 'in', emails)
    .execute();
  const open = earlier.filter((invitation) => isOpen(invitation, tx.now));
  const sent = await send(
    tx,
    actor,
    emails.filter((email) => !open.some((invitation) => invitation.email === email)),
    as,
    adjustment,
  );
  return [...open, ...sent]
    .sort((a, b) => emails.indexOf(a.email) - emails.indexOf(b.email))
    .map((row) => presentSent(row, tx.now));
}

/** Accepting holds the inviter's company too, so the invitation cannot be accepted meanwhile. */
async function holdUnaccepted(tx: Tx, companyId: string, id: string): Promise<InvitationRow> {
  await lockRow(tx.db, 'companies', companyId);
  const invitation = found(await sentBy(tx.db, companyId).where('id', '=', id).executeTakeFirst());
  if (invitation.status === 'accepted' || invitation.status === 'revoked') throw conflict('invitation_closed');
  return invitation;
}

export async function resend(tx: Tx, actor: Actor, id: string): Promise<SentInvitation> {
  const { email, invitee_side, adjustment_basis_points } = await holdUnaccepted(tx, actor.companyId, id);
  const [invitation] = await send(tx, actor, [email], invitee_side, adjustment_basis_points);
  return presentSent(found(invitation), tx.now);
}

export async function revoke(tx: Tx, { companyId }: Actor, id: string): Promise<void> {
  const { email } = await holdUnaccepted(tx, companyId, id);
  await tx.db.updateTable('partner_invitations').set({ status: 'revoked' }).where('id', '=', id).execute();
  announceInvitations(tx, [companyId, ...(await companiesOf(tx.db, [email], companyId))]);
}

export async function revokeAllOf(tx: Tx, companyId: string): Promise<void> {
  await tx.db
    .updateTable('partner_invitations')
    .set({ status: 'revoked' })
    .where('company_id', '=', companyId)
    .where('status', '=', 'pending')
    .execute();
}
