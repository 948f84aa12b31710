import { toTimestamp } from '@fruit/domain/dates';
import type { Page, PageQuery } from '@fruit/domain/paging';
import type { OpenInvitation, SentInvitation } from '@fruit/domain/partners/invitations';
import { presentProfile } from '../companies/queries';
import type { InvitationRow } from '../platform/database/tables/partners';
import type { Db } from '../platform/database/types';
import { pageById } from './page-by-id';

export const isOpen = (row: InvitationRow, now: number): boolean => row.status === 'pending' && row.expires_at > now;

export const presentSent = (row: InvitationRow, now: number): SentInvitation => ({
  id: row.id,
  email: row.email,
  as: row.invitee_side,
  status: row.status === 'pending' && !isOpen(row, now) ? 'expired' : row.status,
  priceAdjustmentPercent: row.adjustment_basis_points === null ? null : row.adjustment_basis_points / 100,
  sentAt: toTimestamp(row.sent_at),
  expiresAt: toTimestamp(row.expires_at),
});

export const sentBy = (db: Db, companyId: string) =>
  db.selectFrom('partner_invitations').selectAll().where('company_id', '=', companyId);

/** Those that can still be resent: an accepted one has become a link, and a revoked one is gone. */
export function listSent(db: Db, companyId: string, page: PageQuery, now: number): Promise<Page<SentInvitation>> {
  const query = sentBy(db, companyId).where('status', 'in', ['pending', 'declined']);
  return pageById(query, 'id', page, (row) => presentSent(row, now));
}

export const emailsOf = (db: Db, companyId: string) =>
  db.selectFrom('members').select('email').where('company_id', '=', companyId).where('active', '=', 1);

/** An invitation to any member is the company's to answer, since that member may not be an admin. */
export const sentTo = (db: Db, companyId: string) =>
  db.selectFrom('partner_invitations as invitation').where('invitation.email', 'in', emailsOf(db, companyId));

export function listReceived(db: Db, companyId: string, page: PageQuery, now: number): Promise<Page<OpenInvitation>> {
  const query = sentTo(db, companyId)
    .innerJoin('companies', 'companies.id', 'invitation.company_id')
    .selectAll('companies')
    .select(['invitation.id as invitation_id', 'invitation.email', 'invitee_side', 'expires_at'])
    .where('invitation.company_id', '!=', companyId)
    .where('invitation.status', '=', 'pending')
    .where('expires_at', '>', now);
  return pageById(query, 'invitation.id', page, (row) => ({
    id: row.invitation_id,
    email: row.email,
    as: row.invitee_side,
    company: presentProfile(row),
    expiresAt: toTimestamp(row.expires_at),
  }));
}

/** The companies, other than the inviter, to which these addresses belong. The inviter must never learn of them. */
export async function companiesOf(db: Db, emails: string[], inviterId: string): Promise<string[]> {
  const members = await db
    .selectFrom('members')
    .select('company_id')
    .distinct()
    .where('email', 'in', emails)
    .where('active', '=', 1)
    .where('company_id', '!=', inviterId)
    .execute();
  return members.map((member) => member.company_id);
}
