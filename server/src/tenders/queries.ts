import { id as idField } from '@fruit/domain/fields';
import type { Page } from '@fruit/domain/paging';
import type { TenderQuery } from '@fruit/domain/tenders/input';
import type { Tender } from '@fruit/domain/tenders/schema';
import { z } from 'zod';
import { groupBy } from '../platform/batches';
import type { Db } from '../platform/database/types';
import { decodeCursor, toPage } from '../platform/paging';
import { found } from '../platform/refusals';
import { presentTender, type NamedTenderRow, type Reader } from './present';

/** An invitation counts only while its two companies are linked. */
const linkedInvitees = (db: Db) =>
  db
    .selectFrom('tender_invitees as invitee')
    .innerJoin('tenders as call', 'call.id', 'invitee.tender_id')
    .innerJoin('partner_links as link', (join) =>
      join
        .onRef('link.buyer_company_id', '=', 'call.buyer_company_id')
        .onRef('link.supplier_company_id', '=', 'invitee.supplier_company_id'),
    )
    .where('link.status', '=', 'active');

const invitationsTo = (db: Db, supplierCompanyId: string) =>
  linkedInvitees(db)
    .select('invitee.tender_id')
    .where('invitee.supplier_company_id', '=', supplierCompanyId)
    .where('call.launched_at', 'is not', null);

const visibleTo = (db: Db, companyId: string) =>
  db
    .selectFrom('tenders')
    .innerJoin('companies', 'companies.id', 'tenders.buyer_company_id')
    .selectAll('tenders')
    .select('companies.name as buyer_name')
    .where((row) =>
      row.or([row('tenders.buyer_company_id', '=', companyId), row('tenders.id', 'in', invitationsTo(db, companyId))]),
    );

const getTenderRow = async (db: Db, companyId: string, id: string): Promise<NamedTenderRow> =>
  found(await visibleTo(db, companyId).where('tenders.id', '=', id).executeTakeFirst());

const findInvitees = (db: Db, tenderIds: string[]) =>
  linkedInvitees(db)
    .innerJoin('companies', 'companies.id', 'invitee.supplier_company_id')
    .select(['invitee.tender_id', 'companies.id', 'companies.name'])
    .where('invitee.tender_id', 'in', tenderIds)
    .orderBy('companies.name_key')
    .orderBy('companies.id')
    .execute();

const findBids = (db: Db, tenderIds: string[]) =>
  db
    .selectFrom('bids')
    .innerJoin('companies', 'companies.id', 'bids.supplier_company_id')
    .selectAll('bids')
    .select('companies.name as supplier_name')
    .where('bids.tender_id', 'in', tenderIds)
    .orderBy('bids.price')
    .orderBy('bids.id')
    .execute();

export async function findLinkedSupplierIds(db: Db, buyerCompanyId: string): Promise<Set<string>> {
  const links = await db
    .selectFrom('partner_links')
    .select('supplier_company_id')
    .where('buyer_company_id', '=', buyerCompanyId)
    .where('status', '=', 'active')
    .execute();
  return new Set(links.map((link) => link.supplier_company_id));
}

async function presenterFor(db: Db, reader: Reader, rows: NamedTenderRow[]): Promise<(row: NamedTenderRow) => Tender> {
  const ids = rows.map((row) => row.id);
  const invitees = groupBy(await findInvitees(db, ids), (invitee) => invitee.tender_id);
  const bids = groupBy(await findBids(db, ids), (bid) => bid.tender_id);
  return (row) => presentTender(reader, row, invitees.get(row.id) ?? [], bids.get(row.id) ?? []);
}

export async function getTender(db: Db, reader: Reader, id: string): Promise<Tender> {
  const row = await getTenderRow(db, reader.companyId, id);
  return (await presenterFor(db, reader, [row]))(row);
}

/** The newest first. */
export async function listTenders(
  db: Db,
  reader: Reader,
  { cursor, limit, side, only }: TenderQuery,
): Promise<Page<Tender>> {
  const { companyId, now } = reader;
  const after = decodeCursor(cursor, z.tuple([idField]));
  let query = visibleTo(db, companyId);
  if (side) query = query.where('tenders.buyer_company_id', side === 'buyer' ? '=' : '!=', companyId);
  if (only === 'awaiting') {
    query = query
      .where('tenders.buyer_company_id', '!=', companyId)
      .where('tenders.status', '=', 'open')
      .where('tenders.deadline', '>', now)
      .where((row) =>
        row.not(
          row.exists(
            row
              .selectFrom('bids')
              .select('bids.id')
              .whereRef('bids.tender_id', '=', 'tenders.id')
              .where('bids.supplier_company_id', '=', companyId),
          ),
        ),
      );
  }
  if (after) query = query.where('tenders.id', '<', after[0]);
  const rows = await query
    .orderBy('tenders.id', 'desc')
    .limit(limit + 1)
    .execute();
  if (rows.length === 0) return { items: [], nextCursor: null };
  return toPage(rows, limit, (row) => [row.id], await presenterFor(db, reader, rows));
}
