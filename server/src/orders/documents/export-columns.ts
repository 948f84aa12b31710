import { wallClock } from '@fruit/domain/dates';
import type { OrderEvent } from '@fruit/domain/orders/schema';
import type { Column } from '../../platform/spreadsheets/table';
import type { OrderFacts } from './facts';
import type { Reader } from './reader';

type OrderColumn = Column<OrderFacts>;

const WIDE = 30;

/** Every value comes from the order's own record, so that nothing that happens later changes a row. */
export function exportColumns({ texts, language, timeZone }: Reader, companyId: string): OrderColumn[] {
  const { fields: titles } = texts;
  const column =
    (kind: OrderColumn['kind']) =>
    (title: string, value: OrderColumn['value'], width?: number): OrderColumn => ({ kind, title, value, width });
  const text = column('text');
  const number = column('number');
  const money = column('money');
  const dateTime = column('dateTime');

  function localTime(event: OrderEvent | undefined) {
    if (!event) return null;
    const { date, time } = wallClock(Date.parse(event.at), timeZone);
    return `${date} ${time}`;
  }

  return [
    text(titles.number, ({ order }) => order.number),
    column('date')(titles.deliveryDate, ({ order }) => order.deliveryDate),
    text(titles.status, ({ order }) => texts.statuses[order.status]),
    text(titles.dealing, ({ order }) => texts.dealings[order.buyerCompanyId === companyId ? 'buyer' : 'supplier']),
    text(texts.parties.supplier, ({ goods }) => goods.supplier.name, WIDE),
    text(texts.parties.buyer, ({ goods }) => goods.buyer.name, WIDE),
    text(titles.reference, ({ order }) => order.reference),
    text(titles.product, ({ goods }) => goods.productNames[language]),
    text(titles.variety, ({ goods }) => goods.variety),
    number(titles.orderedPackages, ({ ordered }) => ordered.packages),
    number(titles.acceptedPackages, ({ accepted }) => accepted?.packages),
    number(titles.orderedKg, ({ ordered }) => ordered.netWeightKg),
    number(titles.acceptedKg, ({ accepted }) => accepted?.netWeightKg),
    text(titles.currency, ({ order }) => order.currency, 8),
    money(titles.pricePerPackage, ({ ordered }) => ordered.prices.package),
    money(titles.pricePerKg, ({ ordered }) => ordered.prices.kg),
    money(titles.orderedTotal, ({ ordered }) => ordered.amount),
    money(titles.finalTotal, ({ accepted }) => accepted?.amount),
    text(titles.origin, ({ goods }) => goods.origin, 8),
    text(titles.qualityClass, ({ goods }) => goods.qualityClass, 8),
    text(titles.organic, ({ goods }) => (goods.organic ? texts.yes : texts.no), 8),
    text(titles.caliber, ({ goods }) => goods.caliber),
    text(titles.packaging, ({ goods }) => goods.packaging),
    text(titles.sku, ({ goods }) => goods.sku),
    number(titles.kgPerPackage, ({ goods }) => goods.netWeightKg),
    number(titles.orderedPallets, ({ ordered }) => ordered.pallets),
    money(titles.pricePerPallet, ({ ordered }) => ordered.prices.pallet),
    text(titles.source, ({ order }) => texts.sources[order.source], 18),
    money(titles.offeredPrice, ({ offeredPrice }) => offeredPrice),
    text(titles.incoterm, ({ incoterm }) => incoterm),
    number(titles.paymentDays, ({ goods }) => goods.terms.paymentDays),
    text(titles.supplierVat, ({ goods }) => goods.supplier.vatNumber),
    text(titles.buyerVat, ({ goods }) => goods.buyer.vatNumber),
    dateTime(titles.placedAt, ({ order }) => localTime(order.history[0]), 18),
    dateTime(titles.closedAt, ({ closing }) => localTime(closing), 18),
    text(titles.note, ({ order }) => order.note, WIDE),
    text(titles.reason, ({ closing }) => closing?.note, WIDE),
  ];
}
