import { useLocalSearchParams } from 'expo-router';
import { PartnerScreen } from '@/components/partners/PartnerScreen';

export default function PartnerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PartnerScreen partnerId={id} />;
}
