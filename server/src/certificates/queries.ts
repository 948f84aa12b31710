import type { Certificate, CertificateQuery } from '@fruit/domain/certificates/schema';
import { toTimestamp } from '@fruit/domain/dates';
import { id as idField } from '@fruit/domain/fields';
import type { Page } from '@fruit/domain/paging';
import type { ExpressionBuilder } from 'kysely';
import { z } from 'zod';
import type { CertificateRow } from '../platform/database/tables/certificates';
import type { Db, Tables } from '../platform/database/types';
import { decodeCursor, toPage } from '../platform/paging';

type Where = ExpressionBuilder<Tables, 'certificates'>;

export const presentCertificate = (row: CertificateRow): Certificate => ({
  id: row.id,
  supplierCompanyId: row.supplier_company_id,
  type: row.type,
  title: row.title,
  productId: row.product_id,
  fileUrl: `/api/certificates/${row.id}/file`,
  mime: row.mime as Certificate['mime'],
  expiresAt: row.expires_on,
  uploadedAt: toTimestamp(row.uploaded_at),
});

const isOwnedBy = (where: Where, companyId: string) => where('supplier_company_id', '=', companyId);

/** A company's lists hold its own certificates and those of the suppliers that it is linked to. */
const isListedFor = (where: Where, companyId: string) =>
  where('removed_at', 'is', null).and(
    isOwnedBy(where, companyId).or(
      'supplier_company_id',
      'in',
      where
        .selectFrom('partner_links')
        .select('partner_links.supplier_company_id')
        .where('buyer_company_id', '=', companyId)
        .where('status', '=', 'active'),
    ),
  );

const isGrantedTo = (where: Where, companyId: string) =>
  where.exists(
    where
      .selectFrom('certificate_grants')
      .select('certificate_id')
      .whereRef('certificate_id', '=', 'certificates.id')
      .where('buyer_company_id', '=', companyId),
  );

/** Newest first. */
export async function listCertificates(
  db: Db,
  companyId: string,
  { supplierId, cursor, limit }: CertificateQuery,
): Promise<Page<Certificate>> {
  const [before] = decodeCursor(cursor, z.tuple([idField])) ?? [];
  let query = db
    .selectFrom('certificates')
    .selectAll()
    .where((where) => isListedFor(where, companyId));
  if (supplierId) query = query.where('supplier_company_id', '=', supplierId);
  if (before) query = query.where('id', '<', before);
  const rows = await query
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.id], presentCertificate);
}

/** What was attached to an order stays readable for both its parties, whatever happens afterwards. */
export const findReadableCertificate = (db: Db, companyId: string, id: string): Promise<CertificateRow | undefined> =>
  db
    .selectFrom('certificates')
    .selectAll()
    .where('id', '=', id)
    .where((where) =>
      where.or([isOwnedBy(where, companyId), isListedFor(where, companyId), isGrantedTo(where, companyId)]),
    )
    .executeTakeFirst();

export async function readCertificateFile(db: Db, id: string): Promise<Buffer> {
  const { content } = await db
    .selectFrom('certificate_files')
    .select('content')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return content;
}

export async function countCertificates(db: Db, companyId: string): Promise<number> {
  const { count } = await db
    .selectFrom('certificates')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('supplier_company_id', '=', companyId)
    .where('removed_at', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}
