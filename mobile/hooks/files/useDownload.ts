import { useEffect, useRef, useState } from 'react';
import { errorMessage } from '@/services/api-error';
import { device } from '@/services/files/device';
import { download, type DownloadOptions } from '@/services/files/download';
import type { Progress, RemoteFile } from '@/services/files/types';
import { showToast } from '@/stores/toast';

const toastFailure = (error: unknown) => showToast(errorMessage(error), 'danger');

/** One download at a time. Leaving the screen stops it. */
export function useDownload(onFailure = toastFailure) {
  const [progress, setProgress] = useState<Progress | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function run(task: (options: DownloadOptions) => Promise<unknown>): Promise<void> {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    setProgress({ received: 0, total: null });
    try {
      await task({ signal, onProgress: setProgress });
    } catch (error) {
      if (!signal.aborted) onFailure(error);
    }
    running.current = null;
    setProgress(null);
  }

  return {
    /** Null when nothing is being downloaded. */
    progress,
    run,
    /** Downloads, then opens the share sheet on a phone, or saves in a browser. */
    get: (remote: RemoteFile) => run(async (options) => device.handOver(await download(remote, options))),
    cancel: () => running.current?.abort(),
  };
}
