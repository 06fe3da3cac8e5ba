import * as z from 'zod';
import { defineRoutes } from '../api/route';
import { line } from '../records/fields';
import { advertSchema } from './advert';
import { applicantSchema } from './applicant';
import type { JobBoard } from './boards';
import { logoLimits } from './feedSettings';

const shown = { method: 'GET', access: 'public', response: 'file' } as const;
const page = { ...shown, shows: ['text/html'] } as const;
const xml = { ...shown, shows: ['application/xml'] } as const;

export const careersRoutes = defineRoutes({
  getFeed: {
    ...page,
    summary:
      'The open jobs published to the website; the careers page if the request prefers HTML',
    path: '/feed/:feedToken',
    query: z.object({
      q: line().optional(),
      embed: z.enum(['light', 'dark']).optional(),
    }),
    response: z.object({
      agency: z.object({
        name: z.string(),
        intro: z.string(),
        color: z.string(),
        logoUrl: z.string().nullable(),
        url: z.string(),
      }),
      jobs: z.array(advertSchema),
    }),
  },
  getJobPage: {
    ...page,
    summary: "One job's page, with JobPosting data; 410 once it is withdrawn",
    path: '/feed/:feedToken/jobs/:id',
  },
  applyForJob: {
    ...page,
    summary: 'Apply with a PDF or Word resume of up to 10 MB',
    method: 'POST',
    path: '/feed/:feedToken/jobs/:id',
    form: applicantSchema,
    status: 303,
  },
  getThanksPage: {
    ...page,
    summary: 'The page that follows an application',
    path: '/feed/:feedToken/thanks',
  },
  getSitemap: {
    ...xml,
    summary: "The careers page and each job's page, for search engines",
    path: '/feed/:feedToken/sitemap.xml',
  },
  getLogo: {
    ...shown,
    summary: "The agency's logo",
    path: '/feed/:feedToken/logo/:id',
    shows: logoLimits.mimes,
  },
});

export const boardFeedRoutes = defineRoutes({
  getIndeedFeed: {
    ...xml,
    summary: "The open jobs for job boards, in Indeed's format",
    path: '/feed/:feedToken/indeed.xml',
  },
  getLinkedInFeed: {
    ...xml,
    summary: "The open jobs for job boards, in LinkedIn's format",
    path: '/feed/:feedToken/linkedin.xml',
  },
  getAdzunaFeed: {
    ...xml,
    summary: "The open jobs for job boards, in Adzuna's format",
    path: '/feed/:feedToken/adzuna.xml',
  },
});

export const feedRouteOf = {
  indeed: 'getIndeedFeed',
  linkedin: 'getLinkedInFeed',
  adzuna: 'getAdzunaFeed',
} as const satisfies Record<JobBoard, keyof typeof boardFeedRoutes>;
