import { useEffect } from 'react';
import { useAfterPaint } from '@/hooks/kit/useAfterPaint';
import { useOnline } from '@/stores/connection';

/** Has the browser keep the app's files. Fetching the rest of them waits for the first screen, so as not to slow it. */
export function useOfflineStart(firstScreenIsShown: boolean): void {
  const painted = useAfterPaint(firstScreenIsShown);
  const online = useOnline();
  useEffect(() => {
    // Browsers have no service workers on plain HTTP, and may refuse one in a private window.
    if (painted && online && !__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
  }, [painted, online]);
}
