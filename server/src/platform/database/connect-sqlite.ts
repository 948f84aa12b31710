import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, SqliteQueryCompiler, type SelectQueryNode, type SqliteStatement } from 'kysely';
import type { Database, Tables } from './types';

const MAX_CACHED_STATEMENTS = 500;
const BUSY_TIMEOUT_MS = 5000;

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

/** Without a folder the database lives in memory. */
export function connectSqlite(dataDir: string | undefined): Database {
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const sqlite = new Sqlite(dataDir ? sqliteFileIn(dataDir) : ':memory:', { timeout: BUSY_TIMEOUT_MS });
  sqlite.exec('pragma journal_mode = wal; pragma synchronous = full; pragma foreign_keys = on');

  const statements = new Map<string, SqliteStatement>();
  const prepare = (sql: string): SqliteStatement => {
    if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
    // A deferred transaction that later writes fails at once if another process wrote meanwhile.
    const statement = statements.get(sql) ?? sqlite.prepare(sql === 'begin' ? 'begin immediate' : sql);
    statements.set(sql, statement);
    return statement;
  };

  return {
    engine: 'sqlite',
    db: new Kysely<Tables>({ dialect: new LocklessDialect({ database: { prepare, close: () => sqlite.close() } }) }),
    columnTypes: { text: 'text', blob: 'blob' },
    lockSchema: () => Promise.resolve(),
    classify(error) {
      if (!(error instanceof Sqlite.SqliteError)) return undefined;
      if (/^SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)$/.test(error.code)) return 'duplicate';
      return /^SQLITE_(BUSY|FULL|IOERR)/.test(error.code) ? 'unavailable' : undefined;
    },
  };
}
