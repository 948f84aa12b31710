import { MoreMenu } from '@/components/settings/MoreMenu';

export default function BuyerMore() {
  return <MoreMenu side="buyer" />;
}
