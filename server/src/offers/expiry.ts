import { sql, type SqlBool } from 'kysely';
import { groupBy } from '../platform/batches';
import type { Db } from '../platform/database/types';
import type { Services } from '../platform/services';
import { transact } from '../platform/transaction';
import { announceOffers } from './broadcast';

const OFFERS_PER_RUN = 5000;

const overdueOffers = (db: Db, now: number) =>
  db
    .selectFrom('offers')
    .select('id')
    .where(sql<SqlBool>`state = 'published'`)
    .where('valid_until', '<=', now);

/** Reads already treat these offers as paused. This gives them a new version and tells the open markets. */
export async function announceExpiries(services: Services): Promise<void> {
  if (!(await overdueOffers(services.db, services.clock.now()).limit(1).executeTakeFirst())) return;
  await transact(services, async (tx) => {
    const expired = await tx.db
      .updateTable('offers')
      .set({ state: 'expired', version: sql`version + 1` })
      .where('id', 'in', overdueOffers(tx.db, tx.now).limit(OFFERS_PER_RUN).forNoKeyUpdate().skipLocked())
      .returning(['id', 'supplier_company_id'])
      .execute();
    for (const [supplierId, offers] of groupBy(expired, (offer) => offer.supplier_company_id)) {
      announceOffers(
        tx,
        supplierId,
        offers.map(({ id }) => id),
      );
    }
  });
}
