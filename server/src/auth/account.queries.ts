import type { Invite, Member } from '@fruit/domain/accounts/team';
import { toTimestamp } from '@fruit/domain/dates';
import type { InviteRow, MemberRow } from '../platform/database/tables/accounts';
import type { Db } from '../platform/database/types';

export const presentMember = (row: MemberRow): Member => ({
  uid: row.id,
  companyId: row.company_id,
  role: row.role,
  displayName: row.display_name,
  email: row.email,
  active: row.active === 1,
});

export const presentInvite = (row: InviteRow & { company_name: string }): Invite => ({
  id: row.id,
  companyId: row.company_id,
  companyName: row.company_name,
  email: row.email,
  role: row.role,
  status: row.status,
  createdAt: toTimestamp(row.created_at),
});

export const selectInvites = (db: Db) =>
  db
    .selectFrom('invites')
    .innerJoin('companies', 'companies.id', 'invites.company_id')
    .selectAll('invites')
    .select('companies.name as company_name')
    .where('companies.closed_at', 'is', null);

export const findPerson = (db: Db, email: string) =>
  db.selectFrom('people').selectAll().where('email', '=', email).executeTakeFirst();

/** The company that a person belongs to, and the teams that wait for them. */
export async function findMembership(db: Db, email: string): Promise<{ member: Member | null; invites: Invite[] }> {
  const member = await db
    .selectFrom('members')
    .selectAll()
    .where('email', '=', email)
    .where('active', '=', 1)
    .executeTakeFirst();
  const invites = await selectInvites(db)
    .where('email', '=', email)
    .where('status', '=', 'pending')
    .orderBy('invites.id')
    .execute();
  return { member: member ? presentMember(member) : null, invites: invites.map(presentInvite) };
}
