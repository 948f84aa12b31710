import { PartnerList } from '@/components/partners/PartnerList';

export default function CustomersRoute() {
  return <PartnerList side="supplier" />;
}
