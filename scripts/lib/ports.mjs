import { once } from 'node:events';
import { createServer } from 'node:net';

/** A loopback port that is free now, for a program that has to come back on the same one. */
export async function findFreePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = /** @type {import('node:net').AddressInfo} */ (probe.address());
  await once(probe.close(), 'close');
  return port;
}
