import type { OwnOffer } from '@fruit/domain/offers/schema';
import { fold } from '@fruit/domain/text';

const withoutLeadingZeros = (key: string) => key.replace(/^0+(?=\d+$)/, '');

/**
 * Returns a look-up of the offer that a row's SKU means. An offer without a SKU is exported under its id. Excel drops
 * the zeros of 00123, so 123 finds it too, unless that leaves a doubt.
 */
export function offerFinder(offers: OwnOffer[], listedSkus: string[]): (sku: string) => OwnOffer | undefined {
  const listed = new Set(listedSkus.map(fold));
  const exact = new Map(offers.map((offer) => [fold(offer.id), offer]));
  const byNumber = new Map<string, OwnOffer | undefined>();
  for (const offer of offers) {
    if (!offer.sku) continue;
    const key = fold(offer.sku);
    exact.set(key, offer);
    const number = withoutLeadingZeros(key);
    if (number !== key && !listed.has(key)) byNumber.set(number, byNumber.has(number) ? undefined : offer);
  }
  return (sku) => exact.get(fold(sku)) ?? byNumber.get(fold(sku));
}
