import { MoreMenu } from '@/components/settings/MoreMenu';

export default function SupplierMore() {
  return <MoreMenu side="supplier" />;
}
