import { OrdersScreen } from '@/components/orders/list/OrdersScreen';

export default function BuyerOrdersRoute() {
  return <OrdersScreen side="buyer" />;
}
