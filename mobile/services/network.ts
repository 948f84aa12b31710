import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { requestResync, setReachable, useConnection } from '@/stores/connection';
import { apiUrl, http } from './http';
import { flushOfflineCopies } from './offline-copy';
import { realtime } from './realtime';

const PROBE_EVERY_MS = 3000;

/** Any request settles whether the server can be reached, so neither answer nor failure needs handling. */
const probe = () => void http.get('/health').catch(() => undefined);

/** Follows the network and the app's foreground. Returns the function that stops it. */
export function watchNetwork(): () => void {
  // The default check calls a third party, and a server on a local network needs no internet.
  NetInfo.configure({
    reachabilityUrl: apiUrl('/health'),
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) setReachable(false);
    else if (isInternetReachable !== null && isInternetReachable !== useConnection.getState().reachable) probe();
  });

  const probing = setInterval(() => useConnection.getState().reachable || probe(), PROBE_EVERY_MS);
  const stopReconnecting = useConnection.subscribe((now, before) => {
    if (now.reachable && !before.reachable) realtime.retryNow();
  });

  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') {
      realtime.retryNow();
      requestResync();
    } else {
      void flushOfflineCopies();
    }
  });

  return () => {
    stopNetInfo();
    clearInterval(probing);
    stopReconnecting();
    foreground.remove();
  };
}
