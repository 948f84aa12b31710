import { sql, type SqlBool } from 'kysely';
import { isSqlite } from './engine';
import type { Db } from './types';

/** `column in (…)` with the list as one parameter, so that one prepared statement serves lists of any length. */
export const isAmong = (db: Db, column: string, texts: readonly string[]) =>
  isSqlite(db)
    ? sql<SqlBool>`${sql.ref(column)} in (select value from json_each(${texts}))`
    : // The subquery hides the list's length, for which PostgreSQL would plan anew on every call.
      sql<SqlBool>`${sql.ref(column)} = any((select ${texts}::text[])::text[])`;
