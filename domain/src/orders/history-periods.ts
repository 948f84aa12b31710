import { addDays } from '../dates';

export const PERIODS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;
export type Period = (typeof PERIODS)[number];

export const monthOf = (date: string): string => date.slice(0, 7);

export const monthAfter = (month: string): string => monthOf(addDays(`${month}-01`, 31));

const daysOfMonth = (month: string) => ({ from: `${month}-01`, to: addDays(`${monthAfter(month)}-01`, -1) });

const daysOfYear = (year: number) => ({ from: `${year}-01-01`, to: `${year}-12-31` });

/** The first and the last day, both included. */
export function daysOfPeriod(period: Period, today: string): { from: string; to: string } {
  const year = Number(today.slice(0, 4));
  if (period === 'thisMonth') return daysOfMonth(monthOf(today));
  if (period === 'lastMonth') return daysOfMonth(monthOf(addDays(`${monthOf(today)}-01`, -1)));
  return daysOfYear(period === 'thisYear' ? year : year - 1);
}

/** Every month from the first to the last, so that a chart shows a month without orders as a gap. */
export function monthsBetween(first: string, last: string): string[] {
  const months = [];
  for (let month = first; month <= last; month = monthAfter(month)) months.push(month);
  return months;
}
