import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import pg from 'pg';
import { Server } from 'socket.io';
import { expect, it, onTestFinished, vi } from 'vitest';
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

it.runIf(process.env.TEST_DATABASE_URL)('leaves no connection open when closed as it starts to listen', async () => {
  const storage = await createStorage();
  const pool = new pg.Pool({ connectionString: storage.env.DATABASE_URL, max: 1 });
  onTestFinished(() => pool.end().then(storage.remove));

  await new Promise((resolve) => {
    const close = joinPeers(pool, () => setImmediate(() => resolve(close())));
  });

  const others = 'select query from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()';
  await expect.poll(async () => (await pool.query(others)).rows).toEqual([]);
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
