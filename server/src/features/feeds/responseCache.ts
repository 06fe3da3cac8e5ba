import { LRUCache } from 'lru-cache';
import type { PublicResponse } from '../../http/publicResponses';
import type { Site } from './site';

const responseCache = new LRUCache<
  string,
  { cacheVersion: string; response: PublicResponse }
>({
  maxSize: 32 * 1024 * 1024,
  sizeCalculation: ({ response }) => response.content.length,
});

/** Covers every input of a page or feed. `settings.version` also increments when a public job changes. */
function getCacheVersion(site: Site): string {
  const { epoch, country, timeZone } = site.db.agency;
  return JSON.stringify([
    [epoch, site.settings.version],
    [site.name, country, timeZone, site.inboundAddress, site.urlTo('getFeed')],
  ]);
}

/** Calls `render` only if the cached response is missing or stale. */
export async function getCachedResponse(
  site: Site,
  name: string,
  render: () => Promise<PublicResponse>,
): Promise<PublicResponse> {
  const key = `${site.db.agency.id} ${name}`;
  const cacheVersion = getCacheVersion(site);
  const cached = responseCache.get(key);
  if (cached?.cacheVersion === cacheVersion) {
    return cached.response;
  }
  const response = await render();
  responseCache.set(key, { cacheVersion, response });
  return response;
}
