import { typedNumber } from '@/utils/numbers';

export const QUANTITY_UNITS = ['package', 'pallet'] as const;
export type QuantityUnit = (typeof QUANTITY_UNITS)[number];

/** The packages that typed text stands for. Part of a pallet may give a fraction, which cannot be ordered. */
export function packagesIn(text: string, unit: QuantityUnit, packagesPerPallet: number): number | undefined {
  const typed = typedNumber(text);
  if (typed === undefined || unit === 'package') return typed;
  return Math.round(typed * 1000 * packagesPerPallet) / 1000;
}

/** The same quantity in the other unit: to the nearest whole pallet, and at least one. */
export const quantityIn = (unit: QuantityUnit, packages: number, packagesPerPallet: number): number =>
  Math.max(1, Math.round(unit === 'pallet' ? packages / packagesPerPallet : packages));

/** What was ordered last time, brought within today's minimum and stock. */
export const suggestedPackages = (last: number | undefined, minimum: number | null, available: number): number =>
  Math.max(minimum ?? 1, Math.min(last ?? 1, available));
