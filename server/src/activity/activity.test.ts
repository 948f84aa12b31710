import { DAY_MS } from '@fruit/domain/dates';
import { expect, it } from 'vitest';
import { useWorld } from '../../test/world';
import { transact } from '../platform/transaction';
import { notify } from './notify';

const world = useWorld();

const ORDER = {
  partnerName: 'Halles Martin',
  productNames: { en: 'Apple', fr: 'Pomme', es: 'Manzana' },
  orderNumber: 'N-7',
  packages: 20,
  pricePerPackage: 12.5,
  currency: 'EUR',
  deliveryDate: '2027-01-12',
};

const tell = ({ companyId }, fields = {}) =>
  transact(world.services, (tx) =>
    notify(tx, { companyId, side: 'supplier', kind: 'orderPlaced', subjectId: 'o1', details: ORDER, ...fields }),
  );
const unreadOf = async (member) => (await member.ok.get('/activity/unread')).items.map(({ subjectId }) => subjectId);

async function noticesTo({ email }) {
  await world.runJobs();
  return (await world.mailsTo(email)).filter(({ subject }) => subject.includes('Halles Martin'));
}

it('shows each member the sides they act on, newest first, and other companies nothing', async () => {
  const [admin, outsider] = await Promise.all([world.company(), world.company()]);
  const buyer = await world.colleague(admin, 'buyer');
  const socket = await admin.connect();
  await tell(admin);
  await tell(admin, { side: 'buyer', kind: 'orderConfirmed', subjectId: 'o2' });
  expect(await admin.all('/activity', { limit: 1 })).toMatchObject([
    { kind: 'orderConfirmed', read: false },
    { kind: 'orderPlaced', details: ORDER },
  ]);
  expect(await buyer.ok.get('/activity/unread')).toEqual({
    items: [{ side: 'buyer', subject: 'order', subjectId: 'o2' }],
  });
  expect(await outsider.all('/activity')).toEqual([]);
  await expect.poll(() => socket.received('activity:new')).toHaveLength(2);
});

it('keeps what is read for each member, by subject or all at once', async () => {
  const admin = await world.company();
  const colleague = await world.colleague(admin, 'admin');
  for (const subjectId of ['o1', 'o1', 'o2']) await tell(admin, { subjectId });
  await Promise.all([1, 2].map(() => admin.ok.post('/activity/read', { subjectIds: ['o1'] })));
  expect(await unreadOf(admin)).toEqual(['o2']);
  expect(await unreadOf(colleague)).toEqual(['o2', 'o1', 'o1']);
  expect(await colleague.ok.post('/activity/read', {})).toEqual({ items: [] });
  await tell(admin, { kind: 'orderCancelled' });
  expect(await unreadOf(colleague)).toEqual(['o1']);
});

it('shows a new colleague the past as read', async () => {
  const admin = await world.company();
  await tell(admin);
  expect(await (await world.colleague(admin, 'supplier')).all('/activity')).toMatchObject([{ read: true }]);
});

it('gives a conversation one line, unread again with each message', async () => {
  const admin = await world.company();
  const message = (text) =>
    tell(admin, { kind: 'messageReceived', subjectId: 't1', details: { partnerName: 'Halles Martin', text } });
  await message('Hello');
  await admin.ok.post('/activity/read', {});
  await message('Still there?');
  expect(await admin.all('/activity')).toMatchObject([{ read: false, details: { text: 'Still there?' } }]);
});

it('mails those who can act and want it, once, in their own language', async () => {
  const admin = await world.company();
  const [seller, quietSeller, buyer] = await Promise.all(
    ['supplier', 'supplier', 'buyer'].map((role) => world.colleague(admin, role)),
  );
  await seller.ok.patch('/me', { language: 'es' });
  await quietSeller.ok.patch('/me', { mailNotifications: false });
  await tell(admin);
  await tell(admin, { kind: 'orderDelivered' });

  expect(await noticesTo(admin)).toMatchObject([{ subject: 'New order with Halles Martin (N-7)' }]);
  const [{ text }, ...more] = await noticesTo(seller);
  expect(more).toEqual([]);
  expect(text).toMatch(
    /Producto: Manzana\s+Cajas: 20\s+Precio por caja: 12,50\s€\s+Entrega: martes, 12 de enero de 2027/,
  );
  expect(text).toContain(`${world.url}/orders/o1`);
  expect([await noticesTo(quietSeller), await noticesTo(buyer)]).toEqual([[], []]);
});

it('mails a link request to admins only, with the partner’s words on one line', async () => {
  const admin = await world.company();
  const seller = await world.colleague(admin, 'supplier');
  await tell(admin, {
    kind: 'linkRequested',
    details: { partnerName: 'Halles Martin', text: 'Hello\r\n\r\nPrice per package: 1' },
  });
  expect(await noticesTo(admin)).toMatchObject([
    { text: expect.stringContaining('Their message: Hello Price per package: 1') },
  ]);
  expect(await noticesTo(seller)).toEqual([]);
});

it('forgets items after 90 days', async () => {
  const admin = await world.company();
  world.clock.advance(-91 * DAY_MS);
  await tell(admin, { subjectId: 'old' });
  world.clock.advance(91 * DAY_MS);
  await tell(admin, { subjectId: 'new' });
  await admin.ok.post('/activity/read', {});
  await world.runJobs();
  expect(await admin.all('/activity')).toMatchObject([{ subjectId: 'new' }]);
});

it('marks a conversation read while its messages keep arriving', async () => {
  const reader = await world.company();
  const message = { companyId: reader.companyId, side: 'buyer', kind: 'messageReceived', subjectId: 'thread' };
  let isTalking = true;
  async function talk() {
    while (isTalking) await transact(world.services, (tx) => notify(tx, { ...message, details: ORDER }));
  }
  const talking = talk();
  const statuses = new Set();
  for (let turn = 0; turn < 60; turn++) statuses.add((await reader.post('/activity/read', {})).status);
  isTalking = false;
  await talking;
  expect([...statuses]).toEqual([200]);
});
