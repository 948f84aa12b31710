import { createHash } from 'node:crypto';
import { connectPostgres } from '../../src/platform/database/connect-postgres';
import { connectSqlite } from '../../src/platform/database/connect-sqlite';

// Events on their way between processes, which are not records.
const TRANSIENT = 'socket_io_attachments';

export async function withDatabase({ DATABASE_URL, DATA_DIR }, work) {
  const { db } = DATABASE_URL ? connectPostgres(DATABASE_URL, console) : connectSqlite(DATA_DIR);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

const printable = (value) => (Buffer.isBuffer(value) ? createHash('sha256').update(value).digest('hex') : value);
const lineOf = (row) => JSON.stringify(Object.entries(row).map(([column, value]) => [column, printable(value)]));

/** Every row of every table that the database itself lists, in a form that is the same on both engines. */
export const storedRows = (settings) =>
  withDatabase(settings, async (db) => {
    const contents = {};
    for (const { name } of await db.introspection.getTables()) {
      if (name !== TRANSIENT) contents[name] = (await db.selectFrom(name).selectAll().execute()).map(lineOf).sort();
    }
    return contents;
  });
