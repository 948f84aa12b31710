import { addDays } from '../dates';

export const PERIODS = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;
export type Period = (typeof PERIODS)[number];

export const monthOf = (date: string): string => date.slice(0, 7);

const monthAfter = (month: string): string => monthOf(addDays(`${month}-01`, 31));

const monthBefore = (month: string): string => monthOf(addDays(`${month}-01`, -1));

export const daysOfMonth = (month: string) => ({ from: `${month}-01`, to: addDays(`${monthAfter(month)}-01`, -1) });

const daysOfYear = (year: number) => ({ from: `${year}-01-01`, to: `${year}-12-31` });

/** The first and the last day, both included. */
export function daysOfPeriod(period: Period, today: string): { from: string; to: string } {
  const year = Number(today.slice(0, 4));
  if (period === 'thisMonth') return daysOfMonth(monthOf(today));
  if (period === 'lastMonth') return daysOfMonth(monthBefore(monthOf(today)));
  return daysOfYear(period === 'thisYear' ? year : year - 1);
}

/** Every month from the first to the last, so that a chart shows a month without orders as a gap. */
export function monthsBetween(first: string, last: string): string[] {
  const months = [];
  for (let month = first; month <= last; month = monthAfter(month)) months.push(month);
  return months;
}

/** The months before last month, latest first, back to this month a year ago. */
export const earlierMonths = (today: string): string[] =>
  monthsBetween(
    `${Number(today.slice(0, 4)) - 1}${today.slice(4, 7)}`,
    monthBefore(monthBefore(monthOf(today))),
  ).reverse();
