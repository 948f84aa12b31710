import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { serverEntry } from '../../scripts/lib/build.mjs';
import { findFreePort } from '../../scripts/lib/ports.mjs';
import { openOutbox } from '../../server/test/outbox';

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

const PATIENCE_MS = 60_000;

async function eventually<Value>(what: string, attempt: () => Promise<Value | undefined>): Promise<Value> {
  for (const end = Date.now() + PATIENCE_MS; Date.now() < end; await sleep(50)) {
    const value = await attempt();
    if (value !== undefined) return value;
  }
  throw new Error(`Gave up waiting for ${what}.`);
}

/** Runs the built server on a free port, with a data folder of its own. */
export async function startServer(command: 'serve' | 'demo' = 'serve') {
  const dataDir = await mkdtemp(join(tmpdir(), 'fruit-wholesale-e2e-'));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const env = { PATH: process.env.PATH, PORT: String(port), DATA_DIR: dataDir, RATE_LIMIT_PER_MINUTE: '100000' };
  let stop = async () => {};

  async function start() {
    const child = spawn(process.execPath, [serverEntry, command], { env });
    const exited = once(child, 'exit');
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (output = (output + text).slice(-4000)));
    stop = async () => {
      child.kill();
      await exited;
    };
    await eventually('the server', async () => {
      if (child.exitCode !== null) throw new Error(`The server stopped:\n${output}`);
      return fetch(`${url}/api/health`).then(
        (response) => response.ok || undefined,
        () => undefined,
      );
    });
  }

  const mailsTo = openOutbox(dataDir);
  const taken = new Set();

  /** Waits for a mail to this address that matches and that no earlier call has returned. Gives its subject and text. */
  function nextMail(address: string, pattern = /./) {
    return eventually(`a mail to ${address} that matches ${pattern}`, async () => {
      for (const mail of await mailsTo(address.toLowerCase())) {
        const content = `${mail.subject}\n\n${mail.text}`;
        if (taken.has(mail) || !pattern.test(content)) continue;
        taken.add(mail);
        return content;
      }
    });
  }

  const signInCode = async (address: string) => (await nextMail(address, /^\d{6,} /)).split(' ')[0]!;

  await start();
  return {
    url,
    nextMail,
    signInCode,
    /** `stop` keeps the data, and `start` comes back on the same port. */
    start,
    stop: () => stop(),
    async close() {
      await stop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
