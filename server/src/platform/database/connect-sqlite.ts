import { appendFileSync, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { remembering } from '@fruit/domain/remembering';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, SqliteQueryCompiler, type SelectQueryNode, type SqliteStatement } from 'kysely';
import { groupCommits } from './group-commit';
import type { Database, Tables } from './types';

const MAX_CACHED_STATEMENTS = 500;
const BUSY_TIMEOUT_MS = 5000;
// A quarter of the driver's default. The system caches the file too, so reads are no slower.
const PAGE_CACHE_KB = 4000;

export const sqliteFileIn = (dataDir: string): string => path.join(dataDir, 'fruit-wholesale.sqlite');

/** SQLite has no row locks and needs none, since its transactions run one at a time. */
class LocklessCompiler extends SqliteQueryCompiler {
  protected override visitSelectQuery(node: SelectQueryNode): void {
    super.visitSelectQuery({ ...node, endModifiers: undefined });
  }
}

class LocklessDialect extends SqliteDialect {
  override createQueryCompiler = () => new LocklessCompiler();
}

const withListsAsJson = (parameters: readonly unknown[]) =>
  parameters.map((value) => (Array.isArray(value) ? JSON.stringify(value) : value));

/** The driver gives a row as an array in half the time that it takes to make an object of it. */
function withFastRows(statement: Sqlite.Statement<[unknown[]], unknown[]>): SqliteStatement {
  const { reader } = statement;
  const names = reader
    ? statement
        .raw()
        .columns()
        .map(({ name }) => name)
    : [];
  const blank = Object.fromEntries<unknown>(names.map((name) => [name, null]));
  function toRow(values: unknown[]) {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  }
  return {
    reader,
    run: (parameters) => statement.run(withListsAsJson(parameters)),
    all: (parameters) => statement.all(withListsAsJson(parameters)).map(toRow),
    *iterate(parameters) {
      for (const values of statement.iterate(withListsAsJson(parameters))) yield toRow(values);
    },
  };
}

/** SQLite would let everyone read a new file. Its journal files take this one's mode. */
function privateFileIn(dataDir: string): string {
  const file = sqliteFileIn(dataDir);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  if (!existsSync(file)) appendFileSync(file, '', { mode: 0o600 });
  return file;
}

/** Without a folder the database lives in memory. */
export function connectSqlite(dataDir: string | undefined): Database {
  const sqlite = new Sqlite(dataDir ? privateFileIn(dataDir) : ':memory:', { timeout: BUSY_TIMEOUT_MS });
  sqlite.exec('pragma journal_mode = wal; pragma synchronous = full; pragma foreign_keys = on');
  sqlite.pragma(`cache_size = -${PAGE_CACHE_KB}`);

  const statementFor = remembering((sql: string) => withFastRows(sqlite.prepare(sql)), MAX_CACHED_STATEMENTS);
  function prepare(sql: string): SqliteStatement {
    // On a full disk SQLite rolls back by itself, and refusing a second rollback would hide that cause.
    if (sql === 'rollback' && !sqlite.inTransaction) return statementFor('select 1');
    // A deferred transaction that later writes fails at once if another process wrote meanwhile.
    return statementFor(sql === 'begin' ? 'begin immediate' : sql);
  }

  const db = new Kysely<Tables>({
    dialect: new LocklessDialect({ database: { prepare, close: () => sqlite.close() } }),
  });

  return {
    engine: 'sqlite',
    db,
    transaction: groupCommits(db),
    columnTypes: { text: 'text', blob: 'blob' },
    lockSchema: () => Promise.resolve(),
    classify(error) {
      if (!(error instanceof Sqlite.SqliteError)) return undefined;
      if (/^SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)$/.test(error.code)) return 'duplicate';
      return /^SQLITE_(BUSY|FULL|IOERR)/.test(error.code) ? 'unavailable' : undefined;
    },
  };
}
