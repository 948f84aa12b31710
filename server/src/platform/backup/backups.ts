import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { StartupError, type Config } from '../config';
import { openDatabase } from '../database/connect';
import { connectPostgres } from '../database/connect-postgres';
import { connectSqlite, sqliteFileIn } from '../database/connect-sqlite';
import { migrate } from '../database/migrate';
import { MIGRATIONS } from '../database/migrations';
import type { Database } from '../database/types';
import { copyRows } from './copy-rows';

// A backup is a SQLite database, whichever engine it came from.

type Storage = Pick<Config, 'dataDir' | 'databaseUrl'>;

async function whileOpen<Result>(database: Database, work: (database: Database) => Promise<Result>): Promise<Result> {
  try {
    return await work(database);
  } finally {
    await database.db.destroy();
  }
}

async function inScratchFolder<Result>(parent: string, work: (folder: string) => Promise<Result>): Promise<Result> {
  await mkdir(parent, { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(path.join(parent, '.fruit-wholesale-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** A full disk or an unreachable database is the operator's to mend, and needs no stack trace. */
const explainedAs = (outcome: string) => (error: unknown) => {
  if (error instanceof StartupError || !(error instanceof Error)) throw error;
  throw new StartupError(`${outcome}: ${error.message || error.name}.`, { cause: error });
};

function connectExistingSqlite(dataDir = ''): Database {
  if (!existsSync(sqliteFileIn(dataDir))) throw new StartupError(`There is no database in DATA_DIR (${dataDir}).`);
  return connectSqlite(dataDir);
}

/** The copy keeps the source's version of the schema, so a backup made before an upgrade suits the old server too. */
async function copySnapshot(postgres: Database, copy: Database): Promise<void> {
  const applied = await postgres.db.selectFrom('migrations').select('name').execute();
  const steps = Object.entries(MIGRATIONS).filter(([step]) => applied.some(({ name }) => name === step));
  // This has nothing to apply to the source, and refuses one from a newer version.
  for (const database of [postgres, copy]) await migrate(database, Object.fromEntries(steps));
  await postgres.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((from) => copy.db.transaction().execute((to) => copyRows({ ...postgres, db: from }, { ...copy, db: to })));
}

/** Writes the database as it was at one moment. The file appears only when it is whole. */
export async function backUp({ dataDir, databaseUrl }: Storage, file: string): Promise<void> {
  if (existsSync(file)) throw new StartupError(`${file} already exists. Name a new file.`);
  await inScratchFolder(path.dirname(file), async (scratch) => {
    const draft = path.join(scratch, 'backup');
    await whileOpen(databaseUrl ? connectSqlite(scratch) : connectExistingSqlite(dataDir), async (sqlite) => {
      if (databaseUrl) await whileOpen(connectPostgres(databaseUrl, console), (from) => copySnapshot(from, sqlite));
      await sql`vacuum into ${draft}`.execute(sqlite.db);
    });
    await chmod(draft, 0o600);
    await rename(draft, file);
  }).catch(explainedAs('No backup was made'));
}

/** One transaction, so a failure leaves the target empty. */
async function fillEmptyDatabase(storage: Storage, source: Database): Promise<number> {
  await migrate(source);
  return whileOpen(await openDatabase(storage, console), (target) =>
    target.db.transaction().execute(async (db) => {
      await target.lockSchema(db);
      if (await db.selectFrom('people').select('email').limit(1).executeTakeFirst()) {
        const setting = storage.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
        throw new StartupError(
          `The database already holds accounts, and is left as it is. Point ${setting} at a new one.`,
        );
      }
      return copyRows(source, { ...target, db });
    }),
  );
}

/** Gives the number of rows. An older backup is upgraded on a copy, never in place. */
export function restore(storage: Storage, file: string): Promise<number> {
  return inScratchFolder(storage.dataDir ?? '.', async (scratch) => {
    await copyFile(file, sqliteFileIn(scratch));
    await chmod(sqliteFileIn(scratch), 0o600);
    return whileOpen(connectSqlite(scratch), async (backup) => {
      const tables = await backup.db.introspection.getTables();
      if (!tables.some(({ name }) => name === 'migrations')) throw new Error('it is not a Fruit Wholesale backup');
      return fillEmptyDatabase(storage, backup);
    });
  }).catch(explainedAs(`Nothing was restored from ${file}`));
}

/** Gives the number of rows. */
export async function moveToPostgres(storage: Storage): Promise<number> {
  if (!storage.databaseUrl) throw new StartupError('Set DATABASE_URL to the empty PostgreSQL database to move to.');
  return whileOpen(connectExistingSqlite(storage.dataDir), async (sqlite) => {
    // A server that kept running would write orders that the copy lacks. This lock is refused while one is connected.
    await sql`pragma locking_mode = exclusive`.execute(sqlite.db);
    await sqlite.db
      .transaction()
      .execute(() => Promise.resolve())
      .catch(() => Promise.reject(new StartupError('The SQLite database is in use. Stop the server, then move it.')));
    return fillEmptyDatabase(storage, sqlite);
  }).catch(explainedAs('Nothing was moved'));
}
