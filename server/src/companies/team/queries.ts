import type { Invite, Member } from '@fruit/domain/accounts/team';
import { id } from '@fruit/domain/fields';
import type { Page, PageQuery } from '@fruit/domain/paging';
import { z } from 'zod';
import { presentInvite, presentMember, selectInvites } from '../../auth/account.queries';
import type { Db } from '../../platform/database/types';
import { decodeCursor, toPage } from '../../platform/paging';

const lastIdOf = (cursor: string | undefined) => decodeCursor(cursor, z.tuple([id]))?.[0] ?? '';

export const selectTeam = (db: Db, companyId: string) =>
  db.selectFrom('members').selectAll().where('company_id', '=', companyId).where('active', '=', 1);

export async function listMembers(db: Db, companyId: string, { cursor, limit }: PageQuery): Promise<Page<Member>> {
  const rows = await selectTeam(db, companyId)
    .where('id', '>', lastIdOf(cursor))
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.id], presentMember);
}

export async function listPendingInvites(
  db: Db,
  companyId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Invite>> {
  const rows = await selectInvites(db)
    .where('company_id', '=', companyId)
    .where('status', '=', 'pending')
    .where('invites.id', '>', lastIdOf(cursor))
    .orderBy('invites.id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.id], presentInvite);
}

export async function countInvitesSince(db: Db, companyId: string, moment: number): Promise<number> {
  const { invites } = await db
    .selectFrom('invites')
    .select((row) => row.fn.countAll<number>().as('invites'))
    .where('company_id', '=', companyId)
    .where('created_at', '>', moment)
    .executeTakeFirstOrThrow();
  return invites;
}

export const revokePending = (db: Db, companyId: string) =>
  db
    .updateTable('invites')
    .set({ status: 'revoked' })
    .where('company_id', '=', companyId)
    .where('status', '=', 'pending');
