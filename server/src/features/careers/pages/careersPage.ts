import { cleanText, type Advert, type QueryOf } from '@deskhand/core';
import type { PublicResponse } from '../../../http/publicResponses';
import { listAdverts } from '../../feeds/adverts';
import type { Site } from '../../feeds/site';
import { viewAdvert } from './advertView';
import { renderPage } from './render';

/** A shorter list is quicker to read than to search. */
const searchableFrom = 7;

function matchesQuery(advert: Advert, q: string): boolean {
  const { title, location, city, region, workplace, skills } = advert;
  const text = cleanText(
    [title, location, city, region, workplace, ...skills].join(' '),
  );
  return cleanText(q)
    .split(' ')
    .every(word => text.includes(word));
}

export async function careersPage(
  site: Site,
  { q = '', embed }: QueryOf<'getFeed'>,
): Promise<PublicResponse> {
  const all = await listAdverts(site, 'publishToWebsite');
  const found = all.filter(advert => matchesQuery(advert, q));
  const total = `${all.length} open ${all.length === 1 ? 'job' : 'jobs'}`;
  const intro =
    site.settings.intro || `See the jobs that ${site.name} is recruiting for.`;
  return renderPage('careers', site, {
    title: `Jobs · ${site.name}`,
    listing: { url: site.urlTo('getFeed'), summary: intro },
    embedded: embed,
    intro,
    q,
    searchable: q !== '' || all.length >= searchableFrom,
    count: q ? `${found.length} of ${total}` : total,
    jobs: found.map(advert => viewAdvert(site, advert)),
  });
}
