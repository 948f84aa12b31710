// Sums are done on whole hundredths and whole grams; decimal numbers exist only at the API and on screen.

export const toHundredths = (amount: number): number => Math.round(amount * 100);
export const fromHundredths = (hundredths: number): number => hundredths / 100;
export const toGrams = (kilograms: number): number => Math.round(kilograms * 1000);
export const fromGrams = (grams: number): number => grams / 1000;

/** Exact for non-negative safe integers, which plain floating-point division is not. */
export function divideHalfUp(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  return (dividend - remainder) / divisor + (remainder * 2 >= divisor ? 1 : 0);
}

export const totalOf = (packages: number, pricePerPackage: number): number =>
  fromHundredths(packages * toHundredths(pricePerPackage));

/** What one buyer pays, in hundredths. A basis point is a hundredth of a percent. */
export const adjustPrice = (listHundredths: number, basisPoints: number): number =>
  Math.max(1, divideHalfUp(listHundredths * (10_000 + basisPoints), 10_000));
