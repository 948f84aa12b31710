import { join } from 'node:path';
import { ensureInstalled } from './lib/install.mjs';
import { main, root, runTool } from './lib/run.mjs';

/** @param {string} path */
const isInApp = (path) => path.split('/')[0] === 'mobile';

await main(async (paths) => {
  await ensureInstalled();
  const appPaths = paths.filter(isInApp).map((path) => path.slice('mobile/'.length));
  const otherPaths = paths.filter((path) => !isInApp(path));

  if (paths.length === 0 || otherPaths.length > 0) await runTool('vitest', ['run', ...otherPaths]);
  if (paths.length === 0 || appPaths.length > 0) await runTool('jest', appPaths, { cwd: join(root, 'mobile') });
});
