/* global BUILD, caches, clients, self */

// Keeps the app's own files so that it opens with no connection. Records never pass through here.

const cacheName = `deskhand-${BUILD.id}`;
const pageTimeoutMs = 3_000;

const findKept = request =>
  caches.match(request, { cacheName, ignoreVary: true });

async function keepBuild() {
  const cache = await caches.open(cacheName);
  await cache.addAll(BUILD.files);
  await self.skipWaiting();
}

async function dropOtherBuilds() {
  const others = (await caches.keys()).filter(name => name !== cacheName);
  await Promise.all(others.map(name => caches.delete(name)));
  await clients.claim();
}

/** The page comes from the server whenever that answers, so an upgrade shows at the next load. */
async function loadPage(request) {
  const fresh = fetch(request);
  const answer = await Promise.race([
    fresh.catch(() => undefined),
    new Promise(resolve => setTimeout(resolve, pageTimeoutMs)),
  ]);
  return answer?.status < 500
    ? answer
    : ((await findKept('index.html')) ?? fresh);
}

/** Other files are named after their content, so a kept one is never stale. */
async function loadFile(request) {
  return (await findKept(request)) ?? fetch(request);
}

async function openScreen(path) {
  const [tab] = await clients.matchAll({ type: 'window' });
  tab?.postMessage(path);
  await (tab ? tab.focus() : clients.openWindow(path));
}

self.addEventListener('install', event => event.waitUntil(keepBuild()));
self.addEventListener('activate', event => event.waitUntil(dropOtherBuilds()));

self.addEventListener('fetch', event => {
  const { request } = event;
  if (request.url.startsWith(self.registration.scope)) {
    event.respondWith(
      request.mode === 'navigate' ? loadPage(request) : loadFile(request),
    );
  }
});

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openScreen(event.notification.data));
});
