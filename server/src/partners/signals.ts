import type { LinkRow } from '../platform/database/tables/partners';
import { defineSignal } from '../platform/signals';

/** An active link has ended. */
export const linkEnded = defineSignal<LinkRow>('link ended');

/** The status, the terms or the percentage changed, so the buyer now sees this supplier's offers differently. */
export const linkChanged = defineSignal<{ link: LinkRow; wasActive: boolean }>('link changed');
