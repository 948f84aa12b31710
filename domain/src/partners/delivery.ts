import { addDays, todayIn, wallClock, weekdayOf } from '../dates';
import type { FieldIssues, Issue } from '../errors/codes';
import { MAX_DAYS_AHEAD } from '../limits';
import type { Terms } from './terms';

export const NO_TERMS: Terms = {
  incoterm: null,
  place: null,
  paymentDays: null,
  deliveryWeekdays: null,
  cutoffTime: null,
  minimumPackages: null,
};

export interface DeliveryContext {
  terms: Terms;
  now: number;
  buyerTimeZone: string;
  supplierTimeZone: string;
}

export const deliversOn = ({ deliveryWeekdays }: Terms, date: string): boolean =>
  !deliveryWeekdays?.length || deliveryWeekdays.includes(weekdayOf(date));

/** "Mon–Fri" for a run of three days or more, else each day. */
export function listWeekdays(days: number[], nameOf: (weekday: number) => string): string {
  const [first = 0] = days;
  const last = first + days.length - 1;
  const isRun = days.length > 2 && days.at(-1) === last;
  return isRun ? `${nameOf(first)}–${nameOf(last)}` : days.map(nameOf).join(', ');
}

function deliveryDayFrom(terms: Terms, date: string): string {
  return deliversOn(terms, date) ? date : deliveryDayFrom(terms, addDays(date, 1));
}

export const nextDeliveryDay = (terms: Terms, after: string): string => deliveryDayFrom(terms, addDays(after, 1));

/** The first day for which a direct order can be placed now. */
export function firstDeliveryDate({ terms, now, buyerTimeZone, supplierTimeZone }: DeliveryContext): string {
  const today = todayIn(buyerTimeZone, now);
  if (terms.cutoffTime === null) return deliveryDayFrom(terms, today);
  const { date, time } = wallClock(now, supplierTimeZone);
  const afterCutoff = addDays(date, time < terms.cutoffTime ? 1 : 2);
  return deliveryDayFrom(terms, afterCutoff > today ? afterCutoff : today);
}

/** The rule for the date of any order, whatever its source. */
export function calendarIssue(date: string, buyerTimeZone: string, now: number): Issue | undefined {
  const today = todayIn(buyerTimeZone, now);
  if (date < today) return { code: 'delivery_in_past' };
  return date > addDays(today, MAX_DAYS_AHEAD) ? { code: 'delivery_too_far' } : undefined;
}

function deliveryDateIssue(date: string, context: DeliveryContext): Issue | undefined {
  const issue = calendarIssue(date, context.buyerTimeZone, context.now);
  if (issue) return issue;
  if (!deliversOn(context.terms, date)) return { code: 'not_a_delivery_day' };
  const first = firstDeliveryDate(context);
  return date < first ? { code: 'delivery_before_cutoff', params: { date: first } } : undefined;
}

/** Delivery days, cut-off and minimum, which bind direct orders only. Empty when the order keeps them. */
export function directOrderIssues(
  order: { packages: number; deliveryDate: string },
  context: DeliveryContext,
): FieldIssues {
  const issues: FieldIssues = {};
  const min = context.terms.minimumPackages ?? 1;
  if (order.packages < min) issues.packages = { code: 'below_minimum_order', params: { min } };
  const dateIssue = deliveryDateIssue(order.deliveryDate, context);
  if (dateIssue) issues.deliveryDate = dateIssue;
  return issues;
}
