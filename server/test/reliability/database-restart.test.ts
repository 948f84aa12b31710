import { setTimeout as pause } from 'node:timers/promises';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../../scripts/lib/postgres.mjs';
import { inParallel, openLedger } from './ledger';
import { hasPostgres, useProcesses, via } from './processes';

const { serve, newStorage } = useProcesses();
let postgres;
afterAll(() => postgres?.close());

/** Follows the market as the app does: refetch on every connection, then let the higher version win. */
async function followMarket(buyer) {
  const offers = new Map();
  const keep = (offer) => offer.version <= offers.get(offer.id)?.version || offers.set(offer.id, offer);
  const socket = await buyer.connect();
  const retry = () => setTimeout(() => socket.connect(), 50);
  const refetch = () =>
    buyer.all('/offers').then(
      (items) => items.forEach(keep),
      () => socket.disconnect(),
    );
  socket.on('offer:updated', (event) => event.offers.forEach(keep));
  socket.on('connect', refetch).on('disconnect', retry).on('connect_error', retry);
  onTestFinished(() => void socket.off().disconnect());
  await refetch();
  return offers;
}

test.runIf(hasPostgres)(
  'while PostgreSQL restarts both processes answer 503, then recover, and clients catch up',
  async () => {
    postgres = await startPostgres({ durable: false });
    const settings = { ...(await newStorage('')), DATABASE_URL: postgres.url };
    const servers = await inParallel(2, () => serve(settings));
    const ledger = await openLedger(servers[0]);
    const watched = await servers[0].offer(ledger.supplier);
    const market = await followMarket(via(servers[1], ledger.buyer));
    const healthOfBoth = () =>
      Promise.all(servers.map(async ({ anonymous }) => (await anonymous.get('/health')).status));

    const statuses = new Set();
    let isTrading = true;
    const load = inParallel(6, async (index) => {
      while (isTrading) {
        statuses.add(await ledger.trade(servers[index % 2]));
        await pause(10);
      }
    });

    for (const pricePerPackage of [13, 14]) {
      const enough = ledger.acknowledged() + 20;
      await expect.poll(ledger.acknowledged).toBeGreaterThan(enough);
      await postgres.suspend();
      expect(await healthOfBoth()).toEqual([503, 503]);
      await postgres.resume();
      await expect.poll(healthOfBoth).toEqual([200, 200]);
      // Lands after the client is back, but before its process listens to the other one again.
      await pause(200);
      await ledger.supplier.ok.patch(`/offers/${watched.id}`, { pricePerPackage });
      await expect.poll(() => market.get(watched.id).pricePerPackage).toBe(pricePerPackage);
    }
    isTrading = false;
    await load;

    expect([...statuses].sort()).toEqual([201, 503]);
    await ledger.retryUnanswered(servers[1]);
    await ledger.expectEveryOrderOnce(servers[0]);
    for (const server of servers) expect(await server.stop()).toMatchObject({ code: 0, stderr: '' });
  },
);
