import { useLocalSearchParams } from 'expo-router';
import { OfferScreen } from '@/components/market/OfferScreen';

export default function OfferRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OfferScreen id={id} />;
}
