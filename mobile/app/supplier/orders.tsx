import { OrdersScreen } from '@/components/orders/list/OrdersScreen';

export default function SupplierOrdersRoute() {
  return <OrdersScreen side="supplier" />;
}
