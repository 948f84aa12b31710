import { z } from 'zod';
import { TENDER_STATUSES } from './status';

export const bid = z.object({
  id: z.string(),
  tenderId: z.string(),
  supplierCompanyId: z.string(),
  supplierName: z.string(),
  pricePerPackage: z.number(),
  packages: z.number(),
  note: z.string(),
  submittedAt: z.string(),
});
export type Bid = z.infer<typeof bid>;

/** A supplier gets no target price, itself as the only invitee, its own bid, and the award only if it won. */
export const tender = z.object({
  id: z.string(),
  buyerCompanyId: z.string(),
  buyerName: z.string(),
  productId: z.string(),
  caliber: z.string(),
  packaging: z.string(),
  packages: z.number(),
  netWeightKg: z.number().nullable(),
  deliveryFrom: z.string(),
  deliveryTo: z.string(),
  deadline: z.string(),
  currency: z.string(),
  targetPrice: z.number().nullable(),
  invitedSupplierIds: z.array(z.string()),
  invitedSuppliers: z.array(z.object({ id: z.string(), name: z.string() })),
  status: z.enum(TENDER_STATUSES),
  /** Cheapest first. */
  bids: z.array(bid),
  awardedBidId: z.string().nullable(),
  orderId: z.string().nullable(),
});
export type Tender = z.infer<typeof tender>;
