import { z } from 'zod';
import { SIDES } from '../accounts/roles';
import { todayIn } from '../dates';
import type { FieldIssues } from '../errors/codes';
import * as field from '../fields';
import { MAX_PACKAGES } from '../limits';
import { pageQuery } from '../paging';
import { calendarIssue } from '../partners/delivery';
import { failsWith } from '../validation';

const MAX_INVITEES = 500;

const tenderFields = z.object({
  productId: field.id,
  caliber: field.label.optional(),
  packaging: field.label.optional(),
  packages: field.packages,
  netWeightKg: field.netWeightKg.nullish(),
  deliveryFrom: field.date,
  deliveryTo: field.date,
  deadline: field.timestamp,
  targetPrice: field.price.nullish(),
  invitedSupplierIds: z.array(field.id).max(MAX_INVITEES),
});

export const tenderInput = tenderFields.extend({ status: z.enum(['draft', 'open']).default('open') });
export type TenderInput = z.output<typeof tenderInput>;

export const tenderChanges = tenderFields.extend({ status: z.enum(['draft', 'open', 'cancelled']) }).partial();
export type TenderChanges = z.infer<typeof tenderChanges>;

export interface TenderContext {
  now: number;
  timeZone: string;
}

/** The rules between fields and against the clock. A draft may still lack invitees. Empty when all is well. */
export function tenderIssues(input: TenderInput, { now, timeZone }: TenderContext): FieldIssues {
  const issues: FieldIssues = {};
  const windowIssue =
    input.deliveryTo < input.deliveryFrom
      ? { code: 'window_ends_before_start' as const }
      : calendarIssue(input.deliveryTo, timeZone, now);
  if (windowIssue) issues.deliveryTo = windowIssue;
  const deadline = Date.parse(input.deadline);
  if (deadline <= now) issues.deadline = { code: 'not_in_future' };
  else if (!windowIssue && todayIn(timeZone, deadline) > input.deliveryTo) {
    issues.deadline = { code: 'deadline_after_window' };
  }
  if (input.status === 'open' && input.invitedSupplierIds.length === 0) {
    issues.invitedSupplierIds = { code: 'invitee_required' };
  }
  return issues;
}

/** `tenderInput` with `tenderIssues` applied, for a form. */
export const tenderInputAt = (context: () => TenderContext) =>
  tenderInput.superRefine((input, check) => {
    for (const [name, { code }] of Object.entries(tenderIssues(input, context()))) {
      check.addIssue({ code: 'custom', path: [name], ...failsWith(code) });
    }
  });

/** A bid is for at most the tender's packages. */
export const bidInputUpTo = (maxPackages: number) =>
  z.object({ pricePerPackage: field.price, packages: field.wholeNumber(1, maxPackages), note: field.note.optional() });
export const bidInput = bidInputUpTo(MAX_PACKAGES);
export type BidInput = z.infer<typeof bidInput>;

export const awardInput = z.object({ bidId: field.id });

export const tenderQuery = pageQuery.extend({
  side: z.enum(SIDES).optional(),
  /** Keeps the open invitations for which the caller has not yet bid. */
  only: z.literal('awaiting').optional(),
});
export type TenderQuery = z.output<typeof tenderQuery>;
