import { SqliteAdapter } from 'kysely';
import type { Db } from './types';

export const isSqlite = (db: Db): boolean => db.getExecutor().adapter instanceof SqliteAdapter;

export const hasLateralJoins = (db: Db): boolean => !isSqlite(db);
