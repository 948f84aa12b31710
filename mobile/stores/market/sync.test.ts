import { anOffer } from '@/testing/offers';
import { MarketSync } from './sync';

function open() {
  const requests = [];
  const sync = new MarketSync({
    homeCurrency: 'EUR',
    onChange: () => {},
    fetchPage: () => new Promise((resolve, reject) => requests.push({ resolve, reject })),
  });
  const answer = async (items, nextCursor = null) => {
    requests.shift().resolve({ items, nextCursor });
    await jest.advanceTimersByTimeAsync(0);
  };
  const load = (items) => (void sync.refetch(), answer(items));
  return { sync, requests, answer, load };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('the first page shows before the others have come', async () => {
  const { sync, answer } = open();
  void sync.refetch();
  await answer([anOffer()], 'more');
  expect([sync.book.size, sync.complete]).toEqual([1, false]);
});

test('an event that arrives during a refetch outlasts its older page', async () => {
  const { sync, answer } = open();
  void sync.refetch();
  sync.receive([anOffer({ version: 2, pricePerPackage: 14 }), { id: 'gone', version: 2, status: 'soldOut' }]);
  await answer([anOffer(), anOffer({ id: 'gone' })]);
  expect(sync.book.find('offer').pricePerPackage).toBe(14);
  expect(sync.book.find('gone')).toBeUndefined();
});

test('an offer published behind the pages already read is kept', async () => {
  const { sync, answer } = open();
  void sync.refetch();
  sync.receive([anOffer({ id: 'new' })]);
  await answer([anOffer()]);
  expect(sync.book.size).toBe(2);
});

test('a late event does not bring back an offer that has left', async () => {
  const { sync, load } = open();
  await load([anOffer()]);
  sync.receive([{ id: 'offer', version: 3, status: 'paused' }]);
  sync.receive([anOffer({ version: 2 })]);
  expect(sync.book.size).toBe(0);
});

test('an event that outlived its link is checked against the server', async () => {
  const { sync, load, answer } = open();
  await load([]);
  sync.receive([anOffer({ version: 2 })]);
  await answer([]);
  expect(sync.book.size).toBe(0);
});

test('a refetch wins even with lower versions, as after a restored backup', async () => {
  const { sync, load } = open();
  await load([anOffer({ version: 9, pricePerPackage: 14 })]);
  await load([anOffer({ version: 2 })]);
  expect(sync.book.find('offer').pricePerPackage).toBe(12);
});

test('an offer leaves at its validUntil, and comes back when it is renewed', async () => {
  const { sync, load } = open();
  await load([anOffer({ validUntil: new Date(Date.now() + 90_000).toISOString() })]);
  jest.advanceTimersByTime(89_999);
  expect(sync.book.size).toBe(1);
  jest.advanceTimersByTime(1);
  expect(sync.book.size).toBe(0);
  sync.receive([anOffer({ version: 2 })]);
  expect(sync.book.size).toBe(1);
});

test('a failed refetch keeps the market and is tried again', async () => {
  const { sync, load, requests, answer } = open();
  await load([anOffer()]);
  void sync.refetch();
  requests.shift().reject(new Error('500'));
  await jest.advanceTimersByTimeAsync(2000);
  expect([sync.book.size, sync.error.message]).toEqual([1, '500']);
  await answer([]);
  expect([sync.book.size, sync.error]).toEqual([0, null]);
});
