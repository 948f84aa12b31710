import { searchWords } from '@fruit/domain/text';
import { sql, type Expression, type SqlBool } from 'kysely';

const MAX_WORDS = 12;

/** True where a column of folded keys holds every word of the query. `%` and `_` are searched for as text. */
export function containsWords(foldedColumn: string, query: string): Expression<SqlBool> {
  const tests = searchWords(query)
    .slice(0, MAX_WORDS)
    .map((word) => sql`${sql.ref(foldedColumn)} like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`);
  return sql<SqlBool>`(${sql.join([sql`1 = 1`, ...tests], sql` and `)})`;
}
