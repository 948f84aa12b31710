import { z } from 'zod';
import { SIDES } from '../accounts/roles';
import { goods, offer } from '../offers/schema';
import type { Order } from '../orders/schema';

export const PROPOSAL_STATUSES = ['open', 'accepted', 'declined', 'expired'] as const;
export type ProposalStatus = (typeof PROPOSAL_STATUSES)[number];

/** A text has `text`; a proposal has the fields after it. */
export const message = z.object({
  id: z.string(),
  threadId: z.string(),
  /** Counts from 1 within the thread. */
  position: z.number(),
  clientId: z.string().nullable(),
  senderUid: z.string(),
  senderName: z.string(),
  senderSide: z.enum(SIDES),
  sentAt: z.string(),
  kind: z.enum(['text', 'proposal']),
  text: z.string().nullable(),
  proposalPrice: z.number().nullable(),
  proposalPackages: z.number().nullable(),
  proposalStatus: z.enum(PROPOSAL_STATUSES).nullable(),
  deliveryDate: z.string().nullable(),
  /** The offer's, when the proposal was made. */
  netWeightKg: z.number().nullable(),
  currency: z.string().nullable(),
  orderId: z.string().nullable(),
});
export type Message = z.infer<typeof message>;

export const threadGoods = goods
  .pick({ productId: true, variety: true, caliber: true, packaging: true, currency: true })
  .extend({ netWeightKg: z.number().nullable() });
export type ThreadGoods = z.infer<typeof threadGoods>;

export const thread = z.object({
  id: z.string(),
  offerId: z.string(),
  buyerCompanyId: z.string(),
  buyerName: z.string(),
  supplierCompanyId: z.string(),
  supplierName: z.string(),
  /** A copy, which outlasts the offer and the link. */
  goods: threadGoods,
  readOnly: z.boolean(),
  /** The side that has an open proposal to answer. */
  awaiting: z.enum(SIDES).nullable(),
  lastMessageAt: z.string().nullable(),
  lastMessage: message.nullable(),
});
export type Thread = z.infer<typeof thread>;

export const threadOffer = offer.pick({ pricePerPackage: true, availablePackages: true, status: true });

/** Both sides get the offer as the thread's buyer sees it now: null once it is deleted or the link has ended. */
export const threadDetail = thread.extend({ offer: threadOffer.nullable() });
export type ThreadDetail = z.infer<typeof threadDetail>;

export interface ProposalOutcome {
  message: Message;
  order: Order | null;
}
