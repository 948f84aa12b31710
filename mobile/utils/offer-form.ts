import type { OfferChanges, OfferFields, OfferInput } from '@fruit/domain/offers/input';
import type { OwnOffer } from '@fruit/domain/offers/schema';
import { toInputText } from './numbers';

export const OFFER_NUMBER_FIELDS = [
  'netWeightKg',
  'packagesPerPallet',
  'pricePerPackage',
  'availablePackages',
] as const;

export const blankOfferValues = (currency: string) => ({
  productId: '',
  variety: '',
  origin: '',
  caliber: '',
  qualityClass: '',
  organic: false,
  packaging: '',
  netWeightKg: '',
  packagesPerPallet: '',
  pricePerPackage: '',
  currency,
  availablePackages: '',
  validUntil: '',
  sku: '',
  certificateIds: [] as string[],
});
export type OfferValues = ReturnType<typeof blankOfferValues>;

export const stockText = ({ status, availablePackages }: OwnOffer): string =>
  status === 'draft' && availablePackages === 0 ? '' : toInputText(availablePackages);

/** A weight of 1.250 kg is shown as 1.25, which no reader takes for a thousand. */
export const offerValues = (offer: OwnOffer): OfferValues => ({
  productId: offer.productId,
  variety: offer.variety,
  origin: offer.origin ?? '',
  caliber: offer.caliber,
  qualityClass: offer.qualityClass ?? '',
  organic: offer.organic,
  packaging: offer.packaging,
  netWeightKg: toInputText(offer.netWeightKg),
  packagesPerPallet: toInputText(offer.packagesPerPallet),
  pricePerPackage: toInputText(offer.pricePerPackage, 2),
  currency: offer.currency,
  availablePackages: stockText(offer),
  validUntil: offer.status === 'draft' && Date.parse(offer.validUntil) <= Date.now() ? '' : offer.validUntil,
  sku: offer.sku ?? '',
  certificateIds: offer.certificateIds,
});

/** A copy is another lot: it needs its own SKU, stock and validity. */
export const duplicateValues = (offer: OwnOffer): OfferValues => ({
  ...offerValues(offer),
  sku: '',
  availablePackages: '',
  validUntil: '',
});

export const toOfferInput = (values: OfferValues, status: 'draft' | 'live') => ({
  ...values,
  status,
  origin: values.origin || null,
  qualityClass: values.qualityClass || null,
  sku: values.sku.trim() || null,
  validUntil: values.validUntil || undefined,
  availablePackages: values.availablePackages.trim() || undefined,
});

/**
 * Only what differs from the offer as the form was filled from it, so that a price edit cannot put sold stock back.
 * `perhapsSaved` is an earlier try whose answer was lost: its fields are sent again, also to undo them.
 */
export function changedFields(input: OfferInput, opened: OwnOffer, perhapsSaved: OfferChanges = {}): OfferChanges {
  const { status, ...fields } = input;
  const differs = ([name, value]: [string, unknown]) =>
    value !== undefined &&
    (name in perhapsSaved || JSON.stringify(value) !== JSON.stringify(opened[name as keyof OfferFields]));
  const changes: OfferChanges = Object.fromEntries(Object.entries(fields).filter(differs));
  if (changes.availablePackages !== undefined) changes.expectedAvailablePackages = opened.availablePackages;
  if (opened.status === 'draft' && status === 'live') changes.status = 'live';
  return changes;
}
