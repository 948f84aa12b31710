import { fileName } from '@fruit/domain/files';
import { onSessionEnd, useSession } from '@/stores/session';
import { shelf } from './shelf';
import type { LocalFile, RemoteFile } from './types';

const keyOf = (id: string) => `${useSession.getState().member?.uid}/${id}`;

/** Keeps a downloaded file for the signed-in member, so that it opens offline. */
export const keepFile = (id: string, file: LocalFile) => shelf.put(keyOf(id), file);

export async function findKeptFile(
  id: string,
  { title, mime }: Pick<RemoteFile, 'title' | 'mime'>,
): Promise<LocalFile | undefined> {
  const name = fileName(title, mime);
  const content = await shelf.find(keyOf(id), name).catch(() => undefined);
  return content === undefined ? undefined : { name, mime, content };
}

export const forgetKeptFile = (id: string) => shelf.remove(keyOf(id));

onSessionEnd(() => void shelf.wipe().catch(() => undefined));
