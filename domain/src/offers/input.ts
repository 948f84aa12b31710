import { z } from 'zod';
import * as field from '../fields';
import { MAX_CERTIFICATES_PER_OFFER, MAX_OFFERS_PER_EDIT, MAX_PACKAGES_PER_PALLET } from '../limits';
import { failsWith } from '../validation';
import { QUALITY_CLASSES } from './status';

export const offerFields = z
  .object({
    productId: field.id,
    sku: field.line(64).nullable(),
    variety: field.label,
    origin: field.country.nullable(),
    caliber: field.label,
    packaging: field.label,
    netWeightKg: field.netWeightKg.nullable(),
    packagesPerPallet: field.wholeNumber(1, MAX_PACKAGES_PER_PALLET).nullable(),
    pricePerPackage: field.price.nullable(),
    currency: field.currency,
    availablePackages: field.packagesOrNone,
    status: z.enum(['draft', 'live', 'paused']),
    validUntil: field.timestamp,
    certificateIds: z.array(field.id).max(MAX_CERTIFICATES_PER_OFFER),
    qualityClass: z.enum(QUALITY_CLASSES).nullable(),
    organic: z.boolean(),
  })
  .partial();
export type OfferFields = z.infer<typeof offerFields>;

const NEEDED_TO_PUBLISH = [
  'origin',
  'netWeightKg',
  'packagesPerPallet',
  'pricePerPackage',
  'availablePackages',
] as const;

/** The fields that keep an offer a draft. */
export const missingToPublish = (offer: Pick<OfferFields, (typeof NEEDED_TO_PUBLISH)[number]>) =>
  NEEDED_TO_PUBLISH.filter((name) => offer[name] === undefined || offer[name] === null);

export const offerInput = offerFields.extend({ productId: field.id }).superRefine(
  (input, context) => {
    if (input.status === 'draft') return;
    for (const name of missingToPublish(input)) {
      context.addIssue({ code: 'custom', path: [name], ...failsWith('required') });
    }
  },
  // Runs beside other fields' errors, so that a form marks everything at once.
  { when: ({ value }) => typeof value === 'object' && value !== null },
);
export type OfferInput = z.infer<typeof offerInput>;

/** `renew` makes the offer valid for at least seven more days, which also revives an expired one. */
export const offerChanges = offerFields.extend({
  expectedAvailablePackages: field.packagesOrNone.optional(),
  renew: z.boolean().optional(),
});
export type OfferChanges = z.infer<typeof offerChanges>;

/** `PATCH /offers`: all or nothing. Errors name their field as `changes.<index>.<field>`. */
export const offerBatch = z.object({
  changes: z
    .array(offerChanges.extend({ id: field.id }))
    .min(1)
    .max(MAX_OFFERS_PER_EDIT),
});
export type OfferBatch = z.infer<typeof offerBatch>;
