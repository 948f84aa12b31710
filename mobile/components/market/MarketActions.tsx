import { RefreshButton } from '@/components/data/RefreshButton';
import { Row } from '@/components/ui/Stack';
import { useMarketStatus } from '@/hooks/market/useMarketStatus';
import { UnitSwitch } from './UnitSwitch';

export function MarketActions() {
  return (
    <Row gap="xs">
      <UnitSwitch />
      <RefreshButton onRefresh={useMarketStatus().refetch} />
    </Row>
  );
}
