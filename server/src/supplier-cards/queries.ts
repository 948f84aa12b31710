import { toTimestamp } from '@fruit/domain/dates';
import type { Page, PageQuery } from '@fruit/domain/paging';
import type { CardContent, SupplierCard } from '@fruit/domain/supplier-cards/schema';
import { pageById } from '../partners/page-by-id';
import type { Db } from '../platform/database/types';
import { fromJsonText } from '../platform/json-text';
import { found } from '../platform/refusals';

const EMPTY_CARD: CardContent = {
  contacts: [],
  strategy: { targetPricePerKg: null, monthlyVolumeKg: null, notes: '' },
};

/** Every company that has been this buyer's supplier has a card, saved or not. */
const selectCards = (db: Db, buyerCompanyId: string) =>
  db
    .selectFrom('partner_links as link')
    .leftJoin('supplier_cards as card', 'card.link_id', 'link.id')
    .leftJoin('members as author', 'author.id', 'card.updated_by')
    .select([
      'link.id as link_id',
      'buyer_company_id',
      'supplier_company_id',
      'content',
      'updated_by',
      'card.updated_at',
      'display_name',
    ])
    .where('buyer_company_id', '=', buyerCompanyId)
    .where('linked_at', 'is not', null);

type CardRow = Awaited<ReturnType<ReturnType<typeof selectCards>['execute']>>[number];

export const presentCard = (row: CardRow): SupplierCard => ({
  id: row.supplier_company_id,
  buyerCompanyId: row.buyer_company_id,
  supplierCompanyId: row.supplier_company_id,
  ...(row.content === null ? EMPTY_CARD : fromJsonText(row.content)),
  updatedBy: row.updated_by,
  updatedByName: row.display_name,
  updatedAt: row.updated_at === null ? null : toTimestamp(row.updated_at),
});

export const getCard = async (db: Db, buyerCompanyId: string, supplierCompanyId: string): Promise<CardRow> =>
  found(await selectCards(db, buyerCompanyId).where('supplier_company_id', '=', supplierCompanyId).executeTakeFirst());

export const listCards = (db: Db, buyerCompanyId: string, page: PageQuery): Promise<Page<SupplierCard>> =>
  pageById(selectCards(db, buyerCompanyId), 'supplier_company_id', page, presentCard);
