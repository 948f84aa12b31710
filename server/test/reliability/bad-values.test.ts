import { inspect } from 'node:util';
import { expect, test } from 'vitest';
import { useWorld } from '../world';
import { spoil, spoilings } from './bad-values';
import { addressOf, isRead, OPERATIONS, perform, servedOperations } from './operations';
import { CALLERS } from './operations/row';
import { createScene, populate } from './scene';

const world = useWorld();

/** Someone whom the operation serves, a party to the trade if possible, so that bad values get past the access check. */
const entitledTo = ({ answers }) => ['buyerAdmin', 'supplierAdmin', ...CALLERS].find((who) => answers[who] < 300);

let scene;

test.each(OPERATIONS)('$name fails on no bad value', async (operation) => {
  const { name, prepare, spendsScene } = operation;
  const stage = async () => (isRead(name) ? (scene ??= await populate(await createScene(world))) : createScene(world));
  let current = await stage();
  let request = await prepare(current);
  const failures = [];

  for (const changes of [[], ...spoilings(servedOperations(world).get(name), request)]) {
    const { status, body } = await perform(await current.caller(entitledTo(operation)), name, spoil(request, changes));
    const isExplained = status < 300 || (status < 500 && status !== 429 && body.code && body.message);
    if (changes.length === 0) expect(status).toBeLessThan(300);
    if (!isExplained)
      failures.push(`${status} for ${inspect(changes, { depth: 4, maxStringLength: 60, breakLength: 200 })}`);
    if (status >= 300 || isRead(name)) continue;
    if (spendsScene) current = await stage();
    request = await prepare(current);
  }
  expect(failures).toEqual([]);
});

const DEPTH = 200_000;
const UNREADABLE = [
  ['application/json', '{"packages":'],
  ['application/json', '{"__proto__":{"admin":true}}'],
  ['application/json', '{"packages":1e999,"pricePerPackage":-1e999}'],
  ['application/json', '['.repeat(DEPTH) + ']'.repeat(DEPTH)],
  ['application/json', `${'{"a":'.repeat(DEPTH / 2)}1${'}'.repeat(DEPTH / 2)}`],
  ['application/json', Buffer.from([0xff, 0xfe, 0x00])],
  ['text/plain', 'hello'],
  ['application/xml', '<order/>'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut short',
  ],
];

test.each(OPERATIONS.filter(({ name }) => /^(POST|PUT|PATCH) /.test(name)))(
  '$name fails on no unreadable body',
  async (operation) => {
    const current = await createScene(world);
    const { method, path } = addressOf(operation.name, await operation.prepare(current));
    const { token } = await current.caller(entitledTo(operation));
    for (const [type, body] of UNREADABLE) {
      const headers = { authorization: `Bearer ${token}`, 'content-type': type, 'idempotency-key': 'ÿ'.repeat(100) };
      const response = await fetch(`${world.url}/api${path}`, { method, headers, body });
      expect(
        response.status,
        `${type} ${inspect(body, { maxStringLength: 30 })}: ${await response.text()}`,
      ).toBeLessThan(500);
    }
  },
);

test('a socket survives unknown, nested and unacknowledged events, and an oversized one only closes it', async () => {
  const socket = await (await world.company()).connect();
  const nested = JSON.parse('['.repeat(1000) + ']'.repeat(1000));
  for (const event of [...world.services.realtime.clientEvents.byName.keys(), '__proto__', 'error', 7]) {
    socket.emit(event);
    for (const payload of [nested, Buffer.alloc(10)])
      expect(await socket.emitWithAck(event, payload)).toMatchObject({ ok: false });
  }
  socket.emit('join', 'x'.repeat(1_000_000));
  await expect.poll(() => socket.connected).toBe(false);
  expect((await world.anonymous.get('/health')).status).toBe(200);
});
