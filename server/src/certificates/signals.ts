import { defineSignal } from '../platform/signals';

export const certificateRemoved = defineSignal<{ supplierCompanyId: string; certificateId: string }>(
  'certificate removed',
);
