import { sql, type SqlBool } from 'kysely';
import type { Db } from '../platform/database/types';
import type { Services } from '../platform/services';
import { transact } from '../platform/transaction';
import { readAs } from './access';
import { announce } from './news';

const TENDERS_PER_RUN = 100;

const overdueTenders = (db: Db, now: number) =>
  db
    .selectFrom('tenders')
    .select('id')
    .where(sql<SqlBool>`status = 'open'`)
    .where('deadline', '<=', now);

/** Reads and bids already treat these tenders as closed. This tells the screens that show them. */
export async function announceDeadlines(services: Services): Promise<void> {
  if (!(await overdueTenders(services.db, services.clock.now()).limit(1).executeTakeFirst())) return;
  await transact(services, async (tx) => {
    const closed = await tx.db
      .updateTable('tenders')
      .set({ status: 'closed' })
      .where('id', 'in', overdueTenders(tx.db, tx.now).limit(TENDERS_PER_RUN).forNoKeyUpdate().skipLocked())
      .returning(['id', 'buyer_company_id as companyId'])
      .execute();
    for (const { id, companyId } of closed) {
      const tender = await readAs(tx, 'buyer', { companyId }, id);
      announce(tx, tender, tender.invitedSupplierIds);
    }
  });
}
