import { tap } from '../../support/pageActions';
import type { Scene } from '../scene';

export const mailScenes: Scene[] = [
  {
    name: 'inbox',
    path: '/app/inbox',
    expectedText: 'Idris Calloway',
  },
  {
    name: 'outbox',
    path: '/app/inbox',
    interact: page => tap(page, /^Outbox/),
    expectedText: 'Failed to send',
  },
  {
    name: 'thread-resume',
    path: '/app/inbox/thread/:resumeThreadId',
    expectedText: 'Parse resume',
  },
  {
    name: 'thread-linked',
    path: '/app/inbox/thread/:contactThreadId',
    expectedText: 'We can see Hana',
  },
  {
    name: 'thread-failed',
    path: '/app/inbox/thread/:failedThreadId',
    expectedText: 'Retry',
  },
  {
    name: 'resume-review',
    path: '/app/inbox/review/:newResumeFileId?emailId=:resumeEmailId',
    expectedText: 'First name',
  },
  {
    name: 'new-resumes',
    path: '/app/inbox/new-resumes',
    expectedText: 'First name',
  },
  {
    name: 'compose',
    path: '/app/inbox/compose',
    expectedText: 'New email',
  },
  {
    name: 'compose-template-sheet',
    path: '/app/inbox/compose',
    interact: page => tap(page, 'Template'),
    expectedText: 'Book a call',
  },
];
