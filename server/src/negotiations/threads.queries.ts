import { otherSide, SIDES, type Parties } from '@fruit/domain/accounts/roles';
import { id as idField, wholeNumber } from '@fruit/domain/fields';
import type { ThreadQuery } from '@fruit/domain/negotiations/input';
import type { Message, Thread } from '@fruit/domain/negotiations/schema';
import type { Page } from '@fruit/domain/paging';
import { z } from 'zod';
import type { ThreadRow } from '../platform/database/tables/negotiations';
import type { Db } from '../platform/database/types';
import { fromJsonText } from '../platform/json-text';
import { decodeCursor, toPage } from '../platform/paging';
import { found } from '../platform/refusals';
import { findMessages } from './messages.queries';

export const partiesOf = (row: Pick<ThreadRow, 'buyer_company_id' | 'supplier_company_id'>): Parties => ({
  buyerCompanyId: row.buyer_company_id,
  supplierCompanyId: row.supplier_company_id,
});

const threadsOf = (db: Db, companyId: string) =>
  db
    .selectFrom('threads')
    .selectAll('threads')
    .where((row) => row.or(SIDES.map((side) => row(`threads.${side}_company_id`, '=', companyId))));

/** Another company's thread is not found. */
export const getThreadRow = async (db: Db, companyId: string, id: string): Promise<ThreadRow> =>
  found(await threadsOf(db, companyId).where('id', '=', id).executeTakeFirst());

export const findThreadOfOffer = (
  db: Db,
  offerId: string,
  buyerCompanyId: string,
): Promise<{ id: string } | undefined> =>
  db
    .selectFrom('threads')
    .select('id')
    .where('offer_id', '=', offerId)
    .where('buyer_company_id', '=', buyerCompanyId)
    .executeTakeFirst();

export const findOrderOfOffer = (db: Db, companyId: string, orderId: string, offerId: string) =>
  db
    .selectFrom('orders')
    .select(['buyer_company_id', 'supplier_company_id', 'snapshot'])
    .where('id', '=', orderId)
    .where('offer_id', '=', offerId)
    .where((row) => row.or(SIDES.map((side) => row(`${side}_company_id`, '=', companyId))))
    .executeTakeFirst();

const describedThreadsOf = (db: Db, companyId: string) =>
  threadsOf(db, companyId)
    .innerJoin('companies as buyer', 'buyer.id', 'threads.buyer_company_id')
    .innerJoin('companies as supplier', 'supplier.id', 'threads.supplier_company_id')
    .leftJoin('partner_links as link', (join) =>
      join
        .onRef('link.buyer_company_id', '=', 'threads.buyer_company_id')
        .onRef('link.supplier_company_id', '=', 'threads.supplier_company_id'),
    )
    .leftJoin('messages as latest', (join) =>
      join.onRef('latest.thread_id', '=', 'threads.id').onRef('latest.position', '=', 'threads.message_count'),
    )
    .leftJoin('messages as proposal', (join) =>
      join.onRef('proposal.thread_id', '=', 'threads.id').on((row) => row('proposal.proposal_status', '=', 'open')),
    )
    .select([
      'buyer.name as buyer_name',
      'supplier.name as supplier_name',
      'link.status as link_status',
      'latest.id as last_message_id',
      'proposal.sender_side as proposing_side',
    ]);

type DescribedRow = Awaited<ReturnType<ReturnType<typeof describedThreadsOf>['execute']>>[number];

async function presenterFor(db: Db, rows: DescribedRow[]): Promise<(row: DescribedRow) => Thread> {
  const messages: Map<string | null, Message> = await findMessages(
    db,
    rows.flatMap((row) => row.last_message_id ?? []),
  );
  return (row) => {
    const lastMessage = messages.get(row.last_message_id) ?? null;
    return {
      id: row.id,
      offerId: row.offer_id,
      ...partiesOf(row),
      buyerName: row.buyer_name,
      supplierName: row.supplier_name,
      goods: fromJsonText(row.goods),
      readOnly: row.link_status !== 'active',
      awaiting: row.proposing_side && otherSide(row.proposing_side),
      lastMessageAt: lastMessage?.sentAt ?? null,
      lastMessage,
    };
  };
}

export async function getThread(db: Db, companyId: string, id: string): Promise<Thread> {
  const row = found(await describedThreadsOf(db, companyId).where('threads.id', '=', id).executeTakeFirst());
  return (await presenterFor(db, [row]))(row);
}

const threadCursor = z.tuple([wholeNumber(0, Number.MAX_SAFE_INTEGER), idField]);

/** The latest activity first. */
export async function listThreads(
  db: Db,
  companyId: string,
  { cursor, limit, side, only }: ThreadQuery,
): Promise<Page<Thread>> {
  const after = decodeCursor(cursor, threadCursor);
  let query = describedThreadsOf(db, companyId);
  if (side) query = query.where(`threads.${side}_company_id`, '=', companyId);
  if (only === 'started') query = query.where('threads.message_count', '>', 0);
  if (only === 'awaiting') {
    query = query.where((row) =>
      row.or(
        SIDES.map((own) =>
          row(`threads.${own}_company_id`, '=', companyId).and('proposal.sender_side', '=', otherSide(own)),
        ),
      ),
    );
  }
  if (after)
    query = query.where((row) => row(row.refTuple('threads.active_at', 'threads.id'), '<', row.tuple(...after)));
  const rows = await query
    .orderBy('threads.active_at', 'desc')
    .orderBy('threads.id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.active_at, row.id], await presenterFor(db, rows));
}
