import { Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { MarketActions } from '@/components/market/MarketActions';
import { MarketBanners } from '@/components/market/MarketBanners';
import { MarketList } from '@/components/market/MarketList';
import { useStartingFilters } from '@/hooks/market/useStartingFilters';

const actions = <MarketActions />;
const besideUnitSwitch = { headerTitleAlign: 'left' } as const;

export default function MarketRoute() {
  const { t } = useTranslation('market');
  useStartingFilters();
  return (
    <Screen scroll={false} title={t('title')} actions={actions} banner={<MarketBanners />}>
      <Tabs.Screen options={besideUnitSwitch} />
      <MarketList />
    </Screen>
  );
}
