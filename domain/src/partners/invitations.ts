import { z } from 'zod';
import { SIDES } from '../accounts/roles';
import { receivedInvitation } from '../accounts/session';
import type { Issue } from '../errors/codes';
import { failsWith } from '../validation';
import { readAddresses } from './addresses';
import { adjustmentPercent } from './terms';

export const MAX_ADDRESSES = 200;
export const INVITATION_DAYS = 30;
const MAX_PASTED_LENGTH = 100_000;
const MAX_QUOTED_LENGTH = 60;

export const sentInvitation = z.object({
  id: z.string(),
  email: z.string(),
  /** The invitee's side. */
  as: z.enum(SIDES),
  status: z.enum(['pending', 'expired', 'accepted', 'declined', 'revoked']),
  priceAdjustmentPercent: z.number().nullable(),
  sentAt: z.string(),
  expiresAt: z.string(),
});
export type SentInvitation = z.infer<typeof sentInvitation>;

/** An invitation to the caller or a colleague; `email` tells which. */
export const openInvitation = receivedInvitation.extend({ email: z.string() });
export type OpenInvitation = z.infer<typeof openInvitation>;

function problemWith(addresses: string[], [unreadable]: string[]): Issue | undefined {
  if (unreadable !== undefined)
    return { code: 'unreadable_address', params: { text: unreadable.slice(0, MAX_QUOTED_LENGTH) } };
  if (addresses.length === 0) return { code: 'no_addresses' };
  if (addresses.length > MAX_ADDRESSES)
    return { code: 'too_many_addresses', params: { found: addresses.length, max: MAX_ADDRESSES } };
  return undefined;
}

const pasted = z.string().max(MAX_PASTED_LENGTH);

/** Pasted text, or a list in which every entry must hold an address. */
const emails = z.union([pasted, z.array(z.string().max(1000)).max(10 * MAX_ADDRESSES)]).transform((input, context) => {
  const isList = Array.isArray(input);
  const { addresses, unreadable, skipped } = readAddresses(isList ? input.join('\n') : input);
  const problem = problemWith(addresses, isList ? [...unreadable, ...skipped] : unreadable);
  if (problem) context.addIssue({ code: 'custom', input, ...failsWith(problem.code, problem.params) });
  return addresses;
});

/** An invitation makes its link active at once, so the supplier gives the percentage when inviting or accepting. */
export const firstPrices = z.object({ priceAdjustmentPercent: adjustmentPercent });
export type FirstPrices = z.output<typeof firstPrices>;

export const invitationInput = firstPrices.extend({ emails, as: z.enum(SIDES) });
export type InvitationInput = z.output<typeof invitationInput>;
