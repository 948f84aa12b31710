import { MoreScreen } from '@/components/settings/MoreScreen';

export default function SupplierMore() {
  return <MoreScreen side="supplier" />;
}
