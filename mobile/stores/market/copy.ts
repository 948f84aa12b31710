import type { Offer } from '@fruit/domain/offers/schema';
import type { OffersByProduct } from './book';

/** About 1.5 million characters, which leaves room for orders and cards in the 5 to 6 million that a device allows. */
export const COPY_LIMIT = 10_000;
/** Long texts can make the same number of offers far larger. */
const CHARACTER_LIMIT = 2_000_000;

/** A table in which each distinct value is written once, and cells hold its position in `values`. */
export interface MarketCopy {
  fields: (keyof Offer)[];
  values: unknown[];
  cells: number[];
  /** How many offers the market had, which is more than the copy holds when it is partial. */
  total: number;
  updatedAt: number;
}

/** Every product's cheapest offer, then every product's second, and so on: a partial copy still shows each product. */
function* byRank(byProduct: OffersByProduct): Generator<Offer> {
  let groups = [...byProduct.values()];
  for (let rank = 0; groups.length > 0; rank++) {
    groups = groups.filter((offers) => rank < offers.length);
    for (const offers of groups) yield offers[rank] as Offer;
  }
}

export function packMarket(byProduct: OffersByProduct, total: number, updatedAt: number): MarketCopy {
  const copy: MarketCopy = { fields: [], values: [], cells: [], total, updatedAt };
  const positions = new Map<unknown, number>();
  let characters = 0;
  let offers = 0;

  for (const offer of byRank(byProduct)) {
    if (offers++ === COPY_LIMIT || characters > CHARACTER_LIMIT) break;
    if (offers === 1) copy.fields = Object.keys(offer) as (keyof Offer)[];
    for (const field of copy.fields) {
      const value = offer[field];
      const key = Array.isArray(value) ? `\0${value.join()}` : value;
      let position = positions.get(key);
      if (position === undefined) {
        position = copy.values.push(value) - 1;
        positions.set(key, position);
        characters += String(key).length + 3;
      }
      copy.cells.push(position);
      characters += position < 1000 ? 4 : 6;
    }
  }
  return copy;
}

export function unpackMarket({ fields, values, cells }: MarketCopy): Offer[] {
  const offers: Offer[] = [];
  // Copies of one parsed object share a shape. Built up key by key, each would be a slow dictionary for as long as it lives.
  const blank: Record<keyof Offer, unknown> = JSON.parse(
    JSON.stringify(Object.fromEntries(fields.map((field) => [field, null]))),
  );
  for (let cell = 0; cell < cells.length;) {
    const offer = { ...blank };
    for (const field of fields) offer[field] = values[cells[cell++] as number];
    offers.push(offer as Offer);
  }
  return offers;
}
