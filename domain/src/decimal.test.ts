import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseDecimal, provenDecimalMark } from './decimal';

it.each([
  ['2,4', 2.4],
  ['2.4', 2.4],
  [' ,5 ', 0.5],
  ['12.', 12],
  ['0,125', 0.125],
  ['1 234,5', 1234.5],
  ['1,234.50', 1234.5],
  ['1.234.567', 1234567],
  ['1’200', 1200],
  ['−5', -5],
])('reads %j as %d', (text, value) => expect(parseDecimal(text)).toEqual({ value }));

it.each(['', '-', '.', '1,2,3', '12 5', '1e3', '0x10', 'Infinity'])('refuses %j', (text) =>
  expect(parseDecimal(text)).toEqual({ problem: 'not_a_number' }),
);

it('does not guess at 1,234 unless the decimal mark is known', () => {
  expect(parseDecimal('1,234')).toEqual({ problem: 'ambiguous_number' });
  expect(provenDecimalMark('1,234')).toBeUndefined();
  expect(parseDecimal('1,234', provenDecimalMark('2,4'))).toEqual({ value: 1.234 });
  expect(parseDecimal('1,234', provenDecimalMark('2.4'))).toEqual({ value: 1234 });
});

it('reads back any amount as any of these countries writes it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e9 }),
      fc.constantFrom('en-US', 'fr-FR', 'es-ES', 'de-DE', 'de-CH'),
      (cents, locale) => {
        expect(parseDecimal((cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 }))).toEqual({
          value: cents / 100,
        });
      },
    ),
  );
});
