import { ensureInstalled } from './lib/install.mjs';
import { startPostgres } from './lib/postgres.mjs';
import { announce, main, runTool } from './lib/run.mjs';

await main(async (args) => {
  await ensureInstalled();
  announce('Starting a private PostgreSQL.');
  const postgres = await startPostgres({ durable: false });
  await runTool('vitest', ['run', '--project', 'server', ...args], { env: { TEST_DATABASE_URL: postgres.url } });
});
