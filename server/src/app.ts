import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { activity } from './activity';
import { auth } from './auth';
import { authenticator } from './auth/sessions';
import { catalog } from './catalog';
import { certificates } from './certificates';
import { companies } from './companies';
import { team } from './companies/team';
import { negotiations } from './negotiations';
import { offers } from './offers';
import { priceLists } from './offers/import';
import { orders } from './orders';
import { orderDocuments } from './orders/documents';
import { partners } from './partners';
import { systemClock, type Clock } from './platform/clock';
import { StartupError, type Config } from './platform/config';
import { openDatabase } from './platform/database/connect';
import { compilersFactory, prepareApi, type Api } from './platform/http/api';
import { refusalMapper } from './platform/http/errors';
import { healthCheck } from './platform/http/health';
import { serveOpenApi } from './platform/http/openapi';
import { serveWebApp } from './platform/http/web-app';
import { forgetOldKeys } from './platform/idempotency';
import { Jobs } from './platform/jobs';
import { createMailer } from './platform/mail/mailer';
import { createRealtime } from './platform/realtime/realtime';
import { notFound } from './platform/refusals';
import type { Feature, Services } from './platform/services';
import { Signals } from './platform/signals';
import { supplierCards } from './supplier-cards';
import { tenders } from './tenders';

const FEATURES: Feature[] = [
  healthCheck,
  activity,
  auth,
  companies,
  team,
  partners,
  catalog,
  certificates,
  offers,
  priceLists,
  orders,
  orderDocuments,
  negotiations,
  tenders,
  supplierCards,
];

export interface RunningServer {
  url: string;
  services: Services;
  close(): Promise<void>;
}

export interface ServerOptions {
  clock?: Clock;
  /** Sees the HTTP server before any route is added. */
  instrument?(app: FastifyInstance): void;
}

async function listen(app: FastifyInstance, { host, port }: Config): Promise<string> {
  await app.ready();
  try {
    return await app.listen({ host, port });
  } catch (error) {
    const code = error instanceof Error && 'code' in error ? String(error.code) : String(error);
    if (code === 'EADDRINUSE')
      throw new StartupError(`Port ${port} is already in use. Stop what uses it, or set PORT to another.`);
    throw new StartupError(`Cannot listen on ${host}:${port} (${code}). Check HOST and PORT.`);
  }
}

export async function startServer(
  config: Config,
  { clock = systemClock, instrument }: ServerOptions = {},
): Promise<RunningServer> {
  const app = Fastify({
    logger: { level: config.logLevel },
    logController: new LogController({ disableRequestLogging: config.logLevel !== 'debug' }),
    schemaController: { compilersFactory },
    // "On" trusts one hop: addresses further back are whatever the client wrote.
    trustProxy: config.trustProxy === true ? (_address, hop) => hop === 0 : config.trustProxy,
    forceCloseConnections: 'idle',
    pluginTimeout: 0,
  });
  instrument?.(app);
  const { log } = app;
  const database = await openDatabase(config, log);
  const { db } = database;
  const jobs = new Jobs(log);
  const toRefusal = refusalMapper(database, log);
  const authenticate = authenticator({ db, clock });
  const services: Services = {
    config,
    clock,
    log,
    database,
    db,
    jobs,
    signals: new Signals(),
    mailer: createMailer({ config, db, clock, jobs, log }),
    realtime: createRealtime({ httpServer: app.server, database, jobs, authenticate, toRefusal }),
    publicUrl: () => config.publicUrl ?? app.listeningOrigin,
  };
  forgetOldKeys(services);
  app.addHook('preClose', async () => services.realtime.cutConnections());
  app.addHook('onClose', async () => {
    await jobs.stop();
    await services.realtime.close();
    await db.destroy();
  });
  app.setErrorHandler((error, _request, reply) => {
    const { status, body } = toRefusal(error);
    return reply.code(status).type('application/json; charset=utf-8').send(body);
  });

  const registerApi = async (api: Api) => {
    await prepareApi(api, config, authenticate);
    for (const feature of FEATURES) await feature(api, services);
    if (config.demo) await (await import('./demo')).demo(api, services);
    api.route({
      method: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      url: '/*',
      config: { access: 'public' },
      schema: { hide: true },
      handler: () => Promise.reject(notFound()),
    });
  };

  try {
    await serveOpenApi(app);
    await app.register(registerApi, { prefix: '/api' });
    const { webDir } = config;
    if (webDir) await app.register((web) => serveWebApp(web, webDir));
    return { url: await listen(app, config), services, close: () => app.close() };
  } catch (error) {
    await app.close();
    throw error;
  }
}
