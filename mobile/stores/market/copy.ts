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

/** Spelt out, since setting thousands of offers' fields by name in a loop holds up the start. */
const readOffer = (next: () => never): Offer => ({
  id: next(),
  supplierCompanyId: next(),
  supplierName: next(),
  productId: next(),
  sku: next(),
  variety: next(),
  origin: next(),
  caliber: next(),
  packaging: next(),
  netWeightKg: next(),
  packagesPerPallet: next(),
  qualityClass: next(),
  organic: next(),
  currency: next(),
  certificateIds: next(),
  pricePerPackage: next(),
  previousPricePerPackage: next(),
  pricedAt: next(),
  availablePackages: next(),
  status: next(),
  validUntil: next(),
  updatedAt: next(),
  version: next(),
  termsTag: next(),
  incoterm: next(),
});

const FIELDS = Object.keys(readOffer(() => null as never)) as (keyof Offer)[];

/** Every product's cheapest offer, then every product's second, and so on: a partial copy still shows each product. */
function* byRank(byProduct: OffersByProduct): Generator<Offer> {
  let groups = [...byProduct.values()];
  for (let rank = 0; groups.length > 0; rank++) {
    groups = groups.filter((offers) => rank < offers.length);
    for (const offers of groups) yield offers[rank] as Offer;
  }
}

export function packMarket(byProduct: OffersByProduct, total: number, updatedAt: number): MarketCopy {
  const copy: MarketCopy = { fields: FIELDS, values: [], cells: [], total, updatedAt };
  const positions = new Map<unknown, number>();
  let characters = 0;
  let offers = 0;

  for (const offer of byRank(byProduct)) {
    if (offers++ === COPY_LIMIT || characters > CHARACTER_LIMIT) break;
    for (const field of FIELDS) {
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

/** Null for a copy from a version of the app whose offers had other fields. */
export function unpackMarket({ fields, values, cells }: MarketCopy): Offer[] | null {
  if (fields.join() !== FIELDS.join()) return null;
  const offers: Offer[] = [];
  let cell = 0;
  const next = () => values[cells[cell++] as number] as never;
  while (cell < cells.length) offers.push(readOffer(next));
  return offers;
}
