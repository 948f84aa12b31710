import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { price } from './fields';
import { MAX_PACKAGES, MAX_PRICE } from './limits';
import { adjustPrice, toHundredths, totalOf } from './money';
import { cheapestFirst } from './offers/ordering';
import { priceIn, pricePerKg } from './units';

const hundredths = fc.integer({ min: 1, max: MAX_PRICE * 100 });
const grams = fc.integer({ min: 1, max: 2_000_000 });
const exactHalfUp = (dividend, divisor) => Number((2n * dividend + divisor) / (2n * divisor));

describe('conversion', () => {
  it('shows 10 kg at 12.00, 100 a pallet, in all three units', () => {
    const goods = { pricePerPackage: 12, netWeightKg: 10, packagesPerPallet: 100 };
    expect(['kg', 'package', 'pallet'].map((unit) => priceIn(unit, goods))).toEqual([1.2, 12, 1200]);
  });

  it('rounds once, half up, where binary fractions would round down', () => {
    expect(pricePerKg(4.02, 4)).toBe(1.01);
    expect(pricePerKg(18.5, 18.14)).toBe(1.02);
    expect(totalOf(54, 18.5)).toBe(999);
  });

  it('agrees with exact arithmetic for every price and weight', () => {
    fc.assert(
      fc.property(hundredths, grams, (cents, weight) => {
        expect(toHundredths(pricePerKg(cents / 100, weight / 1000))).toBe(
          exactHalfUp(BigInt(cents) * 1000n, BigInt(weight)),
        );
      }),
    );
  });

  it('totals exactly up to the limits', () => {
    fc.assert(
      fc.property(hundredths, fc.integer({ min: 1, max: MAX_PACKAGES }), (cents, packages) => {
        expect(
          BigInt(
            totalOf(packages, cents / 100)
              .toFixed(2)
              .replace('.', ''),
          ),
        ).toBe(BigInt(cents) * BigInt(packages));
      }),
    );
  });
});

it('applies a percentage half up, and never goes below 0.01', () => {
  fc.assert(
    fc.property(hundredths, fc.integer({ min: -5000, max: 10_000 }), (cents, points) => {
      expect(adjustPrice(cents, points)).toBe(
        Math.max(1, exactHalfUp(BigInt(cents) * BigInt(10_000 + points), 10_000n)),
      );
    }),
  );
});

it('takes every price with two decimals and none with three', () => {
  fc.assert(
    fc.property(hundredths, fc.integer({ min: 1, max: 9 }), (cents, extra) => {
      expect(price.safeParse(cents / 100).success).toBe(true);
      expect(price.safeParse((cents * 10 - extra) / 1000).success).toBe(false);
    }),
  );
});

it('sorts on the exact price per kg, with other currencies last', () => {
  const offer = fc.record({ id: fc.uuid(), currency: fc.constantFrom('EUR', 'CHF'), cents: hundredths, weight: grams });
  fc.assert(
    fc.property(offer, offer, (...pair) => {
      const [first, second] = pair
        .map((each) => ({ ...each, pricePerPackage: each.cents / 100, netWeightKg: each.weight / 1000 }))
        .sort(cheapestFirst('EUR'));
      if (first.currency !== second.currency) expect(first.currency).toBe('EUR');
      else
        expect(BigInt(first.cents) * BigInt(second.weight)).toBeLessThanOrEqual(
          BigInt(second.cents) * BigInt(first.weight),
        );
    }),
  );
});
