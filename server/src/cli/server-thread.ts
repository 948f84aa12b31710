import { existsSync } from 'node:fs';
import path from 'node:path';
import { parentPort, workerData } from 'node:worker_threads';
import type { FastifyInstance } from 'fastify';
import { startServer } from '../app';
import type { Config } from '../platform/config';
import { withConfig } from './with-config';

export interface ServeOptions {
  demo: boolean;
}

export interface Listening {
  url: string;
  greeting: string;
}

// The bundle runs from dist/server, beside dist/web.
const WEB_DIR = path.resolve(import.meta.dirname, '../web');

function greeting(url: string, { demo, smtp, dataDir = '', databaseUrl, webDir }: Config): string {
  const lines = [`Fruit Wholesale is running at ${url}`];
  if (demo) lines.push('This is the demo: its companies are invented, anyone can sign in, and nothing is kept.');
  else lines.push(databaseUrl ? 'Data is kept in PostgreSQL.' : `Data is kept in ${dataDir}`);
  if (!demo && !smtp) {
    lines.push(`SMTP_URL is not set: sign-in codes are printed here, and mail goes to ${path.join(dataDir, 'outbox')}`);
  }
  if (!webDir) lines.push('The web app is not built, so only the API is served. Run npm run build.');
  return lines.join('\n');
}

/** A connection that is busy when shutdown begins would otherwise idle for over a minute after its answer. */
function endConnectionsOnClose(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
}

async function serveUntilStopped(config: Config): Promise<void> {
  const { url, close } = await startServer(config, { instrument: endConnectionsOnClose });
  parentPort?.once('message', async () => {
    await close();
    process.exit(0);
  });
  parentPort?.postMessage({ url, greeting: greeting(url, config) } satisfies Listening);
}

const { demo } = workerData as ServeOptions;
await withConfig(serveUntilStopped, { demo, webDir: existsSync(WEB_DIR) ? WEB_DIR : undefined });
