import type { Offer } from '@fruit/domain/offers/schema';
import { priceIn, type PriceUnit } from '@fruit/domain/units';

export const countSuppliers = (offers: readonly Offer[]): number =>
  new Set(offers.map((offer) => offer.supplierCompanyId)).size;

/** Of offers sorted cheapest first. Currencies are never mixed: it covers the first offer's, the company's own if any. */
export function priceRange(offers: readonly Offer[], unit: PriceUnit) {
  const currency = offers[0]?.currency;
  if (currency === undefined) return null;
  const range = { currency, low: Infinity, high: 0 };
  for (const offer of offers) {
    if (offer.currency !== currency) break;
    const price = priceIn(unit, offer);
    range.low = Math.min(range.low, price);
    range.high = Math.max(range.high, price);
  }
  return range;
}

export const percentOver = (price: number, reference: number): number => (price / reference - 1) * 100;

/** For comparing only. What is shown comes from `priceIn`. */
export const exactPricePerKg = (goods: { pricePerPackage: number; netWeightKg: number }): number =>
  goods.pricePerPackage / goods.netWeightKg;
