import { ApiError, type careersRoutes } from '@deskhand/core';
import type { Handlers, PublicContext } from '../../http/handlers';
import type { PublicResponse } from '../../http/publicResponses';
import { findAdvert } from '../feeds/adverts';
import { getCachedResponse } from '../feeds/responseCache';
import { getSite, type Site } from '../feeds/site';
import { receiveApplication } from './applying/receive';
import { logo, sitemap, websiteFeed } from './documents';
import { careersPage } from './pages/careersPage';
import { jobPage } from './pages/jobPage';
import { refusalPage, thanksPage, withdrawnPage } from './pages/notices';

type Visit = PublicContext & { params: { feedToken: string } };

/** Finds the agency, and gives a browser any refusal as a page. */
async function onSite(
  { backend, visitor, params }: Visit,
  answer: (site: Site) => Promise<PublicResponse>,
): Promise<PublicResponse> {
  let site: Site | undefined;
  try {
    site = await getSite(backend, params);
    return await answer(site);
  } catch (error) {
    if (error instanceof ApiError && visitor.prefersHtml) {
      return refusalPage(site, error);
    }
    throw error;
  }
}

export const careersHandlers: Handlers<typeof careersRoutes> = {
  getFeed: ({ query, ...visit }) =>
    onSite(visit, site => {
      if (!visit.visitor.prefersHtml) {
        return getCachedResponse(site, 'json', () => websiteFeed(site));
      }
      const make = (): Promise<PublicResponse> => careersPage(site, query);
      return query.q
        ? make()
        : getCachedResponse(site, `page ${query.embed}`, make);
    }),
  getJobPage: visit =>
    onSite(visit, async site => {
      const { id } = visit.params;
      const advert = await findAdvert(site, id);
      return advert ? jobPage(site, advert) : withdrawnPage(site, id);
    }),
  applyForJob: visit =>
    onSite(visit, async site => {
      const { id } = visit.params;
      const advert = await findAdvert(site, id);
      return advert
        ? receiveApplication(visit, site, advert)
        : withdrawnPage(site, id);
    }),
  getThanksPage: visit => onSite(visit, thanksPage),
  getSitemap: visit =>
    onSite(visit, site =>
      getCachedResponse(site, 'sitemap', () => sitemap(site)),
    ),
  getLogo: visit =>
    onSite(visit, site => logo(visit.backend, site, visit.params.id)),
};
