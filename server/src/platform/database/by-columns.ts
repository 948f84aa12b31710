import { sql, type AliasableExpression, type Compilable } from 'kysely';
import { fromJsonText, type JsonText } from '../json-text';
import { isSqlite } from './engine';
import { prepare } from './prepared';
import type { Db } from './types';

export type Select<Row> = Compilable<Row> & AliasableExpression<unknown>;

interface Columns<Name> {
  /** Text that is never null and has no line break. It is spared the escaping that the values get. */
  line: Name;
  values: readonly Name[];
}

/**
 * `prepare`, for a list on a hot path. PostgreSQL's driver spends more on each cell than on its bytes, so the whole
 * list travels as two cells, column by column. The rows keep their order.
 */
export function prepareByColumns<Params extends object, Row, Name extends keyof Row & string>(
  build: (db: Db, params: Params) => Select<Row>,
  { line, values }: Columns<Name>,
): (db: Db, params: Params) => Promise<Pick<Row, Name>[]> {
  const selectRows = prepare<Params, Row>(build);
  const arrays = sql.join(values.map((name) => sql`json_agg(${sql.ref(name)})`));
  const selectColumns = prepare((db, params: Params) =>
    db
      .selectFrom(build(db, params).as('list'))
      .select([
        sql<string | null>`string_agg(${sql.ref(line)}, chr(10))`.as('lines'),
        sql<JsonText<unknown[][]>>`json_build_array(${arrays})::text`.as('arrays'),
      ]),
  );
  const blank = Object.fromEntries<unknown>([line, ...values].map((name) => [name, null]));

  return async (db, params) => {
    if (isSqlite(db)) return selectRows(db, params);
    const [list] = await selectColumns(db, params);
    if (!list || list.lines === null) return [];
    const columns = fromJsonText(list.arrays);
    return list.lines.split('\n').map((text, index) => {
      const row = { ...blank };
      row[line] = text;
      values.forEach((name, column) => (row[name] = columns[column]?.[index]));
      return row as Pick<Row, Name>;
    });
  };
}
