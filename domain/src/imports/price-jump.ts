import { toHundredths } from '../money';

export const PRICE_JUMP_PERCENT = 30;

/** A move large enough to be a slipped decimal mark, or a price per kg given as a price per package. */
export const isPriceJump = (before: number, after: number): boolean =>
  Math.abs(toHundredths(after) - toHundredths(before)) * 100 >= toHundredths(before) * PRICE_JUMP_PERCENT;

export const percentMove = (before: number, after: number): number => ((after - before) / before) * 100;
