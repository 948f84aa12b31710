import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../config';
import { newId } from '../ids';

/** Plain text only, so that what users typed stays text. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type Transport = (mail: Mail) => Promise<unknown>;

const SMTP_TIMEOUT_MS = 10_000;

const messageOf = ({ to, subject, text }: Mail, from: string) => ({
  from,
  to: { name: '', address: to },
  subject,
  text,
});

function smtpTransport({ url, from }: { url: string; from: string }): Transport {
  return async (mail) => {
    const { createTransport } = await import('nodemailer');
    const timeouts = {
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    };
    return createTransport({ url, ...timeouts }).sendMail(messageOf(mail, from));
  };
}

function outboxTransport(folder: string): Transport {
  return async (mail) => {
    const { createTransport } = await import('nodemailer');
    const { message } = await createTransport({ streamTransport: true, buffer: true }).sendMail(
      messageOf(mail, 'Fruit Wholesale <no-reply@localhost>'),
    );
    const file = path.join(folder, newId());
    await mkdir(folder, { recursive: true, mode: 0o700 });
    // Whoever watches the folder never reads half a mail.
    await writeFile(`${file}.part`, message, { mode: 0o600 });
    await rename(`${file}.part`, `${file}.eml`);
  };
}

export function createMailTransport({ smtp, dataDir }: Config): Transport {
  if (smtp) return smtpTransport(smtp);
  return dataDir ? outboxTransport(path.join(dataDir, 'outbox')) : () => Promise.resolve();
}
