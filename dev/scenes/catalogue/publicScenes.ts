import { fill, tap } from '../../support/pageActions';
import type { Scene } from '../scene';

export const publicScenes: Scene[] = [
  {
    name: 'sign-in',
    path: '/app/',
    account: 'signedOut',
    expectedText: 'Your whole desk',
  },
  {
    name: 'sign-in-code',
    path: '/app/',
    account: 'signedOut',
    async interact(page) {
      await fill(page, 'Work email', 'robin@example.com');
      await tap(page, 'Sign in');
    },
    expectedText: 'Check your email',
  },
  {
    name: 'create-agency',
    path: '/app/',
    account: 'newcomer',
    expectedText: 'Set up your desk',
  },
  {
    name: 'join-agency',
    path: '/app/',
    account: 'newcomer',
    interact: page => tap(page, 'Join with a code', 'tab'),
    expectedText: 'Invite code',
  },
  {
    name: 'careers',
    path: '/feed/:feedToken',
    account: 'signedOut',
    expectedText: 'Senior Java Developer',
  },
  {
    name: 'careers-job',
    path: '/feed/:feedToken/jobs/:jobId',
    account: 'signedOut',
    expectedText: 'Send application',
  },
  {
    name: 'careers-thanks',
    path: '/feed/:feedToken/thanks',
    account: 'signedOut',
    expectedText: 'Thank you for applying',
  },
];
