// `RELEASE` ({ id, paths }) is written above this line by add-service-worker.mjs.
const CACHE_PREFIX = 'garson-staff-';
const CACHE = CACHE_PREFIX + RELEASE.id;

self.addEventListener('install', (event) => {
  const requests = RELEASE.paths.map((path) => new Request(path, { cache: 'no-cache' }));
  event.waitUntil(
    caches
      .open(CACHE)
      .then((cache) => cache.addAll(requests))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  const isOld = (name) => name.startsWith(CACHE_PREFIX) && name !== CACHE;
  event.waitUntil(
    caches
      .keys()
      .then((names) => Promise.all(names.filter(isOld).map((name) => caches.delete(name))))
      .then(() => self.clients.claim()),
  );
});

// Only this release's own files are answered. The API, the panel and the guest menu share the origin and pass by.
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (event.request.method !== 'GET' || origin !== self.location.origin || !RELEASE.paths.includes(pathname)) return;
  event.respondWith(
    caches.match(pathname, { cacheName: CACHE, ignoreVary: true }).then((cached) => cached ?? fetch(event.request)),
  );
});
