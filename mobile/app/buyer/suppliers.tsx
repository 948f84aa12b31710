import { PartnerList } from '@/components/partners/PartnerList';

export default function SuppliersRoute() {
  return <PartnerList side="buyer" />;
}
