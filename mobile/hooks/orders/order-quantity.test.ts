import { packagesIn, quantityIn, suggestedPackages } from './order-quantity';

it('turns pallets into packages exactly, with either decimal mark', () => {
  expect(packagesIn('2', 'pallet', 54)).toBe(108);
  expect(packagesIn('1,1', 'pallet', 100)).toBe(110);
  expect(packagesIn('0.5', 'pallet', 55)).toBe(27.5);
  expect(packagesIn('two', 'pallet', 54)).toBeUndefined();
});

it('switches to the nearest whole pallet, and never to none', () => {
  expect([20, 108, 140].map((packages) => quantityIn('pallet', packages, 54))).toEqual([1, 2, 3]);
});

it('suggests the last quantity within the minimum and the stock', () => {
  expect(suggestedPackages(20, null, 50)).toBe(20);
  expect(suggestedPackages(80, null, 50)).toBe(50);
  expect(suggestedPackages(5, 10, 50)).toBe(10);
  expect(suggestedPackages(undefined, null, 50)).toBe(1);
});
