import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import PostalMime from 'postal-mime';

/** Gives `mailsTo(address)`: what the server wrote for that address, oldest first. */
export function openOutbox(dataDir) {
  const folder = path.join(dataDir, 'outbox');
  const parsed = new Map();
  const parse = async (name) => PostalMime.parse(await readFile(path.join(folder, name)));
  return async (address) => {
    const names = existsSync(folder) ? (await readdir(folder)).filter((name) => name.endsWith('.eml')).sort() : [];
    for (const name of names) if (!parsed.has(name)) parsed.set(name, parse(name));
    const mails = await Promise.all(names.map((name) => parsed.get(name)));
    return mails.filter((mail) => mail.to[0].address === address);
  };
}
