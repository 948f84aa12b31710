import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { buildServer, serverEntry } from './lib/build.mjs';
import { runExpo } from './lib/expo.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { announce, CommandFailed, main, root } from './lib/run.mjs';

function localNetworkAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found) throw new CommandFailed('This machine is on no local network. Join the network that the phone is on.');
  return found.address;
}

/**
 * Resolves once the server listens; one that cannot start has said why.
 * @param {string} command
 * @param {string} publicUrl
 * @returns {Promise<import('node:child_process').ChildProcess>}
 */
function startServer(command, publicUrl) {
  const server = spawn(process.execPath, [serverEntry, command], {
    cwd: root,
    env: { HOST: '0.0.0.0', PUBLIC_URL: publicUrl, ...process.env },
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  return new Promise((resolve, reject) => {
    server.once('message', () => resolve(server)).once('exit', () => reject(new CommandFailed('')));
  });
}

await main(async (args) => {
  await ensureInstalled();
  await buildServer();
  const apiUrl = process.env.API_URL ?? `http://${localNetworkAddress()}:${process.env.PORT ?? 3000}`;
  const server = await startServer(args.includes('--demo') ? 'demo' : 'serve', apiUrl);
  announce(`The app will use the server at ${apiUrl}. Set API_URL if the phone reaches this machine otherwise.`);
  try {
    await runExpo(['start', ...args.filter((arg) => arg !== '--demo')], { API_URL: apiUrl });
  } finally {
    server.kill();
  }
});
