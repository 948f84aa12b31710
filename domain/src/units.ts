import { divideHalfUp, fromGrams, fromHundredths, toGrams, toHundredths, totalOf } from './money';

export const PRICE_UNITS = ['kg', 'package', 'pallet'] as const;
export type PriceUnit = (typeof PRICE_UNITS)[number];

export interface PricedPackage {
  pricePerPackage: number;
  netWeightKg: number;
  packagesPerPallet: number;
}

export const pricePerKg = (pricePerPackage: number, netWeightKg: number): number =>
  fromHundredths(divideHalfUp(toHundredths(pricePerPackage) * 1000, toGrams(netWeightKg)));

export function priceIn(unit: PriceUnit, goods: PricedPackage): number {
  if (unit === 'kg') return pricePerKg(goods.pricePerPackage, goods.netWeightKg);
  return unit === 'pallet' ? totalOf(goods.packagesPerPallet, goods.pricePerPackage) : goods.pricePerPackage;
}

export const weightOf = (packages: number, netWeightKg: number): number => fromGrams(packages * toGrams(netWeightKg));
