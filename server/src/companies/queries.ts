import type { Company, CompanyIdentity, CompanyProfile } from '@fruit/domain/accounts/company';
import type { ReceivedInvitation } from '@fruit/domain/accounts/session';
import { toTimestamp } from '@fruit/domain/dates';
import { prepare } from '../platform/database/prepared';
import type { CompanyRow } from '../platform/database/tables/accounts';
import type { Db } from '../platform/database/types';
import { found } from '../platform/refusals';

export const presentProfile = (
  row: Pick<CompanyRow, 'id' | 'name' | 'type' | 'country' | 'city' | 'vat_number'>,
): CompanyProfile => ({
  id: row.id,
  name: row.name,
  type: row.type,
  country: row.country,
  city: row.city,
  vatNumber: row.vat_number,
});

export const presentIdentity = (row: CompanyRow): CompanyIdentity => ({ ...presentProfile(row), address: row.address });

export const presentCompany = (row: CompanyRow): Company => ({
  ...presentIdentity(row),
  currency: row.currency,
  preferredUnit: row.preferred_unit,
  timeZone: row.time_zone,
  createdAt: toTimestamp(row.created_at),
});

const selectCompany = prepare((db, { id }: { id: string }) =>
  db.selectFrom('companies').selectAll().where('id', '=', id),
);

/** Also gives a closed company. */
export const getCompany = async (db: Db, id: string): Promise<CompanyRow> =>
  found((await selectCompany(db, { id }))[0]);

export async function hasOrders(db: Db, companyId: string): Promise<boolean> {
  const order = await db
    .selectFrom('orders')
    .select('id')
    .where((row) => row.or([row('buyer_company_id', '=', companyId), row('supplier_company_id', '=', companyId)]))
    .limit(1)
    .executeTakeFirst();
  return order !== undefined;
}

export async function findReceivedInvitations(db: Db, email: string, now: number): Promise<ReceivedInvitation[]> {
  const rows = await db
    .selectFrom('partner_invitations as invitation')
    .innerJoin('companies', 'companies.id', 'invitation.company_id')
    .selectAll('companies')
    .select(['invitation.id as invitation_id', 'invitation.invitee_side', 'invitation.expires_at'])
    .where('invitation.email', '=', email)
    .where('invitation.status', '=', 'pending')
    .where('invitation.expires_at', '>', now)
    .where('companies.closed_at', 'is', null)
    .orderBy('invitation.id')
    .execute();
  return rows.map((row) => ({
    id: row.invitation_id,
    as: row.invitee_side,
    company: presentProfile(row),
    expiresAt: toTimestamp(row.expires_at),
  }));
}
