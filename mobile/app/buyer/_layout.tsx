import { SideTabs } from '@/components/shell/SideTabs';

export default function BuyerLayout() {
  return <SideTabs side="buyer" />;
}
