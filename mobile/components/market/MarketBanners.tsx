import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '@/components/data/OfflineBanner';
import { Notice } from '@/components/ui/Notice';
import { useMarketStore } from '@/stores/market/live';

/** Says when the market on screen is not live, or not whole. */
export function MarketBanners() {
  const { t } = useTranslation('market');
  const updatedAt = useMarketStore((market) => market.updatedAt);
  const partial = useMarketStore((market) => market.partial);
  return (
    <>
      <OfflineBanner updatedAt={updatedAt} />
      {partial && <Notice banner tone="neutral" message={t('partial', partial)} />}
    </>
  );
}
