import type { Role } from '@fruit/domain/accounts/roles';
import type { Invite, InviteInput, Member } from '@fruit/domain/accounts/team';
import { refreshAccount } from './account';
import { http } from './http';

export async function fetchTeam() {
  const [members, invites] = await Promise.all([http.all<Member>('/members'), http.all<Invite>('/invites')]);
  return { members, invites };
}

export const changeRole = (uid: string, role: Role) => http.patch<Member>(`/members/${uid}`, { role });
export const removeMember = (uid: string) => http.delete(`/members/${uid}`);
export const sendInvite = (input: InviteInput) => http.post<Invite>('/invites', input);
export const revokeInvite = (id: string) => http.delete(`/invites/${id}`);

/** The account is read again after a refusal too, since the invitation may have been revoked. */
export const acceptInvite = (id: string) => http.post<Member>(`/invites/${id}/accept`).finally(refreshAccount);
export const declineInvite = (id: string) => http.post(`/invites/${id}/decline`).finally(refreshAccount);
