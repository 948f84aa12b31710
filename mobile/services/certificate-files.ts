import type { CertificateSnapshot } from '@fruit/domain/orders/schema';
import { download, type DownloadOptions } from './files/download';
import { findKeptFile, forgetKeptFile, keepFile } from './files/kept';
import type { LocalFile } from './files/types';
import { flushOfflineCopies, offlineCopy } from './offline-copy';
import { queryClient } from './query-client';

const index = offlineCopy<CertificateSnapshot[]>('downloads');
let lastChange: Promise<unknown> = Promise.resolve();

/** The certificates whose files are on this device, latest download first. */
export const downloadsQuery = {
  queryKey: ['certificates', 'downloads'],
  queryFn: async () => (await index.load())?.value ?? [],
};

/** Changes take turns, so that two downloads that end together are both listed. */
function replaceInIndex(id: string, entries: CertificateSnapshot[]): Promise<unknown> {
  lastChange = lastChange.then(async () => {
    const others = (await downloadsQuery.queryFn()).filter((other) => other.id !== id);
    index.save(() => [...entries, ...others]);
    await flushOfflineCopies();
    void queryClient.invalidateQueries({ queryKey: downloadsQuery.queryKey });
  });
  return lastChange;
}

/** The file from this device, or else from the server, after which it is kept. A certificate's file never changes. */
export async function obtainCertificateFile(
  certificate: CertificateSnapshot,
  options: DownloadOptions,
): Promise<LocalFile> {
  const { id, title, mime } = certificate;
  const known = await findKeptFile(id, certificate);
  const file = known ?? (await download({ path: `/certificates/${id}/file`, title, mime }, options));
  // A device with no room left can still show the file.
  const kept = known ?? (await keepFile(id, file).catch(() => undefined));
  if (kept) await replaceInIndex(id, [certificate]);
  return kept ?? file;
}

export async function deleteDownload(id: string): Promise<void> {
  await forgetKeptFile(id);
  await replaceInIndex(id, []);
}
