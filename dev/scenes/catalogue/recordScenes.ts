import { fill, tap } from '../../support/pageActions';
import type { Scene } from '../scene';

export const recordScenes: Scene[] = [
  {
    name: 'candidate',
    path: '/app/search/candidate/:candidateId',
    expectedText: 'Senior Java Developer',
  },
  {
    name: 'candidate-notes',
    path: '/app/search/candidate/:candidateId?section=notes',
    expectedText: 'Strong on Kafka',
  },
  {
    name: 'candidate-emails',
    path: '/app/search/candidate/:candidateId?section=emails',
    expectedText: 'No emails yet',
  },
  {
    name: 'candidate-timeline',
    path: '/app/search/candidate/:candidateId?section=timeline',
    expectedText: 'Screening',
  },
  {
    name: 'candidate-menu',
    path: '/app/search/candidate/:candidateId',
    interact: page => tap(page, 'More actions'),
    expectedText: 'Change owner',
  },
  {
    name: 'candidate-add-to-job',
    path: '/app/search/candidate/:candidateId',
    interact: page => tap(page, 'Add to job'),
    expectedText: 'Finance Manager',
  },
  {
    name: 'candidate-form',
    path: '/app/search/candidate-form',
    expectedText: 'New candidate',
  },
  {
    name: 'candidate-form-invalid',
    path: '/app/search/candidate-form',
    async interact(page) {
      await fill(page, 'First name', 'Rosa');
      await tap(page, 'Save candidate');
    },
    expectedText: 'Email or phone required',
  },
  {
    name: 'candidate-form-duplicate',
    path: '/app/search/candidate-form',
    async interact(page) {
      await fill(page, 'First name', 'Amara');
      await fill(page, 'Email', 'amara.osei@example.com');
      await tap(page, 'Save candidate');
    },
    expectedText: 'Save anyway',
  },
  {
    name: 'candidate-form-work',
    path: '/app/search/candidate-form?id=:candidateId&section=work',
    expectedText: 'Still works here',
  },
  {
    name: 'resume',
    path: '/app/search/resume/:resumeFileId',
    expectedText: 'Experience',
  },
  {
    name: 'client',
    path: '/app/search/client/:clientId',
    expectedText: 'Grace Whitlock',
  },
  {
    name: 'client-contacts',
    path: '/app/search/client/:clientId/contacts',
    expectedText: 'Grace Whitlock',
  },
  {
    name: 'client-jobs',
    path: '/app/search/client/:clientId/jobs',
    expectedText: 'Senior Java Developer',
  },
  {
    name: 'client-form',
    path: '/app/search/client-form?id=:clientId',
    expectedText: 'Save client',
  },
  {
    name: 'client-delete-dialog',
    path: '/app/search/client/:clientId',
    async interact(page) {
      await tap(page, 'More actions');
      await tap(page, /^Delete/);
    },
    expectedText: /^(Can't delete|Delete) Larkfield/,
  },
  {
    name: 'contact',
    path: '/app/search/contact/:contactId',
    expectedText: 'Head of Engineering',
  },
  {
    name: 'contact-form',
    path: '/app/search/contact-form?id=:contactId',
    expectedText: 'Save contact',
  },
];
