import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { startServer } from '../src/app';
import { readConfig } from '../src/platform/config';
import { createStorage } from './storage';
import { createTraders } from './traders';

/** The server does not filter its answers, so every one is held to its schema here: nothing missing, nothing extra. */
function watchAnswers(app, { routes, breaches }) {
  app.addHook('onRoute', (route) => void routes.push(route));
  app.addHook('onSend', async (request, reply, payload) => {
    const schema = request.routeOptions.schema?.response?.[reply.statusCode];
    if (schema?.safeParse && typeof payload === 'string' && payload.startsWith('{')) {
      const answer = JSON.parse(payload);
      const { data, error } = schema.safeParse(answer);
      if (!isDeepStrictEqual(data, answer))
        breaches.push(`${request.method} ${request.url}: ${error?.message ?? `undeclared field in ${payload}`}`);
    }
    return payload;
  });
}

/**
 * The real server for one test file, on a database of its own: PostgreSQL if TEST_DATABASE_URL is set, else SQLite.
 * Has all of `createTraders`, and `clock`, `services`, `routes`, `runJobs` and `restart`.
 */
export function useWorld({ env = {}, demo = false } = {}) {
  let ahead = 0;
  const clock = {
    now: () => Date.now() + ahead,
    advance: (ms) => (ahead += ms),
    set: (moment) => (ahead = new Date(moment).getTime() - Date.now()),
  };
  const world = { clock, routes: [], breaches: [] };
  let storage;
  let server;

  async function start(port) {
    const settings = { PORT: port, LOG_LEVEL: 'silent', RATE_LIMIT_PER_MINUTE: '1000000', ...storage.env, ...env };
    world.routes.length = 0;
    server = await startServer(readConfig(settings, { demo }), {
      clock,
      instrument: (app) => watchAnswers(app, world),
    });
    server.services.log.level = 'error';
    Object.assign(world, createTraders({ url: server.url, dataDir: storage.dataDir, now: clock.now }), {
      storage,
      services: server.services,
      runJobs: () => server.services.jobs.runAll(),
      async restart() {
        await server.close();
        // Lets the clients see that their kept connections have closed.
        await sleep(100);
        await start(new URL(server.url).port);
      },
    });
  }

  beforeAll(async () => {
    storage = await createStorage();
    await start('0');
  });
  afterEach(() => {
    ahead = 0;
    expect(world.breaches.splice(0)).toEqual([]);
  });
  afterAll(async () => {
    await server?.close();
    await storage.remove();
  });
  return world;
}
