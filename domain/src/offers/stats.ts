import { compareKeys } from '../text';
import { pricePerKg } from '../units';
import { comparePricePerKg, type ComparableOffer } from './ordering';
import type { MarketStats } from './schema';

export interface CountedOffer extends ComparableOffer {
  productId: string;
  supplierCompanyId: string;
}

/** The statistic cards of a buyer's live offers. The server answers with it, and the app keeps its cards current with it. */
export function summarizeMarket(
  offers: Iterable<CountedOffer>,
  homeCurrency: string,
): Omit<MarketStats, 'openTenders'> {
  const suppliers = new Set<string>();
  const products = new Map<string, { count: number; cheapest?: CountedOffer }>();
  let liveOffers = 0;
  for (const offer of offers) {
    liveOffers += 1;
    suppliers.add(offer.supplierCompanyId);
    const product = products.get(offer.productId) ?? { count: 0 };
    products.set(offer.productId, product);
    product.count += 1;
    if (offer.currency === homeCurrency && (!product.cheapest || comparePricePerKg(offer, product.cheapest) < 0)) {
      product.cheapest = offer;
    }
  }
  const [top] = [...products].sort(([idA, a], [idB, b]) => b.count - a.count || compareKeys(idA, idB));
  const cheapest = top?.[1].cheapest;
  const lowestPricePerKg = cheapest ? pricePerKg(cheapest.pricePerPackage, cheapest.netWeightKg) : null;
  return {
    liveOffers,
    suppliersToday: suppliers.size,
    topProduct: top ? { productId: top[0], lowestPricePerKg } : null,
  };
}
