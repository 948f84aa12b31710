import { toGrams, toHundredths } from '../money';
import { compareKeys } from '../text';

export interface ComparableOffer {
  id: string;
  currency: string;
  pricePerPackage: number;
  netWeightKg: number;
}

/** Compares unrounded prices per kg, by cross-multiplying whole numbers. */
export const comparePricePerKg = (a: ComparableOffer, b: ComparableOffer): number =>
  toHundredths(a.pricePerPackage) * toGrams(b.netWeightKg) - toHundredths(b.pricePerPackage) * toGrams(a.netWeightKg);

/** Compare's order: cheapest per kg first, then each other currency by itself. */
export const cheapestFirst =
  (homeCurrency: string) =>
  (a: ComparableOffer, b: ComparableOffer): number =>
    Number(a.currency !== homeCurrency) - Number(b.currency !== homeCurrency) ||
    compareKeys(a.currency, b.currency) ||
    comparePricePerKg(a, b) ||
    compareKeys(a.id, b.id);
