import { z } from 'zod';
import { SIDES } from '../accounts/roles';
import * as field from '../fields';
import { pageQuery } from '../paging';
import { ORDER_TABS } from './history-rules';
import { ORDER_STATUSES } from './status';

/** Shared by the list, the summary and the export. `from` and `to` are inclusive delivery dates. */
export const orderFilters = z.object({
  tab: z.enum(ORDER_TABS).optional(),
  side: z.enum(SIDES).optional(),
  status: z.enum(ORDER_STATUSES).optional(),
  q: field.searchText.optional(),
  from: field.date.optional(),
  to: field.date.optional(),
  partnerId: field.id.optional(),
  productId: field.id.optional(),
});
export type OrderFilters = z.output<typeof orderFilters>;

export const orderListQuery = orderFilters.extend(pageQuery.shape);

/** Of finished orders on one side in one currency, from the packages accepted. */
const figures = z.object({
  side: z.enum(SIDES),
  currency: z.string(),
  orders: z.number(),
  netWeightKg: z.number(),
  amount: z.number(),
  /** Leaves out orders of unknown weight. Null when no weight was received. */
  averagePricePerKg: z.number().nullable(),
});
export type OrderFigures = z.infer<typeof figures>;

export const orderSummary = z.object({
  totals: z.array(figures),
  /** Oldest first. `month` is YYYY-MM; one with no finished order is left out. */
  months: z.array(figures.extend({ month: z.string() })),
  /** The largest amounts of each side and currency, largest first. */
  topProducts: z.array(figures.extend({ productId: z.string() })),
  topPartners: z.array(figures.extend({ partnerId: z.string(), name: z.string() })),
});
export type OrderSummary = z.infer<typeof orderSummary>;

export const orderChoicesQuery = orderFilters.pick({ side: true });

/** What occurs in a company's orders, ended links included. Partners have today's names. */
export const orderChoices = z.object({
  partners: z.array(z.object({ id: z.string(), name: z.string() })),
  productIds: z.array(z.string()),
});
export type OrderChoices = z.infer<typeof orderChoices>;
