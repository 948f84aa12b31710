import type { Role } from '@fruit/domain/accounts/roles';
import type { Member } from '@fruit/domain/accounts/team';
import { presentMember } from '../../auth/account.queries';
import { endSessions } from '../../auth/sessions';
import type { Actor } from '../../platform/callers';
import { lockRow } from '../../platform/database/locks';
import type { MemberRow } from '../../platform/database/tables/accounts';
import { conflict, forbidden, found } from '../../platform/refusals';
import type { Tx } from '../../platform/transaction';
import { revokePending, selectTeam } from './queries';

/** Locks the company and gives its team as it is now, which may differ from when the request arrived. */
export async function lockTeam(tx: Tx, companyId: string): Promise<MemberRow[]> {
  await lockRow(tx.db, 'companies', companyId);
  return selectTeam(tx.db, companyId).execute();
}

export function requireStillAdmin(team: MemberRow[], { uid }: Actor): void {
  if (!team.some(({ id, role }) => id === uid && role === 'admin')) throw forbidden();
}

function requireOtherAdmin(team: MemberRow[], uid: string): void {
  if (!team.some(({ id, role }) => id !== uid && role === 'admin')) throw conflict('last_admin');
}

/** Or a member could get back what was taken away, through a second address. */
function revokeInvitesBy(tx: Tx, member: MemberRow) {
  return revokePending(tx.db, member.company_id).where((invite) => {
    const isTheirs = invite('invited_by', '=', member.id);
    // One whose sender was not recorded may be any admin's.
    return member.role === 'admin' ? isTheirs.or('invited_by', 'is', null) : isTheirs;
  });
}

export const announceTeam = (tx: Tx, companyId: string): void =>
  tx.emit([companyId], 'company:updated', { id: companyId });

export async function changeRole(tx: Tx, actor: Actor, uid: string, role: Role): Promise<Member> {
  const team = await lockTeam(tx, actor.companyId);
  const member = found(team.find(({ id }) => id === uid));
  if (role !== 'admin') requireOtherAdmin(team, uid);
  requireStillAdmin(team, actor);
  await tx.db.updateTable('members').set({ role }).where('id', '=', uid).execute();
  if (role !== 'admin') await revokeInvitesBy(tx, member).where('role', '=', 'admin').execute();
  announceTeam(tx, actor.companyId);
  return presentMember({ ...member, role });
}

/** An admin removes anyone, and anyone may leave. */
export async function removeMember(tx: Tx, actor: Actor, uid: string): Promise<void> {
  const isLeaving = uid === actor.uid;
  if (!isLeaving && actor.role !== 'admin') throw forbidden();
  const team = await lockTeam(tx, actor.companyId);
  const member = found(team.find(({ id }) => id === uid));
  requireOtherAdmin(team, uid);
  if (!isLeaving) requireStillAdmin(team, actor);
  await tx.db.updateTable('members').set({ active: 0 }).where('id', '=', uid).execute();
  await revokeInvitesBy(tx, member).execute();
  await endSessions(tx, { email: member.email });
  announceTeam(tx, actor.companyId);
}
