import { Redirect, useLocalSearchParams } from 'expo-router';
import { OrderSheet } from '@/components/orders/sheet/OrderSheet';

export default function OrderSheetRoute() {
  const { offerId, from } = useLocalSearchParams<{ offerId?: string; from?: string }>();
  return offerId ? <OrderSheet key={offerId} offerId={offerId} fromOrderId={from} /> : <Redirect href="/" />;
}
