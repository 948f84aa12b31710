import { listWeekdays } from '@fruit/domain/partners/delivery';
import type { OrderFacts } from '../facts';
import type { Reader } from '../reader';

export type Detail = [label: string, value: string];

/** Leaves out what the order does not state. */
const stated = (details: [string, string | null | undefined][]): Detail[] =>
  details.filter((detail): detail is Detail => Boolean(detail[1]));

const ifKnown = <Value>(value: Value | null, format: (value: Value) => string) =>
  value === null ? null : format(value);

export function goodsDetails({ goods }: OrderFacts, reader: Reader): Detail[] {
  const { fields, pdf, yes } = reader.texts;
  return stated([
    [fields.origin, ifKnown(goods.origin, reader.country)],
    [fields.qualityClass, goods.qualityClass],
    [fields.organic, goods.organic ? yes : null],
    [fields.caliber, goods.caliber],
    [fields.packaging, goods.packaging],
    [fields.kgPerPackage, ifKnown(goods.netWeightKg, reader.number)],
    [fields.packagesPerPallet, ifKnown(goods.packagesPerPallet, reader.number)],
    [fields.sku, goods.sku],
    [pdf.onOffer, ifKnown(goods.availablePackages, reader.number)],
  ]);
}

export function priceDetails(
  { order, goods: { terms, validUntil }, ordered: { prices }, offeredPrice, incoterm }: OrderFacts,
  reader: Reader,
): Detail[] {
  const { fields, pdf } = reader.texts;
  const weekdays = terms.deliveryWeekdays ?? [];
  const money = (amount: number) => reader.money(amount, order.currency);
  return stated([
    [fields.pricePerPackage, money(prices.package)],
    [fields.offeredPrice, ifKnown(offeredPrice, money)],
    [fields.pricePerKg, ifKnown(prices.kg, money)],
    [fields.pricePerPallet, ifKnown(prices.pallet, money)],
    [pdf.offerValidUntil, ifKnown(validUntil, reader.moment)],
    [fields.incoterm, incoterm],
    [fields.paymentDays, ifKnown(terms.paymentDays, reader.number)],
    [pdf.deliveryDays, weekdays.length === 7 ? pdf.everyDay : listWeekdays(weekdays, reader.weekday)],
    [pdf.cutoff, terms.cutoffTime],
    [pdf.minimum, ifKnown(terms.minimumPackages, reader.number)],
  ]);
}
