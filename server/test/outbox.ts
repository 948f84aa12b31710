import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import PostalMime, { type Email } from 'postal-mime';

/** Gives `mailsTo(address)`: what the server wrote for that address, oldest first. */
export function openOutbox(dataDir: string) {
  const folder = path.join(dataDir, 'outbox');
  const parsed = new Map<string, Promise<Email>>();
  const parse = async (name: string) => PostalMime.parse(await readFile(path.join(folder, name)));
  return async (address: string) => {
    const names = existsSync(folder) ? (await readdir(folder)).filter((name) => name.endsWith('.eml')).sort() : [];
    for (const name of names) if (!parsed.has(name)) parsed.set(name, parse(name));
    const mails = await Promise.all(names.map((name) => parsed.get(name)!));
    return mails.filter((mail) => mail.to?.[0]?.address === address);
  };
}
