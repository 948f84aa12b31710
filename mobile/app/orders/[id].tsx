import { useLocalSearchParams } from 'expo-router';
import { OrderScreen } from '@/components/orders/detail/OrderScreen';

export default function OrderRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OrderScreen id={id} />;
}
