import type { ApiError } from '@deskhand/core';
import { notFound } from '../../../errors';
import type { PublicResponse } from '../../../http/publicResponses';
import { nothingHere, type Site } from '../../feeds/site';
import { renderPage } from './render';
import type { IconName } from './templates/layout';

async function notice(
  site: Site | undefined,
  status: number,
  content: { icon: IconName; title: string; detail: string },
): Promise<PublicResponse> {
  return { ...(await renderPage('notice', site, content)), status };
}

export function thanksPage(site: Site): Promise<PublicResponse> {
  return notice(site, 200, {
    icon: 'check',
    title: 'Thank you for applying',
    detail: `${site.name} has your application and your resume.`,
  });
}

/** Says nothing of the job, whose text is private again. One that was never public is simply not found. */
export async function withdrawnPage(
  site: Site,
  jobId: string,
): Promise<PublicResponse> {
  if (!(await site.db.find('publications', jobId))) {
    throw notFound(nothingHere);
  }
  return notice(site, 410, {
    icon: 'briefcase',
    title: 'This job is closed',
    detail: 'It is no longer taking applications.',
  });
}

export function refusalPage(
  site: Site | undefined,
  { status, problem }: ApiError,
): Promise<PublicResponse> {
  return notice(site, status, {
    icon: status === 404 ? 'pin' : 'clock',
    title: status === 404 ? 'Page not found' : 'Not sent yet',
    detail: problem.message,
  });
}
