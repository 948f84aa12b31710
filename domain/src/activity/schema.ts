import { z } from 'zod';
import { SIDES } from '../accounts/roles';
import { id, translated } from '../fields';
import { MAX_PAGE_SIZE } from '../limits';
import { ACTIVITY_KINDS, ACTIVITY_SUBJECTS, type ActivityKind } from './kinds';

/** What an inbox item or its mail says, beside the kind. A link item's subject id is the partner company's id. */
export const activityDetails = z.object({
  partnerName: z.string(),
  productNames: translated.optional(),
  orderNumber: z.string().optional(),
  packages: z.number().optional(),
  pricePerPackage: z.number().optional(),
  currency: z.string().optional(),
  deliveryDate: z.string().optional(),
  deadline: z.string().optional(),
  text: z.string().optional(),
});
export type ActivityDetails = z.infer<typeof activityDetails>;

export const activityItem = z.object({
  id: z.string(),
  kind: z.enum(Object.keys(ACTIVITY_KINDS) as ActivityKind[]),
  /** The side on which the reader's company stands in this matter. */
  side: z.enum(SIDES),
  subjectId: z.string(),
  details: activityDetails,
  read: z.boolean(),
  createdAt: z.string(),
});
export type ActivityItem = z.infer<typeof activityItem>;

/** One entry for each item that the member has not read, among the latest few hundred. */
export const unreadActivity = z.object({
  items: z.array(z.object({ side: z.enum(SIDES), subject: z.enum(ACTIVITY_SUBJECTS), subjectId: z.string() })),
});
export type UnreadActivity = z.infer<typeof unreadActivity>;

/** Without `subjectIds`, everything. */
export const readMark = z.object({ subjectIds: z.array(id).min(1).max(MAX_PAGE_SIZE).optional() });
export type ReadMark = z.infer<typeof readMark>;
