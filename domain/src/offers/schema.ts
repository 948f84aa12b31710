import { z } from 'zod';
import * as field from '../fields';
import { pageQuery } from '../paging';
import { terms } from '../partners/terms';
import { OFFER_STATUSES, QUALITY_CLASSES } from './status';

/** What is sold. Absent texts are empty strings. */
export const goods = z.object({
  productId: z.string(),
  sku: z.string().nullable(),
  variety: z.string(),
  origin: z.string(),
  caliber: z.string(),
  packaging: z.string(),
  netWeightKg: z.number(),
  packagesPerPallet: z.number(),
  qualityClass: z.enum(QUALITY_CLASSES).nullable(),
  organic: z.boolean(),
  currency: z.string(),
  certificateIds: z.array(z.string()),
});

const publishedOffer = goods.extend({
  id: z.string(),
  supplierCompanyId: z.string(),
  pricePerPackage: z.number(),
  previousPricePerPackage: z.number().nullable(),
  /** When the supplier last set or renewed the price. */
  pricedAt: z.string(),
  availablePackages: z.number(),
  status: z.enum(OFFER_STATUSES),
  validUntil: z.string(),
  updatedAt: z.string(),
  version: z.number(),
  termsTag: z.string(),
});

/** An offer as one buyer sees it: its prices are that buyer's. */
export const offer = publishedOffer.extend({ supplierName: z.string(), incoterm: terms.shape.incoterm });
export type Offer = z.infer<typeof offer>;

/** `GET /offers/:id` for a buyer: with all that the order sheet needs, read at the same moment as `termsTag`. */
export const offerDetail = offer.extend({ terms, supplierTimeZone: z.string() });
export type OfferDetail = z.infer<typeof offerDetail>;

/** An offer as its supplier sees it. Only a draft has nulls. */
export const ownOffer = publishedOffer.extend({
  origin: z.string().nullable(),
  netWeightKg: z.number().nullable(),
  packagesPerPallet: z.number().nullable(),
  pricePerPackage: z.number().nullable(),
  /** Paused because `validUntil` passed, not by hand. A later `validUntil` revives it. */
  expired: z.boolean(),
  orderedSinceStockSet: z.number(),
});
export type OwnOffer = z.infer<typeof ownOffer>;

export type DepartedOffer = Pick<Offer, 'id' | 'version' | 'status'>;
export type MarketChange = Offer | DepartedOffer;

export const marketQuery = pageQuery.extend({
  productId: field.id.optional(),
  origin: field.country.optional(),
  supplierId: field.id.optional(),
  category: field.label.optional(),
});
export type MarketQuery = z.output<typeof marketQuery>;

/** Oldest first. */
export const priceHistory = z.object({
  items: z.array(z.object({ at: z.string(), pricePerPackage: z.number(), netWeightKg: z.number() })),
});
export type PriceHistory = z.infer<typeof priceHistory>;

export const marketStats = z.object({
  liveOffers: z.number(),
  suppliersToday: z.number(),
  topProduct: z.object({ productId: z.string(), lowestPricePerKg: z.number().nullable() }).nullable(),
  openTenders: z.number(),
});
export type MarketStats = z.infer<typeof marketStats>;
