import { sql, type Kysely } from 'kysely';
import type { Database, Db } from '../database/types';

type Row = Record<string, unknown>;
type AnyTables = Kysely<Record<string, Row>>;

const ROWS_AT_ONCE = 200;
const FILES_AT_ONCE = 4;

interface TableToCopy {
  name: string;
  batchSize: number;
}

/** One side of a copy, inside its transaction. */
type CopyEnd = Pick<Database, 'engine' | 'db'>;

/** Every copy has SQLite at one end. It lists tables as they were created, so parents come before their children. */
async function listTables(sqlite: Db): Promise<TableToCopy[]> {
  const { rows } = await sql<{ name: string; holds_files: number }>`
    select name, exists (select 1 from pragma_table_info(entry.name) where type = 'BLOB') as holds_files
    from sqlite_schema as entry
    where type = 'table' and name not glob 'sqlite_*'
    order by rowid`.execute(sqlite);
  return rows.map(({ name, holds_files }) => ({ name, batchSize: holds_files ? FILES_AT_ONCE : ROWS_AT_ONCE }));
}

async function* readSqlite(db: AnyTables, { name, batchSize }: TableToCopy): AsyncGenerator<Row[]> {
  let batch: Row[] = [];
  for await (const row of db.selectFrom(name).selectAll().stream()) {
    if (batch.push(row) < batchSize) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function* readPostgres(db: AnyTables, { name, batchSize }: TableToCopy): AsyncGenerator<Row[]> {
  await sql`declare copied no scroll cursor for select * from ${sql.table(name)}`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(batchSize)} from copied`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copied`.execute(db);
}

/** Makes the target's tables hold exactly the source's rows, and gives their number. Both have the same schema. */
export async function copyRows(source: CopyEnd, target: CopyEnd): Promise<number> {
  const tables = await listTables(source.engine === 'sqlite' ? source.db : target.db);
  const [from, to] = [source.db as unknown as AnyTables, target.db as unknown as AnyTables];
  const read = source.engine === 'sqlite' ? readSqlite : readPostgres;

  for (const { name } of tables.toReversed()) await to.deleteFrom(name).execute();
  let copied = 0;
  for (const table of tables) {
    for await (const rows of read(from, table)) {
      await to.insertInto(table.name).values(rows).execute();
      copied += rows.length;
    }
    // Until it has counted them, the planner takes the new tables for empty.
    if (target.engine === 'postgres') await sql`analyze ${sql.table(table.name)}`.execute(to);
  }
  return copied;
}
