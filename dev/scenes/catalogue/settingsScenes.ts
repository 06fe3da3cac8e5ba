import { tap } from '../../support/pageActions';
import type { Scene } from '../scene';
import { stubMailbox } from '../stubMailbox';

export const settingsScenes: Scene[] = [
  {
    name: 'more',
    path: '/app/more',
    expectedText: 'Pipeline stages',
  },
  {
    name: 'profile',
    path: '/app/more/profile',
    expectedText: 'This device',
  },
  {
    name: 'profile-form',
    path: '/app/more/profile-form',
    expectedText: 'Save profile',
  },
  {
    name: 'delete-account',
    path: '/app/more/delete-account',
    account: 'empty',
    expectedText: 'This also deletes',
  },
  {
    name: 'agency',
    path: '/app/more/agency',
    expectedText: 'Save details',
  },
  {
    name: 'about',
    path: '/app/more/about',
    expectedText: 'Your data',
  },
  {
    name: 'team',
    path: '/app/more/team',
    expectedText: 'Priya Nair',
  },
  {
    name: 'team-member-sheet',
    path: '/app/more/team',
    interact: page => tap(page, /^Priya Nair/),
    expectedText: 'Make manager',
  },
  {
    name: 'team-invite-sheet',
    path: '/app/more/team',
    interact: page => tap(page, 'Invite a teammate'),
    expectedText: 'Their work email',
  },
  {
    name: 'stages',
    path: '/app/more/stages',
    expectedText: 'Screening',
  },
  {
    name: 'templates',
    path: '/app/more/templates',
    expectedText: 'Book a call',
  },
  {
    name: 'template-form',
    path: '/app/more/template?id=:templateId',
    expectedText: 'Save template',
  },
  {
    name: 'triggers',
    path: '/app/more/triggers',
    expectedText: 'Moved to Offer',
  },
  {
    name: 'trigger-form',
    path: '/app/more/trigger?id=:triggerId',
    expectedText: 'Save trigger',
  },
  {
    name: 'feeds',
    path: '/app/more/feeds',
    expectedText: 'Indeed',
  },
  {
    name: 'board-feed',
    path: '/app/more/feeds/indeed',
    expectedText: 'Feed address',
  },
  {
    name: 'careers-settings',
    path: '/app/more/careers-page',
    expectedText: 'Save careers page',
  },
  {
    name: 'mailbox',
    path: '/app/more/mailbox',
    expectedText: 'Fastmail',
  },
  {
    name: 'mailbox-connected',
    path: '/app/more/mailbox',
    interact: page => stubMailbox(page),
    expectedText: 'Last checked',
  },
  {
    name: 'mailbox-failing',
    path: '/app/more/mailbox',
    interact: page =>
      stubMailbox(page, {
        status: 'needs_password',
        failure: 'The password was not accepted.',
        missed: [
          {
            uid: 7,
            reason: 'too_large',
            receivedAt: new Date().toISOString(),
            sizeBytes: 42_000_000,
          },
        ],
      }),
    expectedText: 'The password was not accepted.',
  },
  {
    name: 'mailbox-form',
    path: '/app/more/mailbox-form?provider=gmail',
    expectedText: 'App password',
  },
  {
    name: 'forwarding',
    path: '/app/more/forwarding',
    expectedText: 'Forward it instead',
  },
  {
    name: 'imports',
    path: '/app/more/imports',
    expectedText: 'Past imports',
  },
  {
    name: 'import-review',
    path: '/app/more/import-sheet/candidates/:csvFileId?fileName=list.csv',
    expectedText: 'Start import',
  },
  {
    name: 'import-result',
    path: '/app/more/import/:importId',
    expectedText: '3 candidates added',
  },
  {
    name: 'duplicates',
    path: '/app/more/duplicates',
    expectedText: 'Owen Pryce',
  },
  {
    name: 'merge',
    path: '/app/more/merge/:originalId/:duplicateId',
    expectedText: 'Choose what to keep',
  },
  {
    name: 'recently-deleted',
    path: '/app/more/deleted',
    expectedText: 'Rory Ellwood',
  },
  {
    name: 'sync',
    path: '/app/more/sync',
    expectedText: 'Everything is synced',
  },
];
