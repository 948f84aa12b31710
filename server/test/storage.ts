import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

async function administer(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of an empty data folder and, given a PostgreSQL server, of an empty database on it. */
export async function createStorage(serverUrl = process.env.TEST_DATABASE_URL) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'fruit-wholesale-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (serverUrl) await administer(serverUrl, `create database ${name}`);
  return {
    dataDir,
    env: {
      DATA_DIR: dataDir,
      DATABASE_URL: serverUrl ? Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href : '',
    },
    async remove() {
      if (serverUrl) await administer(serverUrl, `drop database ${name} with (force)`);
      await rm(dataDir, { recursive: true });
    },
  };
}
