import { toTimestamp } from '@fruit/domain/dates';
import { wholeNumber } from '@fruit/domain/fields';
import { fromGrams, fromHundredths } from '@fruit/domain/money';
import type { MessageQuery } from '@fruit/domain/negotiations/input';
import type { Message } from '@fruit/domain/negotiations/schema';
import type { Page } from '@fruit/domain/paging';
import { z } from 'zod';
import type { MessageRow } from '../platform/database/tables/negotiations';
import type { Db } from '../platform/database/types';
import { decodeCursor, toPage } from '../platform/paging';

export const presentMessage = (row: MessageRow): Message => ({
  id: row.id,
  threadId: row.thread_id,
  position: row.position,
  clientId: row.client_id,
  senderUid: row.sender_uid,
  senderName: row.sender_name,
  senderSide: row.sender_side,
  sentAt: toTimestamp(row.sent_at),
  kind: row.kind,
  text: row.text,
  proposalPrice: row.price === null ? null : fromHundredths(row.price),
  proposalPackages: row.packages,
  proposalStatus: row.proposal_status,
  deliveryDate: row.delivery_date,
  netWeightKg: row.net_weight_grams === null ? null : fromGrams(row.net_weight_grams),
  currency: row.currency,
  orderId: row.order_id,
});

const messageCursor = z.tuple([wholeNumber(1, Number.MAX_SAFE_INTEGER)]);

export async function listMessages(
  db: Db,
  threadId: string,
  { cursor, limit, first }: MessageQuery,
): Promise<Page<Message>> {
  const after = decodeCursor(cursor, messageCursor);
  let query = db.selectFrom('messages').selectAll().where('thread_id', '=', threadId);
  if (after) query = query.where('position', first === 'oldest' ? '>' : '<', after[0]);
  const rows = await query
    .orderBy('position', first === 'oldest' ? 'asc' : 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.position], presentMessage);
}

export const findMessage = (db: Db, id: string): Promise<MessageRow | undefined> =>
  db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();

export const findSentMessage = (
  db: Db,
  threadId: string,
  senderUid: string,
  clientId: string,
): Promise<MessageRow | undefined> =>
  db
    .selectFrom('messages')
    .selectAll()
    .where('thread_id', '=', threadId)
    .where('sender_uid', '=', senderUid)
    .where('client_id', '=', clientId)
    .executeTakeFirst();

export async function findMessages(db: Db, ids: string[]): Promise<Map<string, Message>> {
  const rows = ids.length === 0 ? [] : await db.selectFrom('messages').selectAll().where('id', 'in', ids).execute();
  return new Map(rows.map((row) => [row.id, presentMessage(row)]));
}

/** Rows of `messages`, with their `threads` to filter by. */
export const openProposals = (db: Db) =>
  db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.thread_id')
    .select(['messages.id', 'threads.buyer_company_id', 'threads.supplier_company_id'])
    .where('messages.proposal_status', '=', 'open');
