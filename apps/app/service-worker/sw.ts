// Keeps the whole build on the device. A new version installs beside the old one and waits to be asked for, and the
// old one's files stay until no tab can still be running it.
import { API_PATH } from '@team-gantt/core/api/paths';
import { PrecacheController, PrecacheRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { languageOfChunk } from '../src/platform/catalog-chunks';
import type { WorkerRequest } from '../src/platform/updates.types';
import { catalogCache } from './catalogs';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const BUILD_FILES: PrecacheEntry[];

/** Addresses that the server answers itself: its own routes, and anything named like a file. */
const NOT_PAGES = [API_PATH, /^[^?]*\.\w+(\?|$)/];

const files = new PrecacheController();
files.addToCacheList(BUILD_FILES.filter(({ url }) => !languageOfChunk(url)));
const catalogs = catalogCache(BUILD_FILES.map(({ url }) => url).filter(languageOfChunk));

registerRoute(new PrecacheRoute(files));
registerRoute(new NavigationRoute(files.createHandlerBoundToURL('/index.html'), { denylist: NOT_PAGES }));
// A tab on an older version asks for its own chunks, which the server no longer has.
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && /^\/(_expo|assets)\//.test(url.pathname),
  async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
);

/** A tab that has just started runs this version. If it is the only one, nothing needs the older files. */
async function dropOldFiles(event: ExtendableEvent) {
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const { installing, waiting } = self.registration;
  // Workbox calls this clean-up `activate`. It would also drop the files of a version that is still to come.
  if (tabs.length === 1 && !installing && !waiting) await Promise.all([files.activate(event), catalogs.dropOld()]);
}

self.addEventListener('install', (event) => event.waitUntil(Promise.all([files.install(event), catalogs.renew()])));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', (event) => {
  const request = event.data as WorkerRequest;
  if (request === 'take-over') event.waitUntil(self.skipWaiting());
  if (typeof request === 'object') event.waitUntil(catalogs.keep(request.keepLanguage));
  if (request === 'tab-started') event.waitUntil(dropOldFiles(event));
});
