import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { isAmong } from '../platform/database/lists';
import { prepare } from '../platform/database/prepared';
import type { Db } from '../platform/database/types';

const selectSessions = prepare((db, { ids }: { ids: readonly string[] }) =>
  db
    .selectFrom('sessions')
    .innerJoin('people', 'people.email', 'sessions.email')
    .leftJoin('members', (join) =>
      join.onRef('members.email', '=', 'sessions.email').on('members.active', '=', sql.lit(1)),
    )
    .leftJoin('companies', 'companies.id', 'members.company_id')
    .select(['sessions.id', 'sessions.email', 'last_used_at', 'language'])
    .select(['members.id as uid', 'company_id', 'role', 'display_name', 'currency', 'time_zone'])
    .where(isAmong(db, 'sessions.id', ids)),
);

/** Requests that arrive together share one query. Nothing is remembered, so a sign-out holds at once. */
export const sessionLoader = (db: Db) =>
  new DataLoader(
    async (ids: readonly string[]) => {
      const byId = new Map((await selectSessions(db, { ids })).map((row) => [row.id, row]));
      return ids.map((id) => byId.get(id));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
