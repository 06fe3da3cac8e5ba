import { defaultFeedChoices } from '@deskhand/core';
import type { Eta } from 'eta';
import {
  mimes,
  createPublicResponse,
  type PublicResponse,
} from '../../../http/publicResponses';
import type { Site } from '../../feeds/site';
import type { Scheme } from './palette';
import { templates } from './templates';
import { themeCss } from './theme';

type Content = {
  title: string;
  /** For search engines and link previews. A page without it asks not to be indexed. */
  listing?: { url: string; summary: string };
  embedded?: Scheme;
  [name: string]: unknown;
};

let engine: Promise<Eta> | undefined;

async function loadEngine(): Promise<Eta> {
  const eta = new (await import('eta')).Eta();
  for (const [name, template] of Object.entries(templates)) {
    eta.loadTemplate(`@${name}`, template);
  }
  return eta;
}

/** Links between pages name no host, so they work under any name that reaches the server. */
export const pathOf = (url: string): string => new URL(url).pathname;

function mastheadOf({ name, settings, urlTo }: Site): object {
  const { logoFileId, privacyUrl } = settings;
  return {
    name,
    initial: [...name.toUpperCase()][0],
    path: pathOf(urlTo('getFeed')),
    logoPath: logoFileId && pathOf(urlTo('getLogo', logoFileId)),
    privacyUrl,
  };
}

export async function renderPage(
  template: 'careers' | 'job' | 'notice',
  site: Site | undefined,
  content: Content,
): Promise<PublicResponse> {
  const { color } = site?.settings ?? defaultFeedChoices;
  const eta = await (engine ??= loadEngine());
  const html = eta.render(`@${template}`, {
    ...content,
    agency: site && mastheadOf(site),
    themeCss: themeCss(color, content.embedded),
  });
  return createPublicResponse(mimes.html, html);
}
