import { expectText, fill, tap } from '../../support/pageActions';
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
    name: 'loading-search',
    path: '/app/search',
    account: 'empty',
    apiFault: 'pending',
    expectedText: 'Search',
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
  {
    name: 'sync-conflict',
    path: '/app/search/candidate/:conflictCandidateId',
    async interact(page, { sample, pathParams }) {
      await page.context().setOffline(true);
      await expectText(page, "You're offline");
      await tap(page, 'Edit');
      await fill(page, 'Current title', 'Lead Data Analyst');
      await tap(page, 'Save candidate');
      await expectText(page, 'Waiting to sync');
      // Makes the gap between the two edits exceed any request latency.
      // `page.clock` is not used, because it would outlive this scene in the pooled page.
      await page.evaluate(
        '{ const getTime = Date.now; Date.now = () => getTime() + 60_000; }',
      );
      // Two edits, so that the title also changes when the scene runs again.
      for (const title of ['Analyst', 'Senior Data Analyst']) {
        await sample.manager.call('updateCandidate', {
          params: { id: pathParams.conflictCandidateId ?? '' },
          body: { title },
        });
      }
      await page.context().setOffline(false);
      await tap(page, 'Review');
    },
    expectedText: 'Keep theirs',
  },
];
