import { comparePricePerKg } from '@fruit/domain/offers/ordering';
import type { Offer } from '@fruit/domain/offers/schema';
import { priceIn } from '@fruit/domain/units';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductIcon } from '@/components/catalog/ProductIcon';
import { DataList } from '@/components/data/DataList';
import { EmptyState } from '@/components/data/EmptyState';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Row, Stack } from '@/components/ui/Stack';
import { groupSummary } from '@/hooks/market/group-summary';
import { useLiveOffer } from '@/hooks/market/useLiveOffer';
import { useMarketStatus } from '@/hooks/market/useMarketStatus';
import { useProductOffers } from '@/hooks/market/useProductOffers';
import { useRowView, type RowView } from '@/hooks/market/useRowView';
import { useMarketScroll } from '@/hooks/market/useMarketScroll';
import { useSieve } from '@/hooks/market/useSieve';
import { useSteadyMarket } from '@/hooks/market/useSteadyMarket';
import { exactPricePerKg, percentOver } from '@/stores/market/figures';
import { formatPercent, formatUnitPrice } from '@/utils/numbers';
import { NoMatch } from './MarketEmpty';
import { MarketFinder } from './MarketFinder';
import { dotted } from './OfferFacts';
import { OfferRow } from './OfferRow';
import { UnitSwitch } from './UnitSwitch';

/** An offer's row, with how it stands against the cheapest. Prices in two currencies are never compared. */
function ComparedRow({ listed, cheapest, view }: { listed: Offer; cheapest: Offer | undefined; view: RowView }) {
  const { t } = useTranslation('market');
  const live = useLiveOffer(listed.id);
  const offer = live ?? listed;
  const comparable = offer.currency === cheapest?.currency;
  const best = comparable && live !== undefined && comparePricePerKg(offer, cheapest) === 0;
  const gap =
    comparable && formatPercent(percentOver(exactPricePerKg(offer), exactPricePerKg(cheapest)), { signed: true });
  const foreign = offer.currency !== view.homeCurrency;
  return (
    <OfferRow listed={listed} view={view} best={best}>
      <Row style={{ minHeight: 26 }}>
        {best && <Badge tone="success" icon="verified" label={t('compare.cheapest')} />}
        {foreign && (
          <Badge tone="warning" icon="currency-exchange" label={t('row.inCurrency', { currency: offer.currency })} />
        )}
        <AppText variant="caption" color="accent" numberOfLines={1} grow>
          {dotted(
            view.unit !== 'kg' && formatUnitPrice(priceIn('kg', offer), offer.currency, 'kg'),
            !best && gap && t('compare.dearer', { percent: gap }),
          )}
        </AppText>
      </Row>
    </OfferRow>
  );
}

function NothingOnOffer({ productId }: { productId: string }) {
  const { t } = useTranslation('market');
  const launchTender = () => router.push({ pathname: '/tenders/new', params: { productId } });
  return (
    <EmptyState
      icon="storefront"
      title={t('empty.noOffers')}
      message={t('empty.tenderHint')}
      action={{ label: t('empty.launchTender'), variant: 'outline', onPress: launchTender }}
    />
  );
}

export function CompareList({ productId }: { productId: string }) {
  const { t } = useTranslation('market');
  const view = useRowView();
  const { wide, homeCurrency } = view;
  const sieve = useSieve(productId);
  const { byProduct, handWatchers } = useSteadyMarket(sieve);
  const listed = useMemo(() => sieve(productId, byProduct.get(productId) ?? []), [sieve, productId, byProduct]);
  const live = useProductOffers(productId, sieve);
  const { counts, range } = groupSummary(live, view);
  const [first] = live;
  const cheapest = first?.currency === homeCurrency || first?.currency === live.at(-1)?.currency ? first : undefined;

  const header = (
    <>
      <Row gap="md">
        <ProductIcon productId={productId} size={40} />
        <Stack gap="none" grow>
          <AppText variant="heading" figures>
            {range}
          </AppText>
          <AppText variant="caption" color="secondary">
            {dotted(counts, t('compare.sorted'))}
          </AppText>
        </Stack>
        {wide && <UnitSwitch />}
      </Row>
      {!wide && <UnitSwitch />}
      <MarketFinder productId={productId} />
    </>
  );
  return (
    <DataList
      flush
      anchored
      hideBanner
      hideRefreshButton
      testID="compare-list"
      query={useMarketStatus()}
      items={listed}
      keyOf={(offer) => offer.id}
      renderItem={(offer) => <ComparedRow listed={offer} cheapest={cheapest} view={view} />}
      empty={byProduct.has(productId) ? <NoMatch /> : <NothingOnOffer productId={productId} />}
      header={byProduct.has(productId) && header}
      listProps={useMarketScroll(handWatchers)}
    />
  );
}
