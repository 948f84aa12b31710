import type { Offer } from '@fruit/domain/offers/schema';
import { priceIn } from '@fruit/domain/units';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { RowTexts } from '@/hooks/market/useRowTexts';
import { useUnit } from '@/hooks/session';
import { percentOver } from '@/stores/market/figures';
import { formatAmount, formatMoney, formatPercent } from '@/utils/numbers';

const styles = StyleSheet.create({ price: { lineHeight: 22 } });

/** The price in the chosen unit. In another currency than the company's it is amber and names that currency. */
export function OfferPrice({ offer, foreign, texts }: { offer: Offer; foreign: boolean; texts: RowTexts }) {
  const unit = useUnit();
  const price = priceIn(unit, offer);
  return (
    <AppText
      variant="heading"
      color={foreign ? 'warning' : 'default'}
      figures
      testID="offer-price"
      style={styles.price}
    >
      {foreign ? `${formatAmount(price)}\u00a0${offer.currency}` : formatMoney(price, offer.currency)}
      <AppText variant="caption" color={foreign ? 'warning' : 'secondary'}>
        {`/${texts.unit(unit)}`}
      </AppText>
    </AppText>
  );
}

/** The move since the previous price. Down is green, since it is a buyer who reads it. */
export function PriceMove({ offer: { pricePerPackage, previousPricePerPackage } }: { offer: Offer }) {
  const { t } = useTranslation('market');
  if (previousPricePerPackage === null || previousPricePerPackage === pricePerPackage) return null;
  const move = percentOver(pricePerPackage, previousPricePerPackage);
  const percent = formatPercent(Math.abs(move));
  return (
    <AppText
      variant="caption"
      weight="semibold"
      color={move > 0 ? 'danger' : 'success'}
      figures
      aria-label={t(move > 0 ? 'row.up' : 'row.down', { percent })}
    >
      {move > 0 ? '▲' : '▼'} {percent}
    </AppText>
  );
}
