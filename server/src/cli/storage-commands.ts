import { backUp, moveToPostgres, restore } from '../platform/backup/backups';
import { withConfig } from './with-config';

export const runBackup = (file: string) =>
  withConfig(async (config) => {
    await backUp(config, file);
    console.log(`Backed up to ${file}.`);
  });

export const runRestore = (file: string) =>
  withConfig(async (config) => console.log(`Restored ${await restore(config, file)} rows from ${file}.`));

export const runMove = () =>
  withConfig(async (config) => {
    const rows = await moveToPostgres(config);
    console.log(
      `Copied ${rows} rows to PostgreSQL. Keep DATABASE_URL set from now on; the SQLite file is left in place.`,
    );
  });
