import type { Page } from 'playwright-core';
import { expectText, tap } from '../../support/pageActions';
import type { Scene } from '../scene';

/** Long-presses a card, which starts selection mode. */
async function selectCard(page: Page): Promise<void> {
  await page.getByText('Noor Haddad').hover();
  await page.mouse.down();
  await expectText(page, '1 selected');
  await page.mouse.up();
}

export const jobScenes: Scene[] = [
  {
    name: 'jobs',
    path: '/app/jobs',
    expectedText: 'Senior Java Developer',
  },
  {
    name: 'board',
    path: '/app/jobs/job/:jobId',
    expectedText: 'Noor Haddad',
  },
  {
    name: 'board-interview-stage',
    path: '/app/jobs/job/:jobId',
    interact: page => tap(page, /^Interview, /),
    expectedText: 'Hana Novak',
  },
  {
    name: 'board-filter',
    path: '/app/jobs/job/:jobId',
    interact: page => tap(page, 'Filter and sort'),
    expectedText: 'Waiting a week',
  },
  {
    name: 'board-selection',
    path: '/app/jobs/job/:jobId',
    interact: selectCard,
    expectedText: '1 selected',
  },
  {
    name: 'move-sheet',
    path: '/app/jobs/job/:jobId',
    async interact(page) {
      await tap(page, /^Screening, /);
      await tap(page, /^Amara Osei/);
    },
    expectedText: 'Current stage',
  },
  {
    name: 'move-toast',
    path: '/app/jobs/job/:jobId',
    async interact(page) {
      await page.context().setOffline(true);
      await tap(page, /^Noor Haddad/);
      await tap(page, /^Move to Interview/);
    },
    expectedText: 'Undo',
  },
  {
    name: 'fill-job-dialog',
    path: '/app/jobs/job/:singleOpeningJobId',
    async interact(page) {
      await page.context().setOffline(true);
      await tap(page, /^Imran Sadiq/);
      await tap(page, /^Move to Placed/);
    },
    expectedText: 'Mark this job as filled?',
  },
  {
    name: 'job-details',
    path: '/app/jobs/job/:jobId?section=details',
    expectedText: 'Publish to website',
  },
  {
    name: 'job-status-sheet',
    path: '/app/jobs/job/:jobId?section=details',
    interact: page => tap(page, /^Status, /),
    expectedText: 'Change status',
  },
  {
    name: 'job-form',
    path: '/app/jobs/job-form?id=:jobId',
    expectedText: 'Save job',
  },
  {
    name: 'job-advert',
    path: '/app/jobs/advert/:jobId',
    expectedText: 'Save advert',
  },
  {
    name: 'add-candidates',
    path: '/app/jobs/add-candidates/:draftJobId',
    expectedText: 'Suggested',
  },
  {
    name: 'review-stage',
    path: '/app/jobs/review-stage/:jobId/:appliedStageId',
    expectedText: 'Skip',
  },
  {
    name: 'placement',
    path: '/app/jobs/placement/:jobId/:placedCardId',
    expectedText: 'Save placement',
  },
  {
    name: 'shortlist',
    path: '/app/jobs/shortlist/:jobId/:cardId',
    expectedText: 'Grace Whitlock',
  },
  {
    name: 'bulk-email',
    path: '/app/jobs/job/:jobId',
    async interact(page) {
      await selectCard(page);
      await tap(page, 'Email');
    },
    expectedText: 'Send 1 email',
  },
  {
    name: 'interview',
    path: '/app/jobs/interview/:jobId/:cardId',
    expectedText: 'Grace Whitlock',
  },
  {
    name: 'calendar-sheet',
    path: '/app/jobs/interview/:jobId/:cardId',
    interact: page => tap(page, 'Date'),
    expectedText: /^15$/,
  },
];
