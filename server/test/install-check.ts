// Installs the project outside the checkout, from a packed file and from a git URL, and trades on each installation.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { allowScripts, name, version } from '../../package.json';
import { announce, root, runNpm } from '../../scripts/lib/run.mjs';
import { createTraders } from './traders';

async function expectWholeWebApp(url, installed) {
  const page = await (await fetch(url)).text();
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, source]) => source);
  assert.notEqual(scripts.length, 0);
  for (const script of scripts) assert.match((await fetch(url + script)).headers.get('content-type'), /javascript/);

  const fontsIn = async (project) =>
    (await readdir(path.join(project, 'dist/web'), { recursive: true })).filter((file) => file.endsWith('.ttf')).sort();
  assert.deepEqual(await fontsIn(installed), await fontsIn(root));
}

async function expectTrade(url, dataDir) {
  const traders = createTraders({ url, dataDir });
  const { buyer, supplier } = await traders.pair();
  const order = await traders.order(buyer, await traders.offer(supplier));
  assert.equal(order.status, 'placed');
  // The PDF needs a font from among the dependencies.
  assert.equal((await buyer.ok.get(`/orders/${order.id}/pdf`)).subarray(0, 5).toString(), '%PDF-');
}

async function checkInstallation(source, folder) {
  announce(`Installing ${source}`);
  await mkdir(folder);
  await writeFile(path.join(folder, 'package.json'), JSON.stringify({ private: true, allowScripts }));
  await runNpm(['install', '--no-audit', '--no-fund', source], { cwd: folder });

  const command = path.join(folder, 'node_modules/.bin', name);
  const options = { cwd: folder, env: { PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'warn' } };
  const server = spawn(command, ['serve'], { ...options, stdio: ['ignore', 'ignore', 'inherit', 'ipc'] });
  const exit = once(server, 'exit');
  try {
    const [{ url }] = await Promise.race([once(server, 'message'), exit.then(() => assert.fail('The server ended.'))]);
    await expectWholeWebApp(url, path.join(folder, 'node_modules', name));
    await expectTrade(url, path.join(folder, 'data'));
    execFileSync(command, ['backup', 'trade.backup'], options);
  } finally {
    server.kill();
    await exit;
  }
  announce('It serves the app, takes an order and backs it up.');
}

const scratch = await mkdtemp(path.join(tmpdir(), 'fruit-wholesale-install-'));
try {
  await runNpm(['pack', '--loglevel', 'warn', '--pack-destination', scratch]);
  await checkInstallation(path.join(scratch, `${name}-${version}.tgz`), path.join(scratch, 'from-file'));
  await checkInstallation(`git+${pathToFileURL(root)}`, path.join(scratch, 'from-git'));
} finally {
  await rm(scratch, { recursive: true });
}
