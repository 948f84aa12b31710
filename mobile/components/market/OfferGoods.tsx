import type { Offer } from '@fruit/domain/offers/schema';
import { weightOf } from '@fruit/domain/units';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '@/components/data/ValueRow';
import { Section } from '@/components/layout/Section';
import { useCountries } from '@/hooks/useCountries';
import { formatDateTime } from '@/utils/dates';
import { formatNumber, formatWeight } from '@/utils/numbers';
import { dotted } from './OfferFacts';

export function OfferGoods({ offer }: { offer: Offer }) {
  const { t } = useTranslation(['market', 'common']);
  const { countryName } = useCountries();
  const stock = offer.availablePackages;
  return (
    <Section title={t('detail.goods')} gap="xs">
      <ValueRow label={t('fields.variety')} value={offer.variety} />
      <ValueRow label={t('fields.origin')} value={countryName(offer.origin)} />
      <ValueRow label={t('fields.caliber')} value={offer.caliber} />
      <ValueRow label={t('fields.qualityClass')} value={offer.qualityClass} />
      <ValueRow label={t('fields.organic')} value={t(offer.organic ? 'detail.yes' : 'detail.no')} />
      <ValueRow label={t('fields.packaging')} value={offer.packaging} />
      <ValueRow label={t('fields.netWeight')} value={formatWeight(offer.netWeightKg)} />
      <ValueRow label={t('fields.packagesPerPallet')} value={formatNumber(offer.packagesPerPallet)} />
      <ValueRow
        testID="offer-available"
        label={t('fields.available')}
        value={dotted(t('common:packages', { count: stock }), formatWeight(weightOf(stock, offer.netWeightKg)))}
      />
      <ValueRow label={t('fields.sku')} value={offer.sku} />
      <ValueRow label={t('fields.pricedAt')} value={formatDateTime(offer.pricedAt)} />
      <ValueRow label={t('fields.validUntil')} value={formatDateTime(offer.validUntil)} />
    </Section>
  );
}
