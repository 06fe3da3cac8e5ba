import type { Advert, FieldErrors } from '@deskhand/core';
import type { PublicResponse } from '../../../http/publicResponses';
import type { Site } from '../../feeds/site';
import { descriptionHtml } from '../../feeds/advertText';
import { viewAdvert } from './advertView';
import { jobPostingJson } from './jobPosting';
import { renderPage } from './render';

type RefusedForm = { typed: Record<string, string>; errors: FieldErrors };

export function consentSentence({ name }: Site): string {
  return `I agree that ${name} may keep my details and resume, and contact me about this job and others like it.`;
}

export function jobPage(
  site: Site,
  advert: Advert,
  form: RefusedForm = { typed: {}, errors: {} },
): Promise<PublicResponse> {
  const job = viewAdvert(site, advert);
  const facts = job.facts.concat(job.pay ? { icon: 'pay', text: job.pay } : []);
  const address = site.inboundAddress;
  return renderPage('job', site, {
    ...form,
    title: `${job.title} · ${site.name}`,
    listing: {
      url: job.url,
      summary: facts.map(fact => fact.text).join(' · '),
    },
    job,
    facts,
    descriptionHtml: descriptionHtml(advert),
    jobPosting: jobPostingJson(site, advert),
    consent: consentSentence(site),
    byEmail: address && {
      address,
      link: `mailto:${address}?subject=Application%20${job.reference}`,
    },
  });
}
