import { sql } from 'kysely';
import type { Db, Tables } from './types';

type TableWithId = { [Name in keyof Tables]: Tables[Name] extends { id: string } ? Name : never }[keyof Tables];

/**
 * Holds the parent row of a rule over several rows until the transaction ends; read the children afterwards.
 * Take locks in this order: company, link, tender, offers by id, thread, order.
 */
export async function lockRow(
  db: Db,
  table: TableWithId,
  id: string,
  mode: 'exclusive' | 'shared' = 'exclusive',
): Promise<void> {
  const query = db.selectFrom(sql.table(table).as('locked')).select(sql.lit(1).as('one')).where(sql.ref('id'), '=', id);
  await (mode === 'shared' ? query.forShare() : query.forNoKeyUpdate()).execute();
}
