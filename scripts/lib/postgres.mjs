import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { appendFileSync, chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from './ports.mjs';
import { CommandFailed } from './run.mjs';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findPrograms() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort().reverse() : [];
  const folders = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ];
  const found = folders.find((folder) => existsSync(join(folder, 'initdb')));
  if (!found) throw new CommandFailed('PostgreSQL 15 or later is needed: install it, or put its initdb on PATH.');
  return found;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedAccount() {
  if (process.getuid?.() !== 0) return undefined;
  /** @param {string} flag */
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * Starts a throwaway PostgreSQL on a free loopback port. It is removed by `close`, or when this process exits.
 * @param {{ durable?: boolean }} [options] `durable: false` skips flushing to disk, which speeds up tests
 */
export async function startPostgres({ durable = true } = {}) {
  const programs = findPrograms();
  const account = unprivilegedAccount();
  const home = mkdtempSync(join(tmpdir(), 'fruit-wholesale-postgres-'));
  if (account) chownSync(home, account.uid, account.gid);
  const options = { cwd: home, ...account };
  const data = join(home, 'data');
  const password = randomUUID();
  const port = await findFreePort();

  /** @param {string[]} args */
  const control = (...args) =>
    promisify(execFile)(join(programs, 'pg_ctl'), ['-D', data, '-l', join(home, 'log'), '-w', ...args], options);

  function close() {
    process.off('exit', close);
    if (existsSync(join(data, 'postmaster.pid'))) {
      execFileSync(join(programs, 'pg_ctl'), ['-D', data, '-m', 'immediate', '-w', 'stop'], options);
    }
    rmSync(home, { recursive: true, force: true });
  }
  process.on('exit', close);

  writeFileSync(join(home, 'password'), password);
  // A linguistic collation, as most installations have, shows up any query that counts on byte order.
  const collation = ['--encoding=UTF8', '--locale=C', '--locale-provider=icu', '--icu-locale=en-US'];
  const access = ['--username=postgres', '--auth=scram-sha-256', '--pwfile=password'];
  await promisify(execFile)(join(programs, 'initdb'), ['-D', data, '--no-sync', ...collation, ...access], options);
  const settings = [
    `port = ${port}`,
    "listen_addresses = '127.0.0.1'",
    "unix_socket_directories = ''",
    'max_connections = 200',
    // As the comparison with Vendure has it.
    'shared_buffers = 512MB',
    `fsync = ${durable ? 'on' : 'off'}`,
  ];
  appendFileSync(join(data, 'postgresql.conf'), `${settings.join('\n')}\n`);
  await control('start');

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    /** Cuts every connection and keeps the data, until `resume`. */
    suspend: () => control('-m', 'fast', 'stop'),
    resume: () => control('start'),
    close,
  };
}
