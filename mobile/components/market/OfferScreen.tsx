import type { Offer } from '@fruit/domain/offers/schema';
import { Redirect, router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AttachedCertificates } from '@/components/certificates/AttachedCertificates';
import { EmptyState } from '@/components/data/EmptyState';
import { QueryState } from '@/components/data/QueryState';
import { MenuRow } from '@/components/layout/MenuRow';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { TermsRows } from '@/components/partners/TermsRows';
import { Button } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Stack';
import { useProductName } from '@/hooks/catalog/useProductName';
import { useAfterPaint } from '@/hooks/kit/useAfterPaint';
import { useCanOrder } from '@/hooks/market/useCanOrder';
import { groupSummary } from '@/hooks/market/group-summary';
import { useOffer } from '@/hooks/market/useOffer';
import { useProductOffers } from '@/hooks/market/useProductOffers';
import { useRowView } from '@/hooks/market/useRowView';
import { useLinkWith } from '@/hooks/partners/useLinks';
import { useIsWide } from '@/styles/theme';
import { openCompare, openOrderSheet } from './links';
import { MarketBanners } from './MarketBanners';
import { OfferGoods } from './OfferGoods';
import { OfferHeadline } from './OfferHeadline';
import { PriceCheck } from './PriceCheck';

function OfferButtons({ offerId, available }: { offerId: string; available: boolean }) {
  const { t } = useTranslation('market');
  const disabled = !useCanOrder() || !available;
  return (
    <Row gap="md" style={{ width: '100%', maxWidth: 600, alignSelf: 'center' }}>
      <Button
        flex={2}
        variant="outline"
        label={t('negotiate')}
        disabled={disabled}
        onPress={() => router.push({ pathname: '/threads/new', params: { offerId } })}
      />
      <Button
        flex={3}
        icon="add-shopping-cart"
        label={t('order')}
        disabled={disabled}
        onPress={() => openOrderSheet(offerId)}
      />
    </Row>
  );
}

/** From the link, which unlike the offer's detail can be read offline. */
function OfferTerms({ supplierId }: { supplierId: string }) {
  const { t } = useTranslation('market');
  const { data: link } = useLinkWith(supplierId, 'buyer');
  if (!link) return null;
  return (
    <Section title={t('detail.terms')} gap="xs">
      <TermsRows terms={link.terms} timeZone={link.supplierTimeZone} />
    </Section>
  );
}

function OfferLinks({ offer }: { offer: Offer }) {
  const { t } = useTranslation('market');
  const product = useProductName()(offer.productId);
  const { counts } = groupSummary(useProductOffers(offer.productId), useRowView());
  return (
    <Stack gap="sm">
      <MenuRow
        icon="contacts"
        label={t('supplierCard')}
        detail={offer.supplierName}
        onPress={() => router.push(`/partners/${offer.supplierCompanyId}?side=buyer`)}
      />
      <MenuRow
        icon="compare-arrows"
        label={t('group.compareProduct', { product })}
        detail={counts}
        onPress={() => openCompare(offer.productId)}
      />
    </Stack>
  );
}

export function OfferScreen({ id }: { id: string }) {
  const { t } = useTranslation('market');
  const query = useOffer(id);
  const { available } = query;
  const wide = useIsWide();
  const painted = useAfterPaint();
  const Columns = wide ? Row : Stack;
  if (query.isOwn) return <Redirect href={`/offers/edit/${id}`} />;
  if (query.withdrawn) {
    return (
      <Screen title={t('detail.title')}>
        <EmptyState
          icon="remove-shopping-cart"
          title={t('detail.withdrawn')}
          message={t('detail.withdrawnHint')}
          action={{ label: t('detail.toMarket'), onPress: () => router.dismissTo('/buyer/market') }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('detail.title')}
      width="wide"
      banner={<MarketBanners />}
      footer={query.data && <OfferButtons offerId={id} available={available} />}
    >
      <QueryState query={query}>
        {(offer) => (
          <Columns align={wide ? 'flex-start' : 'stretch'} gap={wide ? 'xxl' : 'lg'}>
            <Stack gap="lg" grow={wide}>
              <OfferHeadline offer={offer} available={available} />
              <OfferGoods offer={offer} />
            </Stack>
            <Stack gap="lg" grow={wide}>
              {painted && (
                <>
                  <PriceCheck offer={offer} />
                  <OfferTerms supplierId={offer.supplierCompanyId} />
                  <AttachedCertificates supplierId={offer.supplierCompanyId} certificateIds={offer.certificateIds} />
                  <OfferLinks offer={offer} />
                </>
              )}
            </Stack>
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}
