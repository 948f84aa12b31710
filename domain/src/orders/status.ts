import type { Side } from '../accounts/roles';

export const OPEN_STATUSES = ['placed', 'confirmed', 'delivered'] as const;
export const CLOSED_STATUSES = ['finished', 'rejected', 'cancelled'] as const;
export const ORDER_STATUSES = [...OPEN_STATUSES, ...CLOSED_STATUSES] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ORDER_SOURCES = ['direct', 'negotiation', 'tender'] as const;
export type OrderSource = (typeof ORDER_SOURCES)[number];

export const ORDER_STEPS = ['confirmed', 'rejected', 'cancelled', 'delivered', 'finished'] as const;
export type OrderStep = (typeof ORDER_STEPS)[number];

/** How each status is reached. */
export const TRANSITIONS: Record<OrderStep, { from: OrderStatus; by: readonly Side[]; releasesStock: boolean }> = {
  confirmed: { from: 'placed', by: ['supplier'], releasesStock: false },
  rejected: { from: 'placed', by: ['supplier'], releasesStock: true },
  cancelled: { from: 'placed', by: ['buyer'], releasesStock: true },
  delivered: { from: 'confirmed', by: ['buyer', 'supplier'], releasesStock: false },
  finished: { from: 'delivered', by: ['buyer'], releasesStock: false },
};

export const isOpen = (status: OrderStatus): boolean => OPEN_STATUSES.some((open) => open === status);

export const stepsFor = (side: Side, status: OrderStatus): OrderStep[] =>
  ORDER_STEPS.filter((step) => TRANSITIONS[step].from === status && TRANSITIONS[step].by.includes(side));
