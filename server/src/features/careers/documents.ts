import type { AnswerOf } from '@deskhand/core';
import type { Services } from '../../backend';
import { notFound } from '../../errors';
import {
  mimes,
  createPublicResponse,
  type PublicResponse,
} from '../../http/publicResponses';
import { listAdverts } from '../feeds/adverts';
import { nothingHere, type Site } from '../feeds/site';
import { getFile } from '../files/service';

export async function websiteFeed(site: Site): Promise<PublicResponse> {
  const { intro, color, logoFileId } = site.settings;
  const feed: AnswerOf<'getFeed'> = {
    agency: {
      name: site.name,
      intro,
      color,
      logoUrl: logoFileId && site.urlTo('getLogo', logoFileId),
      url: site.urlTo('getFeed'),
    },
    jobs: await listAdverts(site, 'publishToWebsite'),
  };
  return createPublicResponse(mimes.json, JSON.stringify(feed));
}

export async function sitemap(site: Site): Promise<PublicResponse> {
  const { create } = await import('xmlbuilder2');
  const adverts = await listAdverts(site, 'publishToWebsite');
  const urlset = create({ encoding: 'UTF-8' }).ele(
    'http://www.sitemaps.org/schemas/sitemap/0.9',
    'urlset',
  );
  for (const { url } of [{ url: site.urlTo('getFeed') }, ...adverts]) {
    urlset.ele('url').ele('loc').txt(url);
  }
  return createPublicResponse(mimes.xml, urlset.end());
}

/** Its address holds the file's id, so browsers may keep it for good. */
export async function logo(
  { files }: Services,
  { db, settings }: Site,
  fileId: string,
): Promise<PublicResponse> {
  if (fileId !== settings.logoFileId) {
    throw notFound(nothingHere);
  }
  const { mime, storageKey } = await getFile(db, fileId);
  return {
    ...createPublicResponse(mime, await files.read(storageKey)),
    headers: { 'cache-control': 'public, max-age=31536000, immutable' },
  };
}
