import { once } from 'node:events';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { expect, test } from 'vitest';
import { version } from '../../../package.json';
import { findFreePort } from '../../../scripts/lib/ports.mjs';
import { sqliteFileIn } from '../../src/platform/database/connect-sqlite';
import { useProcesses } from './processes';
import { storedRows, withDatabase } from './stored-rows';

const { run, serve, newStorage } = useProcesses();
const refusedInOneLine = (words) => ({ code: 1, stdout: '', stderr: expect.stringMatching(`^.*${words}.*\n$`) });

test('--help names every command, and --version the version', async () => {
  const { stdout } = await run(['--help']);
  for (const name of ['serve', 'demo', 'backup', 'restore', 'move-to-postgres']) expect(stdout).toContain(`  ${name} `);
  expect((await run(['--version'])).stdout).toBe(`${version}\n`);
});

test.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://127.0.0.1/trade'],
  ['PUBLIC_URL', 'trade.example.com'],
  ['SMTP_URL', 'smtp://127.0.0.1'],
  ['TRUST_PROXY', 'sometimes'],
])('a wrong %s is explained in one line', async (name, value) => {
  expect(await run(['serve'], { ...(await newStorage('')), [name]: value })).toEqual(refusedInOneLine(name));
});

test('a DATA_DIR that is a file is explained in one line', async () => {
  const file = path.join((await newStorage('')).DATA_DIR, 'file');
  await writeFile(file, '');
  expect(await run(['serve'], { DATA_DIR: file })).toEqual(refusedInOneLine('DATA_DIR'));
});

test('an unreachable PostgreSQL is explained without its password', async () => {
  const outcome = await run(['serve'], {
    DATABASE_URL: `postgres://trade:hush@127.0.0.1:${await findFreePort()}/trade`,
  });
  expect(outcome).toEqual(refusedInOneLine('DATABASE_URL'));
  expect(outcome.stderr).not.toContain('hush');
});

test('a busy port is explained in one line', async () => {
  const { port } = new URL((await serve(await newStorage())).url);
  expect(await run(['serve'], { ...(await newStorage()), PORT: port })).toEqual(refusedInOneLine(`Port ${port}`));
});

test('the demo prints its address, and opens neither DATA_DIR nor DATABASE_URL', async () => {
  const { DATA_DIR } = await newStorage('');
  const demo = await serve({ DATA_DIR, DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/none` }, 'demo');
  expect((await demo.anonymous.post('/auth/signin', { email: 'anyone@example.com' })).status).toBe(200);
  expect(await demo.stop('SIGINT')).toMatchObject({ code: 0, stdout: expect.stringContaining(demo.url) });
  expect(await readdir(DATA_DIR)).toEqual([]);
});

test('a Ctrl-C that arrives twice still lets a request finish', async () => {
  const server = await serve(await newStorage());
  const socket = await (await server.signIn()).connect();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const request = http.request(`${server.url}/api/auth/signin`, { method: 'POST', headers });
  await once(request, 'continue');

  server.child.kill('SIGINT');
  await expect.poll(() => socket.connected).toBe(false);
  const ended = server.stop('SIGINT');
  const [response] = await once(request.end('{"email": "ana@example.com"}'), 'response');
  expect(response.resume().statusCode).toBe(202);
  expect(await ended).toMatchObject({ code: 0, stderr: '' });
});

test('an uncaught error in the server’s thread ends the process with its stack and code 1', async () => {
  const settings = await newStorage();
  const fault = path.join(settings.DATA_DIR, 'fault.cjs');
  await writeFile(fault, "require('node:worker_threads').parentPort?.on('message', () => { throw Error('Planted') })");
  const server = await serve({ ...settings, NODE_OPTIONS: `--require ${JSON.stringify(fault)}` });
  expect(await server.stop()).toMatchObject({ code: 1, stderr: expect.stringMatching(/Error: Planted\n +at /) });
});

test('only its owner can read a new SQLite database', async () => {
  const settings = await newStorage('');
  await serve(settings);
  for (const suffix of ['', '-wal', '-shm'])
    expect((await stat(sqliteFileIn(settings.DATA_DIR) + suffix)).mode & 0o777).toBe(0o600);
});

test('a database from a newer version is refused and left untouched', async () => {
  const settings = await newStorage();
  await (await serve(settings)).stop();
  await withDatabase(settings, (db) => db.insertInto('migrations').values({ name: '999-future' }).execute());
  const read = () => (settings.DATABASE_URL ? storedRows(settings) : readFile(sqliteFileIn(settings.DATA_DIR), 'hex'));
  const before = await read();

  expect(await run(['serve'], settings)).toEqual(refusedInOneLine('newer version'));
  expect(await read()).toEqual(before);
});
