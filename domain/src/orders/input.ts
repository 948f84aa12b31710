import { z } from 'zod';
import type { FieldIssues } from '../errors/codes';
import * as field from '../fields';
import { ORDER_STEPS } from './status';

export const orderInput = z.object({
  offerId: field.id,
  packages: field.packages,
  deliveryDate: field.date,
  termsTag: field.line(200).optional(),
  reference: field.label.optional(),
  note: field.note.optional(),
});
export type OrderInput = z.infer<typeof orderInput>;

export const statusChange = z.object({
  status: z.enum(ORDER_STEPS),
  note: field.note.optional(),
  acceptedPackages: field.packagesOrNone.optional(),
  /** With a rejection: also pause the offer, so that the released packages are not ordered again. */
  pauseOffer: z.boolean().optional(),
});
export type StatusChange = z.infer<typeof statusChange>;

/** What the buyer must state on finishing. Empty when all is well. */
export function receptionIssues(
  orderedPackages: number,
  { acceptedPackages = orderedPackages, note }: Pick<StatusChange, 'acceptedPackages' | 'note'>,
): FieldIssues {
  if (acceptedPackages > orderedPackages) {
    return { acceptedPackages: { code: 'above_maximum', params: { max: orderedPackages } } };
  }
  return acceptedPackages < orderedPackages && !note ? { note: { code: 'shortfall_reason_required' } } : {};
}
