import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Database, Db } from './database/types';
import type { Api } from './http/api';
import type { Jobs } from './jobs';
import type { Mailer } from './mail/mailer';
import type { Realtime } from './realtime/realtime';
import type { Signals } from './signals';

export interface Services {
  config: Config;
  clock: Clock;
  log: FastifyBaseLogger;
  database: Database;
  /** For reads. Writes go through `transact`, and inside it only `tx.db` may be used. */
  db: Db;
  jobs: Jobs;
  mailer: Mailer;
  realtime: Realtime;
  signals: Signals;
  /** The base of links in mail, with no final slash. */
  publicUrl(): string;
}

/** Adds a feature's routes, socket events, listeners and jobs. */
export type Feature = (api: Api, services: Services) => void | Promise<void>;
