import { z } from 'zod';
import { companyIdentity } from '../accounts/company';
import { SIDES } from '../accounts/roles';
import { translated } from '../fields';
import { goods } from '../offers/schema';
import { terms } from '../partners/terms';
import { ORDER_SOURCES, ORDER_STATUSES } from './status';

export const certificateSnapshot = z.object({
  id: z.string(),
  type: z.enum(['certificate', 'analysis']),
  title: z.string(),
  mime: z.string(),
  expiresAt: z.string().nullable(),
});
export type CertificateSnapshot = z.infer<typeof certificateSnapshot>;

/** All that was agreed. The nulls occur in orders from a tender, which have no offer. */
export const offerSnapshot = goods.extend({
  id: z.string().nullable(),
  supplierCompanyId: z.string(),
  origin: z.string().nullable(),
  netWeightKg: z.number().nullable(),
  packagesPerPallet: z.number().nullable(),
  /** The price that this buyer was offered. A negotiated order's own price differs. */
  pricePerPackage: z.number(),
  availablePackages: z.number().nullable(),
  validUntil: z.string().nullable(),
  /** In an order from a tender: the winning bid's note, where a supplier states origin or class. */
  bidNote: z.string().optional(),
  productNames: translated,
  buyer: companyIdentity,
  supplier: companyIdentity,
  terms,
  certificates: z.array(certificateSnapshot),
});
export type OfferSnapshot = z.infer<typeof offerSnapshot>;

export const orderEvent = z.object({
  status: z.enum(ORDER_STATUSES),
  at: z.string(),
  by: z.string(),
  byName: z.string(),
  side: z.enum(SIDES),
  note: z.string().nullable(),
});
export type OrderEvent = z.infer<typeof orderEvent>;

export const order = z.object({
  id: z.string(),
  number: z.string(),
  buyerCompanyId: z.string(),
  supplierCompanyId: z.string(),
  offerId: z.string().nullable(),
  tenderId: z.string().nullable(),
  source: z.enum(ORDER_SOURCES),
  status: z.enum(ORDER_STATUSES),
  packages: z.number(),
  pricePerPackage: z.number(),
  total: z.number(),
  currency: z.string(),
  acceptedPackages: z.number().nullable(),
  finalTotal: z.number().nullable(),
  deliveryDate: z.string(),
  reference: z.string().nullable(),
  note: z.string().nullable(),
  offerSnapshot,
  history: z.array(orderEvent),
});
export type Order = z.infer<typeof order>;
