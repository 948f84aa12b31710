// Keeps the web app's own files in the browser, so that it starts without a network. It never touches the API.
import { clientsClaim } from 'workbox-core';
import { matchPrecache, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];

const PATIENCE_SECONDS = 2;
const SERVER_PAGES = [/^\/api\//, /^\/openapi\.json/];

const keptPage = () => matchPrecache('/index.html');

// The server is asked first, so that a start after an upgrade runs the new app.
const page = new NetworkOnly({
  networkTimeoutSeconds: PATIENCE_SECONDS,
  plugins: [
    {
      handlerDidError: keptPage,
      // A proxy answers for a server that is down.
      fetchDidSucceed: async ({ response }) => (response.status >= 500 && (await keptPage())) || response,
    },
  ],
});

registerRoute(new NavigationRoute(page, { denylist: SERVER_PAGES }));
precacheAndRoute(APP_FILES);

// Waiting for every tab to close would leave an older app to open a newer one's offline copies.
void self.skipWaiting();
clientsClaim();
