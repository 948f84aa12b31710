import { sql } from 'kysely';
import { isAmong } from '../platform/database/lists';
import { prepare } from '../platform/database/prepared';
import type { Db } from '../platform/database/types';
import { LENS_COLUMNS, linksWithSupplier, LISTED_COLUMNS, STATUS_COLUMNS } from './market.queries';

const links = (db: Db) =>
  linksWithSupplier(db).select([...LENS_COLUMNS, 'link.buyer_company_id', 'link.supplier_company_id', 'link.status']);
const offers = (db: Db) =>
  db.selectFrom('offers').select([...LISTED_COLUMNS, ...STATUS_COLUMNS, 'offers.id', 'offers.supplier_company_id']);

export type Audience = Awaited<ReturnType<typeof selectLink>>;
export type AnnouncedOffer = Awaited<ReturnType<typeof selectLinkOffers>>[number];

export const selectLink = (db: Db, id: string) => links(db).where('link.id', '=', id).executeTakeFirstOrThrow();

export const selectLinkOffers = (db: Db, linkId: string) =>
  offers(db)
    .innerJoin('partner_links as link', 'link.supplier_company_id', 'offers.supplier_company_id')
    .where('link.id', '=', linkId)
    .where('offers.state', '=', 'published')
    .execute();

export const selectActiveLinks = prepare((db, { supplierIds }: { supplierIds: string[] }) =>
  links(db)
    .where('link.status', '=', sql.lit('active'))
    .where(isAmong(db, 'link.supplier_company_id', supplierIds)),
);

export const selectOffers = prepare((db, { ids }: { ids: string[] }) => offers(db).where(isAmong(db, 'id', ids)));
