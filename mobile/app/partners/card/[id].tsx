import { useLocalSearchParams } from 'expo-router';
import { CardScreen } from '@/components/supplier-cards/CardScreen';

export default function CardRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CardScreen supplierId={id} />;
}
