#!/usr/bin/env node
import { Command } from 'commander';
import { description, version } from '../../../package.json';
import { readConfig, StartupError } from '../platform/config';
import { serve } from './serve';

const SETTINGS_HELP = `
Settings are environment variables:
  PORT, HOST             where to listen (3000, 127.0.0.1)
  DATA_DIR               the SQLite database and unsent mail (./data)
  DATABASE_URL           use PostgreSQL instead of SQLite
  PUBLIC_URL             the base of links in mail
  SMTP_URL, MAIL_FROM    the mail server, and the sender's address
  TRUST_PROXY            on, or the proxies' addresses, behind a reverse proxy
  RATE_LIMIT_PER_MINUTE  requests per person, or per address before sign-in
  LOG_LEVEL              debug, info, warn, error or silent`;

const loadBackups = () => import('../platform/backup/backups');

const program = new Command('fruit-wholesale')
  .description(description)
  .version(version)
  .showHelpAfterError('Run fruit-wholesale --help for the commands.')
  .addHelpText('after', SETTINGS_HELP);

program
  .command('serve')
  .description('serve the API and the web app')
  .action(() => serve({ demo: false }));

program
  .command('demo')
  .description('serve invented companies from memory; anyone can sign in, and nothing is kept')
  .action(() => serve({ demo: true }));

program
  .command('backup <file>')
  .description('write every record and uploaded file to a new file; safe while serving')
  .action(async (file: string) => {
    await (await loadBackups()).backUp(readConfig(process.env), file);
    console.log(`Backed up to ${file}.`);
  });

program
  .command('restore <file>')
  .description('load a backup into an empty database, SQLite or PostgreSQL')
  .action(async (file: string) => {
    const rows = await (await loadBackups()).restore(readConfig(process.env), file);
    console.log(`Restored ${rows} rows from ${file}.`);
  });

program
  .command('move-to-postgres')
  .description('copy the SQLite database in DATA_DIR to the empty one at DATABASE_URL')
  .action(async () => {
    const rows = await (await loadBackups()).moveToPostgres(readConfig(process.env));
    console.log(
      `Copied ${rows} rows to PostgreSQL. Keep DATABASE_URL set from now on; the SQLite file is left in place.`,
    );
  });

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
