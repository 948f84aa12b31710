import { defineSignal } from '../platform/signals';

/** These offers no longer sell what they did, or are deleted. A change of price, stock or validity is not one. */
export const offerGoodsChanged = defineSignal<{ offerIds: string[] }>('offer goods changed');
