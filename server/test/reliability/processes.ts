import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { afterAll } from 'vitest';
import { serverEntry } from '../../../scripts/lib/build.mjs';
import { createClient } from '../client';
import { createStorage } from '../storage';
import { createTraders } from '../traders';

export const hasPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** The same person, calling another process. */
export const via = (server, person) => ({ ...person, ...createClient(server.url, person.token) });

/** Runs the built `fruit-wholesale` command. Processes and storage are removed after the file's tests. */
export function useProcesses() {
  const started = [];
  const storages = [];

  function start(args, settings) {
    const env = { PORT: '0', LOG_LEVEL: 'warn', RATE_LIMIT_PER_MINUTE: '1000000', ...settings };
    const child = spawn(process.execPath, [serverEntry, ...args], { env, stdio: ['ignore', 'pipe', 'pipe', 'ipc'] });
    const printed = { stdout: '', stderr: '' };
    for (const stream of ['stdout', 'stderr']) child[stream].on('data', (chunk) => (printed[stream] += chunk));
    const ended = once(child, 'close').then(([code]) => ({ code, ...printed }));
    const stop = (signal = 'SIGTERM') => {
      child.kill(signal);
      return ended;
    };
    started.push(stop);
    return { child, printed, ended, stop };
  }

  /** A serving process, with all of `createTraders`. */
  async function serve(settings, command = 'serve') {
    const running = start([command], settings);
    const failure = running.ended.then(({ stderr }) => Promise.reject(new Error(`The server ended: ${stderr}`)));
    const [{ url }] = await Promise.race([once(running.child, 'message'), failure]);
    return { ...running, ...createTraders({ url, dataDir: settings.DATA_DIR }) };
  }

  async function newStorage(serverUrl?) {
    const storage = await createStorage(serverUrl);
    storages.push(storage);
    return storage.env;
  }

  afterAll(async () => {
    await Promise.all(started.map((stop) => stop('SIGKILL')));
    for (const storage of storages) await storage.remove();
  });
  return { serve, newStorage, run: (args, settings = {}) => start(args, settings).ended };
}
