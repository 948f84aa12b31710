import { sql } from 'kysely';
import { prepare } from '../platform/database/prepared';

export const selectSession = prepare((db, { id }: { id: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('people', 'people.email', 'sessions.email')
    .leftJoin('members', (join) =>
      join.onRef('members.email', '=', 'sessions.email').on('members.active', '=', sql.lit(1)),
    )
    .leftJoin('companies', 'companies.id', 'members.company_id')
    .select(['sessions.email', 'last_used_at', 'language', 'members.id as uid', 'company_id', 'role', 'display_name'])
    .select(['currency', 'time_zone'])
    .where('sessions.id', '=', id),
);
