import { cheapestFirst } from '@fruit/domain/offers/ordering';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { packMarket, unpackMarket } from '../../mobile/stores/market/copy';
import { MarketSync } from '../../mobile/stores/market/sync';
import { useWorld } from '../../server/test/world';

const world = useWorld();

const HOUR = 3_600_000;
const PRODUCTS = ['apple', 'orange', 'avocado'];
const PATIENCE = { timeout: 10_000, interval: 10 };

/** The app's sync on a real socket, behind a network that holds back events and pages until it is told to deliver. */
async function openPhone(buyer) {
  const inTransit = [];
  let holding = true;
  let socket;

  const travel = (deliver) => (holding ? inTransit.push(deliver) : deliver());
  const start = () =>
    new MarketSync({
      homeCurrency: 'EUR',
      now: world.clock.now,
      onChange: () => {},
      async fetchPage(cursor) {
        const page = await buyer.ok.get('/offers', { limit: 2, ...(cursor && { cursor }) });
        return new Promise((resolve) => travel(() => resolve(page)));
      },
    });
  let sync = start();

  const phone = {
    offers: () => [...sync.book.byProduct().values()].flat(),
    byProduct: () => sync.book.byProduct(),
    settled: () => sync.complete && !sync.fetching,
    refetch: () => void sync.refetch(),
    /** Stands in for the timer, which knows nothing of the test's clock. */
    tick: () => sync.receive([]),
    async connect() {
      if (socket) return;
      const opened = (socket = await buyer.connect());
      // What is in transit is lost with its connection.
      const overSocket = (deliver) => travel(() => socket === opened && deliver());
      socket.on('offer:updated', ({ offers }) => overSocket(() => sync.receive(offers)));
      socket.on('link:updated', () => overSocket(phone.refetch));
      phone.refetch();
    },
    disconnect() {
      socket?.off('offer:updated').off('link:updated').disconnect();
      socket = undefined;
    },
    deliver(position, twice) {
      const [deliver] = inTransit.splice(position % inTransit.length, 1);
      deliver?.();
      if (deliver && twice) inTransit.push(deliver);
    },
    deliverAllBackwards() {
      holding = false;
      while (inTransit.length > 0) inTransit.pop()();
    },
    restartFromCopy() {
      const copy = JSON.stringify(packMarket(sync.book.byProduct(), sync.book.size, world.clock.now()));
      phone.close();
      inTransit.length = 0;
      sync = start();
      sync.restore(unpackMarket(JSON.parse(copy)), world.clock.now());
    },
    close() {
      phone.disconnect();
      sync.stop();
    },
  };
  await phone.connect();
  return phone;
}

const step = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), pick: fc.nat(50), ...fields });
const price = fc.integer({ min: 100, max: 3000 }).map((hundredths) => hundredths / 100);

const edits = fc.oneof(
  fc.record({ pricePerPackage: price }),
  fc.record({ availablePackages: fc.constantFrom(0, 5, 80) }),
  fc.record({ status: fc.constantFrom('live', 'paused') }),
  fc.record({ productId: fc.constantFrom(...PRODUCTS) }),
);

const steps = fc.array(
  fc.oneof(
    { weight: 3, arbitrary: step('publish', { price, hours: fc.constantFrom(1, 100) }) },
    { weight: 8, arbitrary: step('edit', { changes: edits }) },
    { weight: 6, arbitrary: step('deliver', { twice: fc.boolean() }) },
    { weight: 2, arbitrary: step('pause') },
    step('order'),
    step('renew'),
    step('delete'),
    step('terms', { percent: fc.integer({ min: -20, max: 20 }) }),
    step('unlink'),
    step('relink'),
    step('hoursPass'),
    step('disconnect'),
    step('connect'),
    step('refetch'),
    step('restart'),
  ),
  { minLength: 15, maxLength: 50, size: 'max' },
);

async function openScene() {
  const buyer = await world.company();
  const suppliers = [await world.company(), await world.company({ currency: 'GBP' })];
  const links = await Promise.all(suppliers.map((supplier) => world.link(buyer, supplier)));
  const offers = [];
  const inHours = (hours) => new Date(world.clock.now() + hours * HOUR).toISOString();
  const publish = async ({ pick, price, hours }) => {
    const supplier = suppliers[pick % 2];
    const { id } = await world.offer(supplier, {
      productId: PRODUCTS[pick % 3],
      pricePerPackage: price,
      validUntil: inHours(hours),
    });
    offers.push({ id, supplier });
  };
  for (const pick of [0, 1, 2, 3, 4]) await publish({ pick, price: 12, hours: pick === 0 ? 1 : 100 });
  const phone = await openPhone(buyer);
  const offerAt = (pick) => offers[pick % offers.length];
  const patch = (pick, changes) => offerAt(pick).supplier.patch(`/offers/${offerAt(pick).id}`, changes);

  // The server refuses some of these, such as an order on an ended link. The market must be right either way.
  const actions = {
    publish,
    edit: ({ pick, changes }) => patch(pick, changes),
    renew: ({ pick }) => patch(pick, { validUntil: inHours(100) }),
    delete: ({ pick }) => offerAt(pick).supplier.delete(`/offers/${offerAt(pick).id}`),
    order: ({ pick }) =>
      buyer.post('/orders', { offerId: offerAt(pick).id, packages: 5, deliveryDate: world.dateIn(2) }),
    terms: ({ pick, percent }) =>
      suppliers[pick % 2].put(`/partner-links/${links[pick % 2].id}/terms`, {
        priceAdjustmentPercent: percent,
        incoterm: 'DAP',
      }),
    unlink: ({ pick }) => buyer.patch(`/partner-links/${links[pick % 2].id}/status`, { status: 'ended' }),
    async relink({ pick }) {
      const { body } = await buyer.post('/partner-links', {
        buyerCompanyId: buyer.companyId,
        supplierCompanyId: suppliers[pick % 2].companyId,
      });
      if (body.id) await suppliers[pick % 2].patch(`/partner-links/${body.id}/status`, { status: 'active' });
    },
    hoursPass() {
      world.clock.advance(2 * HOUR);
      phone.tick();
    },
    // Lets the server's batch of events leave, so that there is something in transit to reorder.
    pause: () => new Promise((resolve) => setTimeout(resolve, 60)),
    deliver: ({ pick, twice }) => phone.deliver(pick, twice),
    disconnect: phone.disconnect,
    connect: phone.connect,
    refetch: phone.refetch,
    restart: phone.restartFromCopy,
  };
  return { buyer, phone, actions };
}

const byId = (offers) => Object.fromEntries(offers.map((offer) => [offer.id, offer]));

test('after any changes, reordered events, disconnects and restarts, the market equals the server’s', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const { buyer, phone, actions } = await openScene();
      try {
        for (const each of script) await actions[each.kind](each);
        await phone.connect();
        await actions.pause();
        phone.deliverAllBackwards();

        const truth = await buyer.all('/offers');
        await expect.poll(() => phone.settled() && byId(phone.offers()), PATIENCE).toEqual(byId(truth));
        for (const [productId, offers] of phone.byProduct()) {
          expect(offers).toEqual(truth.filter((offer) => offer.productId === productId).sort(cheapestFirst('EUR')));
        }
      } finally {
        phone.close();
      }
    }),
    { numRuns: 30, endOnFailure: true },
  );
}, 180_000);
