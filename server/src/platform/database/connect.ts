import type { FastifyBaseLogger } from 'fastify';
import { StartupError, type Config } from '../config';
import { connectSqlite } from './connect-sqlite';
import { migrate } from './migrate';
import type { Database } from './types';

/** Connects and brings the schema up to date. */
export async function openDatabase(
  { databaseUrl, dataDir }: Pick<Config, 'databaseUrl' | 'dataDir'>,
  log: Pick<FastifyBaseLogger, 'warn'>,
): Promise<Database> {
  let database: Database | undefined;
  try {
    database = databaseUrl
      ? (await import('./connect-postgres')).connectPostgres(databaseUrl, log)
      : connectSqlite(dataDir);
    await migrate(database);
    return database;
  } catch (error) {
    await database?.db.destroy();
    if (error instanceof StartupError || !(error instanceof Error)) throw error;
    const place = databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${dataDir})`;
    throw new StartupError(`The database ${place} cannot be opened: ${error.message || error.name}.`, { cause: error });
  }
}
