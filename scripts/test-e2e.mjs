import { buildAll } from './lib/build.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { main, runTool } from './lib/run.mjs';

await main(async (args) => {
  await ensureInstalled();
  await buildAll();
  await runTool('playwright', ['test', ...args]);
});
