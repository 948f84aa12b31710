import type { Parties } from '@fruit/domain/accounts/roles';
import type { CertificateSnapshot } from '@fruit/domain/orders/schema';
import { prepare, prepareInsert } from '../platform/database/prepared';
import type { CompanyRow } from '../platform/database/tables/accounts';
import type { OrderRow } from '../platform/database/tables/orders';
import type { Db } from '../platform/database/types';
import { found } from '../platform/refusals';

const selectOrder = prepare((db, { id, companyId }: { id: string; companyId: string }) =>
  db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', id)
    .where((order) =>
      order.or([order('buyer_company_id', '=', companyId), order('supplier_company_id', '=', companyId)]),
    ),
);

/** An order of this company, on either side. */
export const getOrder = async (db: Db, companyId: string, id: string): Promise<OrderRow> =>
  found((await selectOrder(db, { id, companyId }))[0]);

/** Gives no row if the number is taken. */
export const insertOrder = prepareInsert((db, row: OrderRow) =>
  db
    .insertInto('orders')
    .values(row)
    .onConflict((taken) => taken.column('number').doNothing())
    .returning('id'),
);

const selectPartiesAndProduct = prepare((db, ids: Parties & { productId: string }) =>
  db
    .selectFrom(['companies', 'products'])
    .selectAll('companies')
    .select(['name_en', 'name_fr', 'name_es'])
    .where('products.id', '=', ids.productId)
    .where((row) =>
      row.or([row('companies.id', '=', ids.buyerCompanyId), row('companies.id', '=', ids.supplierCompanyId)]),
    ),
);

export interface OrderContext {
  buyer: CompanyRow;
  supplier: CompanyRow;
  productNames: { en: string; fr: string; es: string };
}

export async function readOrderContext(db: Db, ids: Parties & { productId: string }): Promise<OrderContext> {
  const rows = await selectPartiesAndProduct(db, ids);
  const buyer = found(rows.find(({ id }) => id === ids.buyerCompanyId));
  const supplier = found(rows.find(({ id }) => id === ids.supplierCompanyId));
  return { buyer, supplier, productNames: { en: buyer.name_en, fr: buyer.name_fr, es: buyer.name_es } };
}

/** Copies the certificates' descriptions, and lets the buyer read their files for good. */
export async function grantCertificates(db: Db, buyerCompanyId: string, ids: string[]): Promise<CertificateSnapshot[]> {
  if (ids.length === 0) return [];
  await db
    .insertInto('certificate_grants')
    .values(ids.toSorted().map((id) => ({ certificate_id: id, buyer_company_id: buyerCompanyId })))
    .onConflict((granted) => granted.doNothing())
    .execute();
  return db
    .selectFrom('certificates')
    .select(['id', 'type', 'title', 'mime', 'expires_on as expiresAt'])
    .where('id', 'in', ids)
    .orderBy('id')
    .execute();
}
