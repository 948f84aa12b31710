import { defineSignal } from '../platform/signals';

/** Something that partners see, or that an order copies, has changed. */
export const companyIdentityChanged = defineSignal<{ companyId: string }>('company identity changed');

/** The company is being closed: its links, offers and tenders must end with it. */
export const companyClosing = defineSignal<{ companyId: string }>('company closing');
