import { fromHundredths } from '@fruit/domain/money';
import type { Order } from '@fruit/domain/orders/schema';
import type { OrderRow } from '../platform/database/tables/orders';
import { fromJsonText, type JsonText } from '../platform/json-text';

/** What `orderText` reads. */
export const ORDER_COLUMNS = [
  'id',
  'number',
  'buyer_company_id',
  'supplier_company_id',
  'offer_id',
  'tender_id',
  'source',
  'status',
  'packages',
  'accepted_packages',
  'price',
  'currency',
  'delivery_date',
  'reference',
  'note',
  'snapshot',
  'history',
] as const;

export type PresentedOrderRow = Pick<OrderRow, (typeof ORDER_COLUMNS)[number]>;

export function orderText(row: PresentedOrderRow): JsonText<Order> {
  const fields: Omit<Order, 'offerSnapshot' | 'history'> = {
    id: row.id,
    number: row.number,
    buyerCompanyId: row.buyer_company_id,
    supplierCompanyId: row.supplier_company_id,
    offerId: row.offer_id,
    tenderId: row.tender_id,
    source: row.source,
    status: row.status,
    packages: row.packages,
    pricePerPackage: fromHundredths(row.price),
    total: fromHundredths(row.packages * row.price),
    currency: row.currency,
    acceptedPackages: row.accepted_packages,
    finalTotal: row.accepted_packages === null ? null : fromHundredths(row.accepted_packages * row.price),
    deliveryDate: row.delivery_date,
    reference: row.reference,
    note: row.note,
  };
  return `${JSON.stringify(fields).slice(0, -1)},"offerSnapshot":${row.snapshot},"history":${row.history}}`;
}

export const presentOrder = (row: PresentedOrderRow): Order => fromJsonText(orderText(row));
