import { nameWords, spellingsOf, stemmedWords } from '@fruit/domain/catalog/names';
import type { Product } from '@fruit/domain/catalog/schema';
import type { Offer } from '@fruit/domain/offers/schema';
import { remembering } from '@fruit/domain/remembering';
import { fold } from '@fruit/domain/text';
import type { OffersByProduct } from './book';

export const NO_FILTERS = {
  productId: '',
  category: '',
  origin: '',
  supplierId: '',
  caliber: '',
  qualityClass: '',
  organic: false,
};
export type MarketFilters = typeof NO_FILTERS;

export const countFilters = (filters: MarketFilters): number => Object.values(filters).filter(Boolean).length;

// Thousands of offers share a few hundred texts, so each text is worked on once.

/** "70 / 75" and "70/75" are one caliber, and so are "mm" and "MM". */
export const caliberKey = remembering((caliber: string) => fold(caliber).replaceAll(' ', ''));

/** Each word follows a space, and each stem stands between bars. */
const searchable = remembering((text: string) => ` ${nameWords(text).join(' ')}|${stemmedWords(text).join('|')}|`);

const namesOf = remembering((product: Product) => spellingsOf(product).join(' '));

const summaries = new WeakMap<readonly Offer[], string>();

/** All the varieties and suppliers of one product's offers, by which a search can pass over most products at once. */
function summaryOf(offers: readonly Offer[]): string {
  const summary =
    summaries.get(offers) ??
    [...new Set(offers.flatMap((offer) => [offer.variety, offer.supplierName]))].map(searchable).join('');
  summaries.set(offers, summary);
  return summary;
}

/** Does ahead what would otherwise hold up the first key of a search. */
export function prepareSearch(products: Iterable<Product>, byProduct: OffersByProduct): void {
  for (const offers of byProduct.values()) summaryOf(offers);
  for (const product of products) searchable(namesOf(product));
}

/** Keeps those of one product's offers that match. Returns the same array when all do. */
export type OfferSieve = (productId: string, offers: readonly Offer[]) => readonly Offer[];

/** Every word of the search must begin a word of the product (in any language), the variety or the supplier. */
export function createSieve(
  filters: MarketFilters,
  search: string,
  products: ReadonlyMap<string, Product>,
): OfferSieve {
  const { productId, category, origin, supplierId, qualityClass, organic } = filters;
  const caliber = caliberKey(filters.caliber);
  const stems = stemmedWords(search);
  const wordTests = nameWords(search).map((word, position) => {
    const [start, whole] = [` ${word}`, `|${stems[position]}|`];
    const isAmong = (words: string) => words.includes(start) || words.includes(whole);
    return { isAmong, isIn: remembering((text: string) => isAmong(searchable(text))) };
  });
  const narrows = Boolean(origin || supplierId || caliber || qualityClass || organic);
  const passes = (offer: Offer) =>
    (!origin || offer.origin === origin) &&
    (!supplierId || offer.supplierCompanyId === supplierId) &&
    (!caliber || caliberKey(offer.caliber) === caliber) &&
    (!qualityClass || offer.qualityClass === qualityClass) &&
    (!organic || offer.organic);

  return (id, offers) => {
    const product = products.get(id);
    if ((productId && id !== productId) || (category && product?.category !== category)) return [];
    const names = product && wordTests.length > 0 ? namesOf(product) : '';
    const unmet = wordTests.filter(({ isIn }) => !isIn(names));
    if (!unmet.every(({ isAmong }) => isAmong(summaryOf(offers)))) return [];
    if (unmet.length === 0 && !narrows) return offers;
    return offers.filter(
      (offer) => passes(offer) && unmet.every(({ isIn }) => isIn(offer.variety) || isIn(offer.supplierName)),
    );
  };
}
