import type { Offer } from '@fruit/domain/offers/schema';
import { priceIn } from '@fruit/domain/units';
import { PlainText } from '@/components/ui/PlainText';
import type { RowView } from '@/hooks/market/useRowView';
import { percentOver } from '@/stores/market/figures';
import { formatAmount, formatMoney, formatPercent } from '@/utils/numbers';

/** The price in the chosen unit. In another currency than the company's it is amber and names that currency. */
export function OfferPrice({ offer, view: { unit, texts, homeCurrency } }: { offer: Offer; view: RowView }) {
  const foreign = offer.currency !== homeCurrency;
  const price = priceIn(unit, offer);
  return (
    <PlainText variant="price" color={foreign ? 'warning' : 'default'} figures testID="offer-price">
      {foreign ? `${formatAmount(price)}\u00a0${offer.currency}` : formatMoney(price, offer.currency)}
      <PlainText variant="caption" color={foreign ? 'warning' : 'secondary'}>
        {`/${texts.unit(unit)}`}
      </PlainText>
    </PlainText>
  );
}

/** The move since the previous price. Down is green, since it is a buyer who reads it. */
export function PriceMove({ offer: { pricePerPackage, previousPricePerPackage } }: { offer: Offer }) {
  if (previousPricePerPackage === null || previousPricePerPackage === pricePerPackage) return null;
  const move = percentOver(pricePerPackage, previousPricePerPackage);
  const percent = formatPercent(Math.abs(move));
  return (
    <PlainText variant="caption" weight="semibold" color={move > 0 ? 'danger' : 'success'} figures>
      {`${move > 0 ? '▲' : '▼'} ${percent}`}
    </PlainText>
  );
}
