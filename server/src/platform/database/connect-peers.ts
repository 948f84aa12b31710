import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { PeerChannel } from './types';

// The adapter loses payloads just under NOTIFY's 8,000 bytes.
const NOTIFY_PAYLOAD_BYTES = 7000;
const CHANNEL = 'socket.io#/';
const RETRY_MS = 500;
const MAX_TRIES = 120;

interface Peers {
  pool: pg.Pool;
  isConnectionLost(error: unknown): boolean;
  onConnectionError(error: Error): void;
  /** Events from other processes may have been missed. */
  onGap(): void;
}

/**
 * Socket.IO's PostgreSQL adapter, made to survive an outage. Left alone it drops an event that it cannot send, never
 * gives a dead listening connection back to the pool, and does not say when it was not listening.
 */
export function connectPeers({ pool, isConnectionLost, onConnectionError, onGap }: Peers): PeerChannel {
  const underWay = new Set<Promise<unknown>>();
  let isClosing = false;

  async function queryUntilAnswered(text: string, values?: unknown[], tries = 1): Promise<pg.QueryResult> {
    try {
      return await pool.query(text, values);
    } catch (error) {
      if (isClosing || tries >= MAX_TRIES || !isConnectionLost(error)) throw error;
      await pause(RETRY_MS);
      return queryUntilAnswered(text, values, tries + 1);
    }
  }

  function query(text: string, values?: unknown[]): Promise<pg.QueryResult> {
    const answer = queryUntilAnswered(text, values).finally(() => underWay.delete(answer));
    underWay.add(answer);
    return answer;
  }

  async function finish(): Promise<void> {
    isClosing = true;
    do {
      await Promise.allSettled(underWay);
      // A long event takes a second query, once the first is answered.
      await nextTurn();
    } while (underWay.size > 0);
  }

  async function connectListener() {
    const listener = new pg.Client(pool.options).on('error', onConnectionError);
    try {
      await listener.connect();
      await listener.query(`listen "${CHANNEL}"`);
    } catch (error) {
      void listener.end();
      if (!isClosing) throw error;
    }
    if (isClosing) {
      // The adapter would answer a failure by connecting again, so after shutdown it gets no answer.
      await listener.end();
      return new Promise(() => undefined);
    }
    onGap();
    // The adapter's own LISTEN is answered at once: closed while it waits for one, it leaves the connection open.
    return Object.assign(listener, { query: () => Promise.resolve(), release: () => void listener.end() });
  }

  const poolForAdapter = { query, connect: connectListener } as unknown as pg.Pool;
  const adapter = createAdapter(poolForAdapter, { payloadThreshold: NOTIFY_PAYLOAD_BYTES, errorHandler: onGap });
  return { adapter, finish };
}
