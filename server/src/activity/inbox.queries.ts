import { ACTIVITY_KINDS } from '@fruit/domain/activity/kinds';
import type { ActivityItem, ReadMark, UnreadActivity } from '@fruit/domain/activity/schema';
import { toTimestamp } from '@fruit/domain/dates';
import { id } from '@fruit/domain/fields';
import type { Page, PageQuery } from '@fruit/domain/paging';
import { z } from 'zod';
import type { Actor } from '../platform/callers';
import type { Db } from '../platform/database/types';
import { fromJsonText } from '../platform/json-text';
import { decodeCursor, toPage } from '../platform/paging';

/** Every phone of the company asks again after each event, so the count must not grow with the history. */
const ITEMS_COUNTED = 500;

/** The company's items on the sides where the member acts, newest first. */
const inboxOf = (db: Db, { uid, companyId, role }: Actor) =>
  db
    .selectFrom('activities')
    .leftJoin('activity_reads as read', (join) =>
      join.onRef('read.activity_id', '=', 'activities.id').on('read.member_id', '=', uid),
    )
    .where('company_id', '=', companyId)
    .where('side', 'in', role === 'admin' ? ['buyer', 'supplier'] : [role])
    .orderBy('activities.id', 'desc');

/** Ids sort by time, and what happened before a member joined is not news to them. */
const isUnread = (row: { id: string; member_id: string | null }, { uid }: Actor) =>
  row.member_id === null && row.id > uid;

export async function listInbox(db: Db, actor: Actor, { cursor, limit }: PageQuery): Promise<Page<ActivityItem>> {
  const [before] = decodeCursor(cursor, z.tuple([id])) ?? [];
  const inbox = inboxOf(db, actor)
    .selectAll()
    .limit(limit + 1);
  const rows = await (before ? inbox.where('activities.id', '<', before) : inbox).execute();
  return toPage(
    rows,
    limit,
    (row) => [row.id],
    (row) => ({
      id: row.id,
      kind: row.kind,
      side: row.side,
      subjectId: row.subject_id,
      details: fromJsonText(row.details),
      read: !isUnread(row, actor),
      createdAt: toTimestamp(row.created_at),
    }),
  );
}

export async function listUnread(db: Db, actor: Actor): Promise<UnreadActivity> {
  const latest = await inboxOf(db, actor)
    .select(['id', 'side', 'kind', 'subject_id', 'member_id'])
    .limit(ITEMS_COUNTED)
    .execute();
  const items = latest
    .filter((row) => isUnread(row, actor))
    .map(({ side, kind, subject_id: subjectId }) => ({ side, subject: ACTIVITY_KINDS[kind].subject, subjectId }));
  return { items };
}

export async function markRead(db: Db, actor: Actor, { subjectIds }: ReadMark): Promise<void> {
  const unread = inboxOf(db, actor)
    .select((row) => ['id', row.val(actor.uid).as('reader')])
    .where('read.member_id', 'is', null)
    // A new message deletes its thread's last item, perhaps at this very moment.
    .forKeyShare('activities');
  await db
    .insertInto('activity_reads')
    .columns(['activity_id', 'member_id'])
    .expression(subjectIds ? unread.where('subject_id', 'in', subjectIds) : unread)
    .onConflict((marked) => marked.doNothing())
    .execute();
}

export const forgetItemsBefore = (db: Db, moment: number) =>
  db.deleteFrom('activities').where('created_at', '<', moment).execute();
