import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { beforeAll, describe, expect, test } from 'vitest';
import { certificateForm, samplePdf } from '../files';
import { inParallel, openLedger } from './ledger';
import { hasPostgres, useProcesses, via } from './processes';
import { createScene, populate } from './scene';
import { storedRows } from './stored-rows';

const { run, serve, newStorage } = useProcesses();
const SQLITE = '';
const POSTGRES = process.env.TEST_DATABASE_URL;
const ENGINES = [['SQLite', SQLITE], ...(hasPostgres ? [['PostgreSQL', POSTGRES]] : [])];
const succeeded = { code: 0, stderr: '' };
const refusedFor = (words) => ({ code: 1, stderr: expect.stringMatching(`^.*${words}.*\n$`) });
const newFile = async () => path.join((await newStorage(SQLITE)).DATA_DIR, 'trade.backup');

/** A stopped server's storage, after trade of every kind and the upload of a file of the largest size. */
async function storageInUse(engine) {
  const settings = await newStorage(engine);
  const server = await serve(settings);
  const { supplier } = await populate(await createScene(server));
  const pdf = samplePdf({ size: 10 * 1024 * 1024 });
  const certificate = await supplier.ok.post('/certificates', certificateForm({ content: pdf }));
  await inParallel(250, () => server.offer(supplier, { variety: "Łąka “Ş” 🍏 \\ '" }));
  await server.stop();
  const rows = await storedRows(settings);

  async function expectSameIn(copy) {
    expect(await storedRows(copy)).toEqual(rows);
    const sameSession = via(await serve(copy), supplier);
    expect(pdf.equals(await sameSession.ok.get(`/certificates/${certificate.id}/file`))).toBe(true);
  }
  return { settings, rows, expectSameIn };
}

describe('a backup', () => {
  let original, file;
  beforeAll(async () => {
    [original, file] = await Promise.all([storageInUse(POSTGRES), newFile()]);
    expect(await run(['backup', file], original.settings)).toMatchObject(succeeded);
  });

  test.each(ENGINES)('restored to %s keeps every row and file', async (_, engine) => {
    const copy = await newStorage(engine);
    expect(await run(['restore', file], copy)).toMatchObject(succeeded);
    await original.expectSameIn(copy);
  });

  test('is one file, which only its owner can read', async () => {
    expect(await readdir(path.dirname(file))).toEqual([path.basename(file)]);
    expect((await stat(file)).mode & 0o777).toBe(0o600);
  });

  test('overwrites neither a file nor a database in use', async () => {
    expect(await run(['backup', file], original.settings)).toMatchObject(refusedFor('already exists'));
    expect(await run(['restore', file], original.settings)).toMatchObject(refusedFor('already holds accounts'));
    expect(await storedRows(original.settings)).toEqual(original.rows);
  });

  test('is not made of a database that was never used', async () => {
    expect(await run(['backup', await newFile()], await newStorage())).toMatchObject({ code: 1, stdout: '' });
  });

  test.each([
    ['is empty', (bad) => writeFile(bad, ''), 'not a Fruit Wholesale backup'],
    ['is a text', (bad) => writeFile(bad, 'sku;price\n'.repeat(100)), 'not a database'],
    ['was cut short', async (bad) => writeFile(bad, (await readFile(file)).subarray(0, 5_000_000)), 'malformed'],
    [
      'comes from a newer version',
      async (bad) => {
        await writeFile(bad, await readFile(file));
        new Sqlite(bad).exec("insert into migrations values ('999-future')").close();
      },
      'newer version',
    ],
  ])('that %s is refused, and restores nothing', async (_, spoil, words) => {
    const [bad, copy] = await Promise.all([newFile(), newStorage()]);
    await spoil(bad);
    expect(await run(['restore', bad], copy)).toMatchObject(refusedFor(words));
    expect((await storedRows(copy)).people ?? []).toEqual([]);
  });
});

test('a backup made under load holds one moment, and fails no order', async () => {
  const [settings, copy, file] = await Promise.all([newStorage(), newStorage(), newFile()]);
  const server = await serve(settings);
  const ledger = await openLedger(server);
  await inParallel(20, () => ledger.trade(server));

  let outcome;
  await Promise.all([
    run(['backup', file], settings).then((ended) => (outcome = ended)),
    inParallel(4, async () => {
      while (!outcome) expect(await ledger.trade(server)).toBe(201);
    }),
  ]);
  expect(outcome).toMatchObject(succeeded);
  expect(await run(['restore', file], copy)).toMatchObject(succeeded);
  expect((await ledger.expectStockToAgree(await serve(copy))).length).toBeGreaterThanOrEqual(20);
});

test.runIf(hasPostgres)(
  'a move to PostgreSQL keeps every row and file, once, and only with the server stopped',
  async () => {
    const { settings, rows, expectSameIn } = await storageInUse(SQLITE);
    const moved = { ...settings, DATABASE_URL: (await newStorage(POSTGRES)).DATABASE_URL };
    expect(await run(['move-to-postgres'], moved)).toMatchObject(succeeded);
    expect(await storedRows(settings)).toEqual(rows);
    await expectSameIn(moved);

    expect(await run(['move-to-postgres'], moved)).toMatchObject(refusedFor('already holds accounts'));
    await serve(settings);
    expect(await run(['move-to-postgres'], moved)).toMatchObject(refusedFor('Stop the server'));
  },
);
