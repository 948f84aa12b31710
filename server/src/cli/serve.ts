import { existsSync } from 'node:fs';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import type { RunningServer } from '../app';
import { readConfig, type Config } from '../platform/config';
import { keepHeapSmall } from './memory';

const SHUTDOWN_DEADLINE_MS = 15_000;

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

function closeOnSignals(server: RunningServer): void {
  let isClosing = false;
  async function shutDown() {
    // Under npm one Ctrl-C arrives twice: from the terminal, and passed on by npm.
    if (isClosing) return;
    isClosing = true;
    setTimeout(() => {
      console.error('Stopped with requests still under way.');
      process.exit(1);
    }, SHUTDOWN_DEADLINE_MS);
    await server.close();
    process.exit(0);
  }
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
}

export async function serve({ demo }: { demo: boolean }): Promise<void> {
  const config = readConfig(process.env, { demo, webDir: existsSync(WEB_DIR) ? WEB_DIR : undefined });
  keepHeapSmall();
  // Loaded late, so that --help and a wrong setting are answered at once.
  const { startServer } = await import('../app');
  const server = await startServer(config, { instrument: endConnectionsOnClose });
  closeOnSignals(server);
  console.log(greeting(server.url, config));
  // Tells a parent with a message channel, such as `npm run mobile`, that requests are taken.
  process.send?.({ url: server.url });
}
