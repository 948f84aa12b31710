import { otherSide, type Parties, type Side } from '@fruit/domain/accounts/roles';
import { toTimestamp } from '@fruit/domain/dates';
import type { Page } from '@fruit/domain/paging';
import type { LinkQuery, PartnerLink } from '@fruit/domain/partners/links';
import type { ExpressionBuilder } from 'kysely';
import { presentProfile } from '../companies/queries';
import type { Actor } from '../platform/callers';
import type { LinkRow } from '../platform/database/tables/partners';
import type { Db, Tables } from '../platform/database/types';
import { fromJsonText } from '../platform/json-text';
import { found } from '../platform/refusals';
import { pageById } from './page-by-id';

type Viewer = Pick<Actor, 'companyId' | 'timeZone'>;

export const sideIn = (link: LinkRow, companyId: string): Side =>
  link.buyer_company_id === companyId ? 'buyer' : 'supplier';

export const companyOn = (link: LinkRow, side: Side): string => link[`${side}_company_id`];

export const partnerOf = (link: LinkRow, companyId: string): string =>
  companyOn(link, otherSide(sideIn(link, companyId)));

export const involves = (companyId: string) => (link: ExpressionBuilder<Tables, 'partner_links'>) =>
  link.or([link('buyer_company_id', '=', companyId), link('supplier_company_id', '=', companyId)]);

const selectLinks = (db: Db, companyId: string) =>
  db
    .selectFrom('partner_links')
    .where(involves(companyId))
    .innerJoin('companies as partner', (join) =>
      join.on((row) =>
        row(
          'partner.id',
          '=',
          row
            .case()
            .when('buyer_company_id', '=', companyId)
            .then(row.ref('supplier_company_id'))
            .else(row.ref('buyer_company_id'))
            .end(),
        ),
      ),
    )
    .selectAll('partner_links')
    .select(['partner.id as partner_id', 'name', 'type', 'country', 'city', 'vat_number', 'address', 'time_zone'])
    .where('partner.closed_at', 'is', null);

type SelectedLink = Awaited<ReturnType<ReturnType<typeof selectLinks>['execute']>>[number];

function presentLink(row: SelectedLink, viewer: Viewer): PartnerLink {
  const side = sideIn(row, viewer.companyId);
  return {
    id: row.id,
    buyerCompanyId: row.buyer_company_id,
    supplierCompanyId: row.supplier_company_id,
    status: row.status,
    requestedBy: row.requested_by,
    requestedSide: row.requested_side,
    message: row.message,
    side,
    partner: { ...presentProfile({ ...row, id: row.partner_id }), address: row.status === 'active' ? row.address : '' },
    terms: fromJsonText(row.terms),
    ...(side === 'supplier' && { priceAdjustmentPercent: row.adjustment_basis_points / 100 }),
    supplierTimeZone: side === 'supplier' ? viewer.timeZone : row.time_zone,
    linkedAt: row.linked_at === null ? null : toTimestamp(row.linked_at),
    updatedAt: toTimestamp(row.updated_at),
  };
}

export async function readLink(db: Db, viewer: Viewer, id: string): Promise<PartnerLink> {
  const row = await selectLinks(db, viewer.companyId).where('partner_links.id', '=', id).executeTakeFirst();
  return presentLink(found(row), viewer);
}

export function listLinks(db: Db, viewer: Viewer, { side, status, ...page }: LinkQuery): Promise<Page<PartnerLink>> {
  let query = selectLinks(db, viewer.companyId);
  if (side) query = query.where(`${side}_company_id`, '=', viewer.companyId);
  if (status) query = query.where('status', '=', status);
  return pageById(query, 'partner_links.id', page, (row) => presentLink(row, viewer));
}

const lockLinks = (db: Db) => db.selectFrom('partner_links').selectAll().orderBy('id').forNoKeyUpdate();

export const lockLinksOf = (db: Db, companyId: string): Promise<LinkRow[]> =>
  lockLinks(db).where(involves(companyId)).execute();

export const lockOwnLink = async (db: Db, companyId: string, id: string): Promise<LinkRow> =>
  found(await lockLinks(db).where(involves(companyId)).where('id', '=', id).executeTakeFirst());

export const lockLinkBetween = (db: Db, { buyerCompanyId, supplierCompanyId }: Parties): Promise<LinkRow> =>
  lockLinks(db)
    .where('buyer_company_id', '=', buyerCompanyId)
    .where('supplier_company_id', '=', supplierCompanyId)
    .executeTakeFirstOrThrow();
