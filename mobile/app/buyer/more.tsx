import { MoreScreen } from '@/components/settings/MoreScreen';

export default function BuyerMore() {
  return <MoreScreen side="buyer" />;
}
