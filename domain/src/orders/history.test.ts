import { expect, it } from 'vitest';
import { agendaOf } from './history-agenda';
import { daysOfPeriod, earlierMonths, monthsBetween } from './history-periods';

it('puts what awaits one’s own side first, then what is overdue, each soonest first', () => {
  const orders = [
    { id: 'later', status: 'confirmed', deliveryDate: '2027-03-12' },
    { id: 'today', status: 'confirmed', deliveryDate: '2027-03-10' },
    { id: 'late', status: 'confirmed', deliveryDate: '2027-03-09' },
    { id: 'new', status: 'placed', deliveryDate: '2027-03-11' },
    { id: 'arrived', status: 'delivered', deliveryDate: '2027-03-01' },
  ] as const;
  const idsFor = (side) =>
    agendaOf(orders, side, '2027-03-10').map((entry) => [entry.group, ...entry.orders.map(({ id }) => id)]);
  expect(idsFor('buyer')).toEqual([
    ['awaitingMe', 'arrived'],
    ['overdue', 'late'],
    ['underWay', 'today', 'new', 'later'],
  ]);
  expect(idsFor('supplier')).toEqual([
    ['awaitingMe', 'new'],
    ['overdue', 'late'],
    ['underWay', 'arrived', 'today', 'later'],
  ]);
});

it.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-12-31', '2027-01-01', '2027-12-31'],
  ['lastYear', '2027-01-01', '2026-01-01', '2026-12-31'],
] as const)('%s on %s runs from %s to %s', (period, today, from, to) => {
  expect(daysOfPeriod(period, today)).toEqual({ from, to });
});

it('counts months across the end of a year', () => {
  expect(monthsBetween('2026-11', '2027-03')).toEqual(['2026-11', '2026-12', '2027-01', '2027-02', '2027-03']);
});

it('offers the months from the one before last back to this month a year ago', () => {
  const months = earlierMonths('2027-01-31');
  expect([months.length, months[0], months.at(-1)]).toEqual([11, '2026-11', '2026-01']);
});
