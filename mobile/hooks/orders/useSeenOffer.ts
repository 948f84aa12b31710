import type { Offer } from '@fruit/domain/offers/schema';
import { useState } from 'react';

/** Holds the offer as the buyer last agreed to see it, so that a change under their thumb is never ordered unnoticed. */
export function useSeenOffer(offer: Offer) {
  const [seen, setSeen] = useState(offer);
  return { seen, hasChanged: seen.termsTag !== offer.termsTag, acknowledge: () => setSeen(offer) };
}
