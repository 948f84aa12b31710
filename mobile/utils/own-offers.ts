import type { OwnOffer } from '@fruit/domain/offers/schema';

/** A supplier needs to tell an offer that ran out of time from one that was paused by hand. */
export const OFFER_STANDINGS = ['live', 'expired', 'soldOut', 'paused', 'draft'] as const;
export type OfferStanding = (typeof OFFER_STANDINGS)[number];

export const isPastValidity = (offer: OwnOffer, now: number): boolean => Date.parse(offer.validUntil) <= now;

export function standingOf(offer: OwnOffer, now: number): OfferStanding {
  if (offer.expired || (offer.status === 'live' && isPastValidity(offer, now))) return 'expired';
  return offer.status === 'deleted' ? 'paused' : offer.status;
}

/** The higher version wins, whichever answer came last. */
export function mergeOffers(known: OwnOffer[], arrived: OwnOffer[]): OwnOffer[] {
  const byId = new Map(known.map((offer) => [offer.id, offer]));
  for (const offer of arrived) {
    if (offer.version >= (byId.get(offer.id)?.version ?? 0)) byId.set(offer.id, offer);
  }
  return [...byId.values()].filter(({ status }) => status !== 'deleted');
}
