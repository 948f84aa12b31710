import { SideTabs } from '@/components/shell/SideTabs';

export default function SupplierLayout() {
  return <SideTabs side="supplier" />;
}
