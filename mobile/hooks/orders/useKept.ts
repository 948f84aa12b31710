import { useEffect } from 'react';
import { restoreKeptOrders, useKeptOrders } from '@/stores/orders';

/** The device's copy of the orders, which is read from storage on first use. */
export function useKept() {
  useEffect(() => void restoreKeptOrders(), []);
  return useKeptOrders();
}
