import type { StatusChange } from '@fruit/domain/orders/input';
import type { Order } from '@fruit/domain/orders/schema';
import type { OrderStep } from '@fruit/domain/orders/status';
import { useState } from 'react';
import { useDisplacement } from '@/hooks/kit/useDisplacement';
import { useAction } from '@/hooks/useAction';
import { i18n } from '@/locales/i18n';
import { failedWith } from '@/services/api-error';
import { applyOrder, reloadOrder } from '@/services/live-orders';
import { changeOrderStatus } from '@/services/orders';
import { showToast } from '@/stores/toast';

export type OrderSteps = ReturnType<typeof useOrderSteps>;

const DOUBLE_TAP_MS = 400;
const NO_LIST: readonly Order[] = [];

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

/**
 * Confirming takes one tap, unless the order has just taken another's place among those `listed`. Then it is asked about
 * first, in `StepDialog`, as every other step is.
 */
export function useOrderSteps(listed: readonly Order[] = NO_LIST) {
  const [asked, setAsked] = useState<{ order: Order; step: OrderStep }>();
  const { justMoved, expectMove } = useDisplacement(listed);
  // A confirmed order leaves its place, so the second tap of a double tap would confirm the next one.
  const confirmation = useAction((order: Order) =>
    Promise.all([
      takeStep(order, { status: 'confirmed' }),
      new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS)),
    ]),
  );
  return {
    start(order: Order, step: OrderStep) {
      expectMove(order.id);
      if (step === 'confirmed' && !justMoved(order.id)) confirmation.mutate(order);
      else setAsked({ order, step });
    },
    asked,
    dismiss: () => setAsked(undefined),
    confirmingId: confirmation.isPending ? confirmation.variables.id : undefined,
  };
}
