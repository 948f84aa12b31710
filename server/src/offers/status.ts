import type { OfferStatus } from '@fruit/domain/offers/status';
import { sql, type SqlBool } from 'kysely';
import type { OfferRow } from '../platform/database/tables/offers';

// Sold out and expired are worked out on every read, so they hold whether or not a timer has run.

type Lifetime = Pick<OfferRow, 'state' | 'valid_until'>;

export const isExpired = ({ state, valid_until }: Lifetime, now: number): boolean =>
  state === 'expired' || (state === 'published' && valid_until <= now);

export function statusOf(offer: Lifetime & Pick<OfferRow, 'available_packages'>, now: number): OfferStatus {
  if (offer.state === 'expired' || isExpired(offer, now)) return 'paused';
  if (offer.state !== 'published') return offer.state;
  return offer.available_packages > 0 ? 'live' : 'soldOut';
}

/** `statusOf(offer, now) === 'live'`, for a query on `offers`. */
export const isLive = (now: number) =>
  sql<SqlBool>`(offers.state = 'published' and offers.valid_until > ${now} and offers.available_packages > 0)`;
