import type { Offer } from '@fruit/domain/offers/schema';
import type { OffersByProduct } from './book';
import type { OfferSieve } from './matching';

/** How many offers a folded group shows. */
export const FOLDED_OFFERS = 3;

export type MarketLine =
  | { type: 'group'; key: string; productId: string }
  | { type: 'offer'; key: string; offer: Offer }
  | { type: 'fold'; key: string; productId: string; hidden: number };

/** The market as one flat list, with the positions of the headers that stick. */
export function marketLines(
  productIds: readonly string[],
  byProduct: OffersByProduct,
  sieve: OfferSieve,
  unfolded: ReadonlySet<string>,
) {
  const groups = productIds
    .map((productId) => ({ productId, offers: sieve(productId, byProduct.get(productId) ?? []) }))
    .filter(({ offers }) => offers.length > 0);
  const lines: MarketLine[] = [];
  const headers: number[] = [];
  for (const { productId, offers } of groups) {
    // A fold that hid one offer would take nearly its room, and a lone group has nothing to make room for.
    const folds = offers.length > FOLDED_OFFERS + 1 && groups.length > 1;
    const shown = folds && !unfolded.has(productId) ? offers.slice(0, FOLDED_OFFERS) : offers;
    headers.push(lines.length);
    lines.push({ type: 'group', key: `group ${productId}`, productId });
    for (const offer of shown) lines.push({ type: 'offer', key: offer.id, offer });
    if (folds) lines.push({ type: 'fold', key: `fold ${productId}`, productId, hidden: offers.length - shown.length });
  }
  return { lines, headers };
}
