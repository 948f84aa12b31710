import { RefreshButton } from '@/components/data/RefreshButton';
import { Row } from '@/components/ui/Stack';
import { refreshMarketAndStats } from '@/hooks/market/useMarketStatus';
import { UnitSwitch } from './UnitSwitch';

export function MarketActions() {
  return (
    <Row gap="xs">
      <UnitSwitch />
      <RefreshButton onRefresh={refreshMarketAndStats} />
    </Row>
  );
}
