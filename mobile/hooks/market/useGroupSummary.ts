import type { Offer } from '@fruit/domain/offers/schema';
import { useTranslation } from 'react-i18next';
import { useUnit } from '@/hooks/session';
import { countSuppliers, priceRange } from '@/stores/market/figures';
import { formatAmount, formatUnitPrice } from '@/utils/numbers';

/** One product's offers in words: "12 offers · 5 suppliers" and "€1.05–1.40/kg". */
export function useGroupSummary(offers: readonly Offer[]) {
  const { t } = useTranslation('market');
  const unit = useUnit();
  const counts = `${t('offers', { count: offers.length })} · ${t('suppliers', { count: countSuppliers(offers) })}`;
  const prices = priceRange(offers, unit);
  if (!prices) return { counts, range: '' };
  // Written inside the lowest price, so that the currency sign stays on the side where the language puts it.
  const low = formatAmount(prices.low);
  const span = prices.high > prices.low ? `${low}–${formatAmount(prices.high)}` : low;
  return { counts, range: formatUnitPrice(prices.low, prices.currency, unit).replace(low, span) };
}
