import { mayActAs } from '@fruit/domain/accounts/roles';
import { sql } from 'kysely';
import { groupBy } from '../platform/batches';
import { isAmong } from '../platform/database/lists';
import type { Db } from '../platform/database/types';
import type { Services } from '../platform/services';
import { transact, type Tx } from '../platform/transaction';
import { activityMail } from './mail-text';

const ITEMS_PER_RUN = 100;

const findReaders = (db: Db, companyIds: string[]) =>
  db
    .selectFrom('members')
    .innerJoin('people', 'people.email', 'members.email')
    .innerJoin('companies', 'companies.id', 'members.company_id')
    .select(['members.email', 'company_id', 'role', 'language', 'time_zone as timeZone'])
    .where(isAmong(db, 'company_id', companyIds))
    .where('active', '=', 1)
    .where('mail_notifications', '=', 1)
    .execute();

async function queueMails(tx: Tx, ids: string[]): Promise<void> {
  // Clearing the flag claims an item from the other processes.
  const items = await tx.db
    .updateTable('activities')
    .set({ mail_pending: 0 })
    .where(isAmong(tx.db, 'id', ids))
    .where('mail_pending', '=', 1)
    .returningAll()
    .execute();
  if (items.length === 0) return;
  const readers = groupBy(
    await findReaders(
      tx.db,
      items.map((item) => item.company_id),
    ),
    (reader) => reader.company_id,
  );
  const mails = items.flatMap((item) =>
    (readers.get(item.company_id) ?? [])
      // Only an admin can answer a link request.
      .filter(({ role }) => mayActAs(role, item.kind === 'linkRequested' ? 'admin' : item.side))
      .map((reader) => activityMail(item, reader, tx.services.publicUrl())),
  );
  await tx.services.mailer.queue(tx, mails);
}

/** Turns the items that wait for their mail into one mail for each member who can act on them and wants it. */
export async function mailPendingItems(services: Services): Promise<void> {
  const waiting = await services.db
    .selectFrom('activities')
    .select('id')
    .where('mail_pending', '=', sql.lit(1))
    .orderBy('id')
    .limit(ITEMS_PER_RUN)
    .execute();
  if (waiting.length > 0)
    await transact(services, (tx) =>
      queueMails(
        tx,
        waiting.map(({ id }) => id),
      ),
    );
}
