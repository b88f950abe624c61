// Keeps each version of the build in a cache of its own, and starts pages from the newest whole one.
// An old worker does so too, since Chromium can hold a new one back for minutes, even after skipWaiting().
const PAGE = '/index.html';
const HASHES = new Map(
  self.__WB_MANIFEST.map(({url, integrity}) => [`/${url}`, integrity]),
);

// The hash refuses another version's file, or a proxy's page in its place.
const requestFor = (path) =>
  new Request(path, {integrity: HASHES.get(path), cache: 'no-cache'});

async function storeVersion() {
  const name = crypto.randomUUID();
  const cache = await caches.open(name);
  const others = [...HASHES.keys()].filter((path) => path !== PAGE);
  try {
    const page = await fetch(requestFor(PAGE));
    await cache.addAll(others.map(requestFor));
    // Last, so that a version with a page is whole. A copy, since a redirected answer cannot open.
    await cache.put(PAGE, new Response(page.body, page));
  } catch (error) {
    await caches.delete(name);
    throw error;
  }
}

/** The newest stored `response` for a path, and the names of the caches `older` than its own. */
async function findNewest(path) {
  const older = await caches.keys();
  while (older.length > 0) {
    const response = await caches.match(path, {cacheName: older.pop()});
    if (response) return {response, older};
  }
  return {older};
}

async function removeOlderVersions() {
  const {older} = await findNewest(PAGE);
  await Promise.all(older.map((name) => caches.delete(name)));
}

self.addEventListener('install', (event) => event.waitUntil(storeVersion()));

// This comes once every page of the worker before has closed, so none needs its files any more.
self.addEventListener('activate', (event) =>
  event.waitUntil(Promise.all([removeOlderVersions(), self.clients.claim()])),
);

self.addEventListener('fetch', (event) => {
  const {origin, pathname} = new URL(event.request.url);
  const path = pathname === '/' ? PAGE : pathname;
  const isOfABuild = HASHES.has(path) || path.startsWith('/assets/');
  if (origin !== self.origin || !isOfABuild) return;
  event.respondWith(
    findNewest(path).then(({response}) => response ?? fetch(event.request)),
  );
});
