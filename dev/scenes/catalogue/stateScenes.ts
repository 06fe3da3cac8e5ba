import { tap } from '../../support/pageActions';
import type { Scene } from '../scene';

export const stateScenes: Scene[] = [
  {
    name: 'empty-search',
    path: '/app/search',
    account: 'empty',
    expectedText: 'No records yet',
  },
  {
    name: 'empty-jobs',
    path: '/app/jobs',
    account: 'empty',
    expectedText: 'No jobs yet',
  },
  {
    name: 'empty-inbox',
    path: '/app/inbox',
    account: 'empty',
    expectedText: 'No email yet',
  },
  {
    name: 'empty-activity',
    path: '/app/activity',
    account: 'empty',
    expectedText: 'No activity in this period',
  },
  {
    name: 'empty-board',
    path: '/app/jobs/job/:draftJobId',
    expectedText: 'No candidates yet',
  },
  {
    name: 'empty-bulk-email',
    path: '/app/search/bulk-email',
    expectedText: 'Nobody is selected',
  },
  {
    name: 'empty-results',
    path: '/app/search',
    interact: page => page.getByRole('searchbox').fill('astronaut'),
    expectedText: 'No matches',
  },
  {
    name: 'loading-jobs',
    path: '/app/jobs',
    account: 'empty',
    apiFault: 'pending',
    expectedText: 'Jobs',
  },
  {
    name: 'error-activity',
    path: '/app/activity',
    apiFault: 'error',
    expectedText: "Couldn't load activity",
  },
  {
    name: 'error-missing-record',
    path: '/app/search/candidate/00000000-0000-4000-8000-000000000000',
    expectedText: 'no longer available',
  },
  {
    name: 'offline-search',
    path: '/app/search',
    async interact(page) {
      await page.context().setOffline(true);
      await page.getByRole('searchbox').fill('leeds');
    },
    expectedText: 'Showing offline results',
  },
  {
    name: 'offline-sync',
    path: '/app/jobs/job/:jobId',
    async interact(page) {
      await page.context().setOffline(true);
      await tap(page, /^Noor Haddad/);
      await tap(page, /^Move to Screening/);
      await tap(page, 'Back');
      await tap(page, /^More/, 'tab');
      await tap(page, /^Sync/);
    },
    expectedText: 'Noor Haddad',
  },
];
