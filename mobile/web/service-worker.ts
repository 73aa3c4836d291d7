import { matchPrecache, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Every file of the web build, filled in by `scripts/web-app.ts`. */
declare const APP_FILES: { url: string; revision: string }[];
declare const self: { skipWaiting: () => Promise<void> };

const PAGE_TIMEOUT_MS = 3_000;

// The server's page comes first, so that a reload gets a new release.
registerRoute(
  new NavigationRoute(async ({ url }) => {
    const signal = AbortSignal.timeout(PAGE_TIMEOUT_MS);
    const page = await fetch(url, { signal }).catch(() => undefined);
    if (page?.ok && page.headers.has('X-Server-Time')) return page;
    return (await matchPrecache('index.html')) ?? Response.error();
  })
);
precacheAndRoute(APP_FILES);
void self.skipWaiting();
