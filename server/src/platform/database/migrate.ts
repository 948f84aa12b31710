import { sql } from 'kysely';
import { StartupError } from '../config';
import { MIGRATIONS } from './migrations';
import type { Database } from './types';

/** All steps and their records share one transaction. Kysely's own migrator uses none on SQLite. */
export async function migrate(database: Database, migrations = MIGRATIONS): Promise<void> {
  await database.db.transaction().execute(async (db) => {
    await database.lockSchema(db);
    await sql`create table if not exists migrations (name text primary key)`.execute(db);
    const applied = (await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
    if (applied.some((name) => !(name in migrations))) {
      throw new StartupError(
        'This database was written by a newer version of Fruit Wholesale. Upgrade the server to open it.',
      );
    }
    for (const [name, migration] of Object.entries(migrations)) {
      if (applied.includes(name)) continue;
      for (const statement of migration(database.columnTypes, database.engine)) await sql.raw(statement).execute(db);
      await db.insertInto('migrations').values({ name }).execute();
    }
  });
}
