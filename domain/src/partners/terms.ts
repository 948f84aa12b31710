import { z } from 'zod';
import * as field from '../fields';

export const INCOTERMS = ['EXW', 'FCA', 'CPT', 'CIP', 'DAP', 'DPU', 'DDP', 'FAS', 'FOB', 'CFR', 'CIF'] as const;

/** The terms that the buyer sees, and an order copies. The price percentage is never among them. */
export const terms = z.object({
  incoterm: z.enum(INCOTERMS).nullable(),
  place: z.string().nullable(),
  paymentDays: z.number().nullable(),
  deliveryWeekdays: z.array(z.number()).nullable(),
  cutoffTime: z.string().nullable(),
  minimumPackages: z.number().nullable(),
});
export type Terms = z.infer<typeof terms>;

export const adjustmentPercent = field.withDecimals(z.number().min(-50).max(100), 2).nullish();

export const toBasisPoints = (percent: number): number => Math.round(percent * 100);

export const termsInput = z.object({
  priceAdjustmentPercent: adjustmentPercent,
  incoterm: z.enum(INCOTERMS).nullish(),
  place: field.label.nullish(),
  paymentDays: field.wholeNumber(0, 365).nullish(),
  deliveryWeekdays: z.array(field.wholeNumber(1, 7)).max(7).nullish(),
  cutoffTime: z.iso.time({ precision: -1 }).nullish(),
  minimumPackages: field.packages.nullish(),
});
export type TermsInput = z.infer<typeof termsInput>;
