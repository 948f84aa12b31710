import { ctx as routes } from 'expo-router/_ctx';
import { onResync } from '@/stores/connection';

/** Leaves the network and the processor to the first screen. */
const HEAD_START_MS = 1200;

async function loadAll(): Promise<void> {
  await Promise.allSettled(routes.keys().map((route): unknown => routes(route)));
  performance.mark('screens-preloaded');
}

/** On the web each screen is a file of its own, which must be here before the network goes. Returns its canceller. */
export function preloadScreens(): () => void {
  let timer = setTimeout(loadAll, HEAD_START_MS);
  // What has loaded is not fetched again, so this only repairs a preload that was cut off.
  const stopRetrying = onResync(() => {
    clearTimeout(timer);
    timer = setTimeout(loadAll, HEAD_START_MS);
  });
  return () => {
    clearTimeout(timer);
    stopRetrying();
  };
}
