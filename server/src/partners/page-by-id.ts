import * as field from '@fruit/domain/fields';
import type { Page, PageQuery } from '@fruit/domain/paging';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { decodeCursor, toPage } from '../platform/paging';

const idCursor = z.tuple([field.id]);

/** One page of a query, in the order of `idColumn`, which `present` gives as each item's `id`. */
export async function pageById<Tables, Name extends keyof Tables, Row, Item extends { id: string }>(
  query: SelectQueryBuilder<Tables, Name, Row>,
  idColumn: string,
  { cursor, limit }: PageQuery,
  present: (row: Row) => Item,
): Promise<Page<Item>> {
  const [after] = decodeCursor(cursor, idCursor) ?? [''];
  const id = sql.ref<string>(idColumn);
  const rows = await query
    .where(sql<boolean>`${id} > ${after}`)
    .orderBy(id)
    .limit(limit + 1)
    .execute();
  return toPage(
    (rows as Row[]).map(present),
    limit,
    (item) => [item.id],
    (item) => item,
  );
}
