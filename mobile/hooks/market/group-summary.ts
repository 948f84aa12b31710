import type { Offer } from '@fruit/domain/offers/schema';
import { countSuppliers, priceRange } from '@/stores/market/figures';
import { formatAmount, formatMoney } from '@/utils/numbers';
import type { RowView } from './useRowView';

/** One product's offers in words: "12 offers · 5 suppliers" and "€1.05–1.40/kg". */
export function groupSummary(offers: readonly Offer[], { texts, unit }: RowView) {
  const counts = `${texts.offers(offers.length)} · ${texts.suppliers(countSuppliers(offers))}`;
  const prices = priceRange(offers, unit);
  if (!prices) return { counts, range: '' };
  // Written inside the lowest price, so that the currency sign stays on the side where the language puts it.
  const low = formatAmount(prices.low);
  const span = prices.high > prices.low ? `${low}–${formatAmount(prices.high)}` : low;
  return { counts, range: `${formatMoney(prices.low, prices.currency).replace(low, span)}/${texts.unit(unit)}` };
}
