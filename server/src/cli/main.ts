#!/usr/bin/env node
import { Command } from 'commander';
import { description, version } from '../../../package.json';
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

// Loaded late: whatever this thread loads stays in memory beside the server's.
const loadStorageCommands = () => import('./storage-commands');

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
  .action(async (file: string) => (await loadStorageCommands()).runBackup(file));

program
  .command('restore <file>')
  .description('load a backup into an empty database, SQLite or PostgreSQL')
  .action(async (file: string) => (await loadStorageCommands()).runRestore(file));

program
  .command('move-to-postgres')
  .description('copy the SQLite database in DATA_DIR to the empty one at DATABASE_URL')
  .action(async () => (await loadStorageCommands()).runMove());

await program.parseAsync();
