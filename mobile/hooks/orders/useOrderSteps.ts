import type { StatusChange } from '@fruit/domain/orders/input';
import type { Order } from '@fruit/domain/orders/schema';
import type { OrderStep } from '@fruit/domain/orders/status';
import { useRef, useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { i18n } from '@/locales/i18n';
import { failedWith } from '@/services/api-error';
import { applyOrder, reloadOrder } from '@/services/live-orders';
import { changeOrderStatus } from '@/services/orders';
import { showToast } from '@/stores/toast';

export type OrderSteps = ReturnType<typeof useOrderSteps>;

const DOUBLE_TAP_MS = 500;

export async function takeStep({ id, number }: Order, change: StatusChange): Promise<void> {
  try {
    applyOrder(await changeOrderStatus(id, change));
  } catch (error) {
    if (!failedWith(error, 'order_moved_on')) throw error;
    // A retry after a lost answer finds the step already taken.
    const { status, packages, acceptedPackages } = await reloadOrder(id);
    const isAsAsked = status !== 'finished' || acceptedPackages === (change.acceptedPackages ?? packages);
    if (status !== change.status || !isAsAsked) throw error;
  }
  showToast(i18n.t(`orders:done.${change.status}`, { number }));
}

/** Confirming takes one tap. Every other step is asked about first, in `StepDialog`. */
export function useOrderSteps() {
  const [asked, setAsked] = useState<{ order: Order; step: Exclude<OrderStep, 'confirmed'> }>();
  const confirmation = useAction((order: Order) => takeStep(order, { status: 'confirmed' }));
  const confirmedAt = useRef(0);

  function start(order: Order, step: OrderStep) {
    // A confirmed order leaves its place, so the second tap of a double tap would land on the next one.
    if (Date.now() - confirmedAt.current < DOUBLE_TAP_MS) return;
    if (step !== 'confirmed') return setAsked({ order, step });
    confirmedAt.current = Date.now();
    confirmation.mutate(order);
  }

  return {
    start,
    asked,
    dismiss: () => setAsked(undefined),
    busyId: confirmation.isPending ? confirmation.variables.id : undefined,
  };
}
