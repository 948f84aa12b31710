import { expect, test } from 'vitest';
import { inParallel, openLedger } from './ledger';
import { useProcesses } from './processes';

const ROUNDS = 20;
const processes = useProcesses();

test(
  'kill -9 under load loses no acknowledged order, doubles none and keeps stock right',
  { timeout: 300_000 },
  async () => {
    const settings = await processes.newStorage();
    let server = await processes.serve(settings);
    const ledger = await openLedger(server);
    let interrupted = 0;

    for (let round = 0; round < ROUNDS; round++) {
      const killAt = ledger.acknowledged() + 10 + ((round * 7) % 23);
      await inParallel(8, async () => {
        for (let status; (status = await ledger.trade(server));) {
          expect(status).toBe(201);
          if (ledger.acknowledged() >= killAt) server.child.kill('SIGKILL');
        }
      });
      await server.ended;
      expect(server.child.signalCode).toBe('SIGKILL');

      server = await processes.serve(settings);
      interrupted += await ledger.retryUnanswered(server);
      await ledger.expectEveryOrderOnce(server);
    }
    expect(interrupted).toBeGreaterThanOrEqual(ROUNDS);
  },
);

test('SIGTERM under load finishes what it took on, closes the sockets and exits cleanly', async () => {
  const settings = await processes.newStorage();
  const server = await processes.serve(settings);
  const ledger = await openLedger(server);
  const socket = await ledger.buyer.connect();

  await inParallel(8, async () => {
    while ((await ledger.trade(server)) === 201)
      if (ledger.acknowledged() >= 30 && !server.child.killed) server.child.kill();
  });
  expect(await server.ended).toMatchObject({ code: 0, stderr: '' });
  await expect.poll(() => socket.connected).toBe(false);

  const restarted = await processes.serve(settings);
  expect(await ledger.expectStockToAgree(restarted)).toHaveLength(ledger.acknowledged());
});
