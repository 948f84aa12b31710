import type { Kysely } from 'kysely';
import type { ServerOptions } from 'socket.io';
import type { AccountTables } from './tables/accounts';
import type { ActivityTables } from './tables/activity';
import type { CatalogTables } from './tables/catalog';
import type { CertificateTables } from './tables/certificates';
import type { NegotiationTables } from './tables/negotiations';
import type { OfferTables } from './tables/offers';
import type { OrderTables } from './tables/orders';
import type { PartnerTables } from './tables/partners';
import type { PlatformTables } from './tables/platform';
import type { SupplierCardTables } from './tables/supplier-cards';
import type { TenderTables } from './tables/tenders';

// On both engines a moment is epoch milliseconds, money is hundredths, weight is grams, a flag is 0 or 1, JSON is text.
export type Tables = PlatformTables &
  AccountTables &
  ActivityTables &
  PartnerTables &
  CatalogTables &
  CertificateTables &
  OfferTables &
  OrderTables &
  NegotiationTables &
  TenderTables &
  SupplierCardTables;

export type Db = Kysely<Tables>;

/** The column types that the engines spell differently. Every integer is a `bigint`. */
export interface ColumnTypes {
  text: string;
  blob: string;
}

/** Gives the statements of one step. A released migration never changes. */
export type Migration = (types: ColumnTypes, engine: Database['engine']) => string[];

export interface PeerChannel {
  adapter: ServerOptions['adapter'];
  /** Waits for the events that are on their way out, and no longer retries them. */
  finish(): Promise<void>;
}

export interface Database {
  engine: 'sqlite' | 'postgres';
  db: Db;
  columnTypes: ColumnTypes;
  /** Settles once the work is on disk, or undone. */
  transaction<Result>(work: (transaction: Db) => Promise<Result>): Promise<Result>;
  /** Makes other processes wait until this transaction ends. */
  lockSchema(transaction: Db): Promise<void>;
  classify(error: unknown): 'duplicate' | 'deadlock' | 'unavailable' | undefined;
  /** Joins the sockets of several processes. `onGap` is called when their events may have been missed. */
  joinProcesses?(onGap: () => void): PeerChannel;
}
