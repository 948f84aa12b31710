import { batchesOf } from '../platform/batches';
import type { Db } from '../platform/database/types';
import { LENS_COLUMNS, linksWithSupplier, LISTED_COLUMNS } from './market.queries';

const links = (db: Db) =>
  linksWithSupplier(db).select([...LENS_COLUMNS, 'link.buyer_company_id', 'link.supplier_company_id', 'link.status']);
const offers = (db: Db) =>
  db.selectFrom('offers').select([...LISTED_COLUMNS, 'offers.id', 'offers.supplier_company_id']);

export type Audience = Awaited<ReturnType<typeof selectLink>>;
export type AnnouncedOffer = Awaited<ReturnType<typeof selectPublishedOffers>>[number];

export const selectLink = (db: Db, id: string) => links(db).where('link.id', '=', id).executeTakeFirstOrThrow();

export const selectPublishedOffers = (db: Db, supplierCompanyId: string) =>
  offers(db).where('supplier_company_id', '=', supplierCompanyId).where('state', '=', 'published').execute();

export async function selectActiveLinks(db: Db, supplierIds: string[]): Promise<Audience[]> {
  const query = links(db).where('link.status', '=', 'active');
  return (
    await Promise.all(
      [...batchesOf(supplierIds)].map((ids) => query.where('link.supplier_company_id', 'in', ids).execute()),
    )
  ).flat();
}

export async function selectOffers(db: Db, offerIds: string[]): Promise<AnnouncedOffer[]> {
  return (await Promise.all([...batchesOf(offerIds)].map((ids) => offers(db).where('id', 'in', ids).execute()))).flat();
}
