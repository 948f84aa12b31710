import { z } from 'zod';
import { SIDES } from '../accounts/roles';
import * as field from '../fields';
import { pageQuery } from '../paging';

/** With the id of an order from that offer, either of its companies may open the thread. */
export const threadInput = z.object({ offerId: field.id, orderId: field.id.optional() });
export type ThreadInput = z.infer<typeof threadInput>;

export const threadQuery = pageQuery.extend({
  side: z.enum(SIDES).optional(),
  /** `started` leaves out threads with no message; `awaiting` keeps those with a proposal for the caller to answer. */
  only: z.enum(['started', 'awaiting']).optional(),
});
export type ThreadQuery = z.output<typeof threadQuery>;

export const messageQuery = pageQuery.extend({ first: z.enum(['oldest', 'newest']).default('oldest') });
export type MessageQuery = z.output<typeof messageQuery>;

export const textContent = z.object({ text: field.note.min(1) });

export const proposalContent = z.object({
  proposalPrice: field.price,
  proposalPackages: field.packages,
  deliveryDate: field.date.nullish(),
});

const envelope = { threadId: field.id, clientId: field.line(200).min(1).optional() };

export const messageInput = z.discriminatedUnion('kind', [
  textContent.extend({ ...envelope, kind: z.literal('text') }),
  proposalContent.extend({ ...envelope, kind: z.literal('proposal') }),
]);
export type MessageInput = z.infer<typeof messageInput>;

export const proposalResponse = z.object({ messageId: field.id, response: z.enum(['accept', 'decline']) });
export type ProposalResponse = z.infer<typeof proposalResponse>;

const ROOM_PREFIX = 'thread:';

export const roomOf = (threadId: string): string => ROOM_PREFIX + threadId;

/** Reads a room's name as the id of its thread. */
export const threadRoom = z
  .string()
  .startsWith(ROOM_PREFIX)
  .transform((room) => room.slice(ROOM_PREFIX.length))
  .pipe(field.id);
