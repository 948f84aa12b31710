import { z } from 'zod';

/** What two companies have done together in one direction. Volume and spend come from the order summary. */
export const linkFigures = z.object({
  liveOffers: z.number(),
  orders: z.number(),
  openOrders: z.number(),
  /** Of the orders that the supplier has confirmed or rejected; null while there are none. */
  confirmedPercent: z.number().nullable(),
  /** The one with the latest delivery date. */
  lastOrder: z.object({ id: z.string(), number: z.string(), deliveryDate: z.string() }).nullable(),
});
export type LinkFigures = z.infer<typeof linkFigures>;
