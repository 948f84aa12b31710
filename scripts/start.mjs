import { pathToFileURL } from 'node:url';
import { buildAll, serverEntry } from './lib/build.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { main } from './lib/run.mjs';

await main(async () => {
  await ensureInstalled();
  await buildAll();
  // In this process, so that it reads this script's arguments and gets its signals.
  await import(pathToFileURL(serverEntry).href);
});
