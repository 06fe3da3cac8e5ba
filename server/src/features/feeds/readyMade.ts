import { LRUCache } from 'lru-cache';
import type { Shown } from '../../http/publicPages';
import type { Site } from './site';

const made = new LRUCache<string, { edition: string; shown: Shown }>({
  maxSize: 32 * 1024 * 1024,
  sizeCalculation: ({ shown }) => shown.content.length,
});

/** All that a page or feed depends on. The settings' version also moves whenever a public job does. */
function editionOf(site: Site): string {
  const { epoch, country, timeZone } = site.db.agency;
  return JSON.stringify([
    [epoch, site.settings.version],
    [site.name, country, timeZone, site.inboundAddress, site.urlTo('getFeed')],
  ]);
}

/** Makes a page or feed only if something public has changed since it was last made. */
export async function readyMade(
  site: Site,
  name: string,
  make: () => Promise<Shown>,
): Promise<Shown> {
  const key = `${site.db.agency.id} ${name}`;
  const edition = editionOf(site);
  const held = made.get(key);
  if (held?.edition === edition) {
    return held.shown;
  }
  const shown = await make();
  made.set(key, { edition, shown });
  return shown;
}
