import path from 'node:path';
import { z } from 'zod';

/** Something that the operator can mend. Its message is one line, shown without a stack. */
export class StartupError extends Error {}

const urlOf = (protocol: RegExp, example: string) => z.url({ protocol, error: `must be a URL such as ${example}` });
const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};
const addressList = z
  .string()
  .refine((list) =>
    list
      .split(',')
      .every((entry) => z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(entry.trim()).success),
  );

const settings = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a URL such as postgres://user:password@host/database')
    .optional(),
  PUBLIC_URL: urlOf(/^https?$/, 'https://trade.example.com').optional(),
  SMTP_URL: urlOf(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().includes('@', { error: 'must be an address such as trade@example.com' }).optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(3000),
  TRUST_PROXY: z
    .union([z.stringbool(), addressList], { error: 'must be on, off, or the addresses of the proxies' })
    .default(false),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], { error: 'must be debug, info, warn, error or silent' })
    .default('info'),
});

export interface Config {
  demo: boolean;
  port: number;
  host: string;
  /** Absent in demo mode, which keeps everything in memory. */
  dataDir?: string;
  databaseUrl?: string;
  publicUrl?: string;
  smtp?: { url: string; from: string };
  rateLimitPerMinute: number;
  trustProxy: boolean | string;
  logLevel: string;
  /** The app's web build, served at `/`. */
  webDir?: string;
}

export function readConfig(
  env: NodeJS.ProcessEnv,
  { demo = false, webDir }: { demo?: boolean; webDir?: string } = {},
): Config {
  const result = settings.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')));
  if (!result.success) {
    throw new StartupError(result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}.`).join(' '));
  }
  const given = result.data;
  const common = {
    demo,
    webDir,
    port: given.PORT,
    host: given.HOST,
    publicUrl: given.PUBLIC_URL?.replace(/\/+$/, ''),
    rateLimitPerMinute: given.RATE_LIMIT_PER_MINUTE,
    trustProxy: given.TRUST_PROXY,
    logLevel: given.LOG_LEVEL,
  };
  if (demo) return common;
  if (given.SMTP_URL && !given.MAIL_FROM)
    throw new StartupError('SMTP_URL needs MAIL_FROM, the address that mail comes from.');
  return {
    ...common,
    dataDir: path.resolve(given.DATA_DIR),
    databaseUrl: given.DATABASE_URL,
    smtp: given.SMTP_URL && given.MAIL_FROM ? { url: given.SMTP_URL, from: given.MAIL_FROM } : undefined,
  };
}
