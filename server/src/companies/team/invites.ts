import type { Invite, InviteInput, Member } from '@fruit/domain/accounts/team';
import { DAY_MS } from '@fruit/domain/dates';
import { findPerson, presentInvite, presentMember, selectInvites } from '../../auth/account.queries';
import type { Actor } from '../../platform/callers';
import { newId } from '../../platform/ids';
import { conflict, found, refusal } from '../../platform/refusals';
import type { Tx } from '../../platform/transaction';
import { addMember } from '../membership';
import { getCompany } from '../queries';
import { inviteMail } from './invite-mail';
import { announceTeam, lockTeam, requireStillAdmin } from './members';
import { countInvitesSince, revokePending } from './queries';

const MAX_INVITES_PER_DAY = 200;

/** Inviting an address again replaces its invitation. The answer is the same whether or not the address is known. */
export async function inviteColleague(tx: Tx, actor: Actor, { email, role }: InviteInput): Promise<Invite> {
  const { companyId } = actor;
  const team = await lockTeam(tx, companyId);
  requireStillAdmin(team, actor);
  if (team.some((member) => member.email === email)) throw conflict('already_member', { field: 'email' });
  if ((await countInvitesSince(tx.db, companyId, tx.now - DAY_MS)) >= MAX_INVITES_PER_DAY) {
    throw refusal(429, 'too_many_invites', { params: { max: MAX_INVITES_PER_DAY } });
  }

  await revokePending(tx.db, companyId).where('email', '=', email).execute();
  const row = {
    id: newId(),
    company_id: companyId,
    email,
    role,
    status: 'pending',
    invited_by: actor.uid,
    created_at: tx.now,
  } as const;
  await tx.db.insertInto('invites').values(row).execute();

  const invite = presentInvite({ ...row, company_name: (await getCompany(tx.db, companyId)).name });
  const { language } = (await findPerson(tx.db, email)) ?? actor;
  const inviter = `${actor.displayName} (${actor.email})`;
  await tx.services.mailer.queue(tx, [inviteMail(invite, inviter, language, tx.services.publicUrl())]);
  announceTeam(tx, companyId);
  return invite;
}

export async function revokeInvite(tx: Tx, actor: Actor, id: string): Promise<void> {
  const { companyId } = actor;
  requireStillAdmin(await lockTeam(tx, companyId), actor);
  const { status } = found(
    await selectInvites(tx.db).where('invites.id', '=', id).where('company_id', '=', companyId).executeTakeFirst(),
  );
  if (status === 'accepted') throw conflict('already_member');
  await revokePending(tx.db, companyId).where('id', '=', id).execute();
  announceTeam(tx, companyId);
}

async function holdInviteTo(tx: Tx, email: string, id: string) {
  const read = async () =>
    found(await selectInvites(tx.db).where('invites.id', '=', id).where('email', '=', email).executeTakeFirst());
  const team = await lockTeam(tx, (await read()).company_id);
  // Read again under the lock: it may have been revoked, or its company closed.
  const { company_id: companyId, role, status } = await read();
  return { team, companyId, role, status };
}

/** The invitation ends as a revoked one does. */
export async function declineInvite(tx: Tx, email: string, id: string): Promise<void> {
  const { companyId, status } = await holdInviteTo(tx, email, id);
  if (status === 'accepted') throw conflict('invite_closed');
  await revokePending(tx.db, companyId).where('id', '=', id).execute();
  announceTeam(tx, companyId);
}

export async function acceptInvite(tx: Tx, email: string, id: string): Promise<Member> {
  const { team, companyId, role, status } = await holdInviteTo(tx, email, id);
  const joinedEarlier = team.find((member) => member.email === email);
  if (status === 'accepted' && joinedEarlier) return presentMember(joinedEarlier);
  if (status !== 'pending') throw conflict('invite_closed');

  const member = await addMember(tx, { companyId, email, role });
  await tx.db.updateTable('invites').set({ status: 'accepted' }).where('id', '=', id).execute();
  announceTeam(tx, companyId);
  return presentMember(member);
}
