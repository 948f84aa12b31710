import { fileName } from '@fruit/domain/files';
import debounce from 'lodash.debounce';
import { endSession, useSession } from '@/stores/session';
import { ApiError } from '../api-error';
import { apiUrl, authHeaders } from '../http';
import { device } from './device';
import type { LocalFile, Progress, RemoteFile } from './types';

/** A download may take any time, as long as bytes keep arriving. */
export const STALL_MS = 45_000;

export interface DownloadOptions {
  signal?: AbortSignal;
  onProgress?(progress: Progress): void;
}

/** Fetches a file with the session's token. Every failure is an ApiError. */
export async function download(remote: RemoteFile, { signal, onProgress }: DownloadOptions = {}): Promise<LocalFile> {
  const { token } = useSession.getState();
  const name = fileName(remote.title, remote.mime);
  const stopper = new AbortController();
  const stopIfStalled = debounce(() => stopper.abort(), STALL_MS);
  signal?.addEventListener('abort', () => stopper.abort());
  if (signal?.aborted) stopper.abort();
  stopIfStalled();

  const result = await device
    .transfer({
      url: apiUrl(remote.path, remote.query),
      headers: authHeaders(),
      name,
      signal: stopper.signal,
      onProgress(progress) {
        stopIfStalled();
        onProgress?.(progress);
      },
    })
    .catch(() => Promise.reject(new ApiError({ code: stopper.signal.aborted ? 'timeout' : 'offline' })))
    .finally(stopIfStalled.cancel);

  if (token !== useSession.getState().token) throw new ApiError({ code: 'unauthenticated', status: 401 });
  if ('content' in result) return { name, mime: remote.mime, content: result.content };
  if (result.status === 401) endSession();
  throw ApiError.fromResponse(result.status, result.text);
}
