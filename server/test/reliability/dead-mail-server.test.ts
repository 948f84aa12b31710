import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { HOUR_MS } from '@fruit/domain/dates';
import { afterAll, expect, test } from 'vitest';
import { useWorld } from '../world';

/** A mail server that accepts connections and says nothing, until it is revived. */
async function startSilentMailServer() {
  const waiting = [];
  const delivered = [];
  let isAlive = false;

  function converse(socket) {
    let message;
    socket.write('220 ready\r\n');
    createInterface({ input: socket, crlfDelay: Infinity }).on('line', (line) => {
      if (message && line !== '.') return message.push(line);
      if (message) delivered.push(message.join('\n'));
      message = line === 'DATA' ? [] : undefined;
      socket.write(message ? '354 go on\r\n' : '250 done\r\n');
    });
  }
  const server = createServer((socket) => (isAlive ? converse(socket) : waiting.push(socket))).listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterAll(() => void server.close());

  return {
    url: `smtp://127.0.0.1:${server.address().port}`,
    waiting,
    deliveredTo: (address) => delivered.filter((message) => message.includes(`To: ${address}`)),
    hangUp: () => waiting.splice(0).forEach((socket) => socket.destroy()),
    revive: () => (isAlive = true),
  };
}

const mailServer = await startSilentMailServer();
const env = {};
const world = useWorld({ env });

test('a dead mail server blocks no order, and its mail arrives once it is back', async () => {
  const { buyer, supplier } = await world.pair();
  const offer = await world.offer(supplier);
  await world.runJobs();
  Object.assign(env, { SMTP_URL: mailServer.url, MAIL_FROM: 'trade@example.com' });
  await world.restart();

  const first = await world.order(buyer, offer);
  await expect.poll(() => mailServer.waiting.length).toBeGreaterThan(0);
  const second = await world.order(buyer, offer);
  expect(mailServer.waiting[0].closed).toBe(false);
  expect(mailServer.deliveredTo(supplier.email)).toEqual([]);

  const held = mailServer.waiting.length;
  const signIn = world.anonymous.post('/auth/signin', { email: 'newcomer@example.com' });
  await expect.poll(() => mailServer.waiting.length).toBeGreaterThan(held);
  mailServer.revive();
  mailServer.hangUp();
  expect((await signIn).status).toBe(503);

  await world.runJobs();
  world.clock.advance(HOUR_MS);
  await world.runJobs();
  for (const { number } of [first, second]) {
    expect(mailServer.deliveredTo(supplier.email).filter((mail) => mail.includes(number))).toHaveLength(1);
  }
});
