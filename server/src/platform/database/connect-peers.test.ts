import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import { Server } from 'socket.io';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createStorage } from '../../../test/storage';
import { connectPeers } from './connect-peers';

function joinPeers(pool, onGap) {
  const peers = connectPeers({ pool, onGap, onConnectionError: () => undefined, isConnectionLost: () => false });
  const io = new Server({ adapter: peers.adapter });
  return async () => {
    await io.sockets.adapter.close();
    await peers.finish();
  };
}

describe.runIf(process.env.TEST_DATABASE_URL)('no connection is left open', () => {
  const OTHERS = 'select query from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()';

  async function closeOnceListening() {
    const storage = await createStorage();
    const pool = new pg.Pool({ connectionString: storage.env.DATABASE_URL, max: 1 });
    onTestFinished(() => pool.end().then(storage.remove));
    await new Promise((resolve) => {
      const close = joinPeers(pool, () => setImmediate(() => resolve(close())));
    });
    return async () => (await pool.query(OTHERS)).rows;
  }

  it('when closed as it starts to listen', async () => {
    await expect.poll(await closeOnceListening()).toEqual([]);
  });

  it('after a LISTEN that was refused, as a standby does', async () => {
    const { query } = pg.Client.prototype;
    let listens = 0;
    const spy = vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (text, ...rest) {
      return query.call(this, /^listen/.test(text) && ++listens === 1 ? 'select 1 / 0' : text, ...rest);
    });
    onTestFinished(() => spy.mockRestore());

    await expect.poll(await closeOnceListening()).toEqual([]);
    expect(listens).toBe(2);
  });
});

it('does not try again when the database goes away as it closes', async () => {
  const waiting = [];
  const database = net.createServer((socket) => waiting.push(socket)).listen(0, '127.0.0.1');
  await once(database, 'listening');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const pool = new pg.Pool({ host: '127.0.0.1', port: database.address().port, user: 'trade' });

  const closed = joinPeers(pool, () => undefined)();
  await once(database, 'connection');
  database.close();
  await Promise.all(waiting.map((socket) => once(socket.resume().end(), 'close')));
  await closed;
  await pause(100);

  expect(vi.getTimerCount()).toBe(0);
});
