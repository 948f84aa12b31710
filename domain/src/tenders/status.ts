export const TENDER_STATUSES = ['draft', 'open', 'closed', 'awarded', 'cancelled'] as const;
export type TenderStatus = (typeof TENDER_STATUSES)[number];

/** An open tender is closed from its deadline on, whether or not anything has been written since. */
export const tenderStatusAt = (status: TenderStatus, deadline: number, now: number): TenderStatus =>
  status === 'open' && deadline <= now ? 'closed' : status;

export const isAwardable = (status: TenderStatus): boolean => status === 'open' || status === 'closed';
export const isSettled = (status: TenderStatus): boolean => status === 'awarded' || status === 'cancelled';

/** The window's first day, or today if that has passed. */
export const awardDeliveryDate = (deliveryFrom: string, today: string): string =>
  deliveryFrom > today ? deliveryFrom : today;
