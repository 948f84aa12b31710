import { Redirect, useLocalSearchParams } from 'expo-router';
import { ThreadOpening } from '@/components/negotiations/ThreadOpening';

export default function NewThreadRoute() {
  const { offerId, orderId } = useLocalSearchParams<{ offerId?: string; orderId?: string }>();
  return offerId ? <ThreadOpening offerId={offerId} orderId={orderId || undefined} /> : <Redirect href="/threads" />;
}
