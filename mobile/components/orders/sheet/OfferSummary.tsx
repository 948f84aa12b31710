import type { Offer } from '@fruit/domain/offers/schema';
import type { Order } from '@fruit/domain/orders/schema';
import type { DeliveryContext } from '@fruit/domain/partners/delivery';
import { pricePerKg } from '@fruit/domain/units';
import { useTranslation } from 'react-i18next';
import { ProductIcon } from '@/components/catalog/ProductIcon';
import { dotted } from '@/components/market/OfferFacts';
import { TermsSummary } from '@/components/partners/TermsRows';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { Notice } from '@/components/ui/Notice';
import { Row, Stack } from '@/components/ui/Stack';
import { useProductName } from '@/hooks/catalog/useProductName';
import { useCountries } from '@/hooks/useCountries';
import { percentOver } from '@/stores/market/figures';
import { formatDate } from '@/utils/dates';
import { formatMoney, formatNumber, formatPercent, formatUnitPrice, formatWeight } from '@/utils/numbers';

/** Today's price against that of the order being repeated: per kg if the package has changed. */
function PriceSinceLastTime({ offer, previous }: { offer: Offer; previous: Order }) {
  const { t } = useTranslation('orders');
  const weightThen = previous.offerSnapshot.netWeightKg ?? offer.netWeightKg;
  const unit = weightThen === offer.netWeightKg ? 'package' : 'kg';
  const inUnit = (price: number, weight: number) => (unit === 'kg' ? pricePerKg(price, weight) : price);
  const then = inUnit(previous.pricePerPackage, weightThen);
  const today = inUnit(offer.pricePerPackage, offer.netWeightKg);
  const message = t('again.lastTime', {
    price: formatUnitPrice(then, previous.currency, unit),
    date: formatDate(previous.deliveryDate),
  });
  if (previous.currency !== offer.currency) return <Notice tone="neutral" icon="history" message={message} />;
  if (today === then) return <Notice tone="neutral" icon="history" title={t('again.same')} message={message} />;
  const isDearer = today > then;
  const move = percentOver(offer.pricePerPackage / offer.netWeightKg, previous.pricePerPackage / weightThen);
  return (
    <Notice
      tone={isDearer ? 'warning' : 'success'}
      icon={isDearer ? 'trending-up' : 'trending-down'}
      title={t(isDearer ? 'again.dearer' : 'again.cheaper', {
        amount: formatUnitPrice(Math.abs(today - then), offer.currency, unit),
        percent: formatPercent(move, { signed: true }),
      })}
      message={message}
    />
  );
}

interface OfferSummaryProps {
  offer: Offer;
  delivery: DeliveryContext | undefined;
  previous: Order | undefined;
}

export function OfferSummary({ offer, delivery, previous }: OfferSummaryProps) {
  const { t } = useTranslation(['market', 'common']);
  const { countryName } = useCountries();
  const product = useProductName()(offer.productId);
  const { pricePerPackage, netWeightKg, currency, caliber, qualityClass } = offer;
  const price = (
    <Row justify="space-between" wrap>
      <AppText variant="heading" figures testID="sheet-price">
        {formatMoney(pricePerPackage, currency)}
        <AppText variant="caption" color="secondary">
          /{t('common:units.package')}
        </AppText>
      </AppText>
      <AppText variant="small" color="secondary" figures>
        {formatUnitPrice(pricePerKg(pricePerPackage, netWeightKg), currency, 'kg')}
      </AppText>
    </Row>
  );
  return (
    <Stack gap="sm">
      <Card
        title={dotted(product, offer.variety)}
        subtitle={offer.supplierName}
        leading={<ProductIcon productId={offer.productId} size={36} />}
      >
        <Stack gap="xs">
          {price}
          <IconRow
            icon="place"
            text={dotted(
              countryName(offer.origin),
              caliber && t('filter.caliber', { caliber }),
              qualityClass && t('filter.qualityClass', { name: qualityClass }),
              offer.organic && t('fields.organic'),
            )}
          />
          <IconRow
            icon="inventory-2"
            text={dotted(
              offer.packaging,
              formatWeight(netWeightKg),
              `${formatNumber(offer.packagesPerPallet)}/${t('common:units.pallet')}`,
            )}
          />
          {delivery && <TermsSummary terms={delivery.terms} timeZone={delivery.supplierTimeZone} />}
        </Stack>
      </Card>
      {previous && <PriceSinceLastTime offer={offer} previous={previous} />}
    </Stack>
  );
}
