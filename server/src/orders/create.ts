import { toGrams, toHundredths } from '@fruit/domain/money';
import type { OfferSnapshot, Order } from '@fruit/domain/orders/schema';
import type { OrderSource } from '@fruit/domain/orders/status';
import { presentIdentity } from '../companies/queries';
import type { Actor } from '../platform/callers';
import type { OrderRow } from '../platform/database/tables/orders';
import type { LinkRow } from '../platform/database/tables/partners';
import { newId, randomCode } from '../platform/ids';
import { fromJsonText, toJsonText } from '../platform/json-text';
import type { Tx } from '../platform/transaction';
import { announceOrder, orderEventOf } from './events';
import { orderSearchKey } from './history/search-key';
import { presentOrder } from './present';
import { grantCertificates, insertOrder, readOrderContext, type OrderContext } from './queries';

// No vowels, so that it spells no word, and nothing that looks like another sign.
const NUMBER_ALPHABET = '23456789BCDFGHJKMPQRTVWX';

/** Random, so that it tells nobody how many orders a supplier has. */
export const newOrderNumber = (): string => `${randomCode(NUMBER_ALPHABET, 4)}-${randomCode(NUMBER_ALPHABET, 4)}`;

export type OrderedGoods = Omit<
  OfferSnapshot,
  'supplierCompanyId' | 'productNames' | 'buyer' | 'supplier' | 'terms' | 'certificates'
>;

export interface Agreement {
  id?: string;
  /** Held by the caller, so that it cannot end meanwhile. */
  link: Pick<LinkRow, 'buyer_company_id' | 'supplier_company_id' | 'terms'>;
  by: Actor;
  source: OrderSource;
  tenderId?: string;
  goods: OrderedGoods;
  packages: number;
  pricePerPackage: number;
  deliveryDate: string;
  reference?: string;
  note?: string;
}

export function newOrderRow(
  agreement: Agreement,
  context: OrderContext,
  certificates: OfferSnapshot['certificates'],
  now: number,
): OrderRow {
  const { goods, reference = '' } = agreement;
  const { buyer, supplier, productNames } = context;
  const number = newOrderNumber();
  const snapshot: OfferSnapshot = {
    ...goods,
    supplierCompanyId: supplier.id,
    productNames,
    buyer: presentIdentity(buyer),
    supplier: presentIdentity(supplier),
    terms: fromJsonText(agreement.link.terms),
    certificates,
  };
  return {
    id: agreement.id ?? newId(),
    number,
    buyer_company_id: buyer.id,
    supplier_company_id: supplier.id,
    offer_id: goods.id,
    tender_id: agreement.tenderId ?? null,
    product_id: goods.productId,
    source: agreement.source,
    status: 'placed',
    packages: agreement.packages,
    accepted_packages: null,
    price: toHundredths(agreement.pricePerPackage),
    currency: goods.currency,
    net_weight_grams: goods.netWeightKg && toGrams(goods.netWeightKg),
    delivery_date: agreement.deliveryDate,
    placed_at: now,
    reference: reference || null,
    note: agreement.note || null,
    search_key: orderSearchKey({ number, reference, offerSnapshot: snapshot }),
    snapshot: toJsonText(snapshot),
    history: toJsonText([
      orderEventOf('placed', agreement.by, { buyerCompanyId: buyer.id, supplierCompanyId: supplier.id }, now),
    ]),
  };
}

/** Direct, negotiated and awarded orders are all made here. Pass `known` if the context was read already. */
export async function createOrder(tx: Tx, agreement: Agreement, known?: OrderContext): Promise<Order> {
  const { link, goods } = agreement;
  const context =
    known ??
    (await readOrderContext(tx.db, {
      buyerCompanyId: link.buyer_company_id,
      supplierCompanyId: link.supplier_company_id,
      productId: goods.productId,
    }));
  const certificates = await grantCertificates(tx.db, link.buyer_company_id, goods.certificateIds);
  let row: OrderRow;
  do row = newOrderRow(agreement, context, certificates, tx.now);
  while ((await insertOrder(tx.db, row)).length === 0);
  const order = presentOrder(row);
  await announceOrder(tx, order, 'supplier');
  return order;
}
