import { buildAll, buildServer } from './lib/build.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { main } from './lib/run.mjs';

await main(async ([part]) => {
  await ensureInstalled();
  await (part === 'server' ? buildServer() : buildAll());
});
