import { fileURLToPath } from 'node:url';
import type { Membership } from '@deskhand/core';
import type { Responses } from '../support';

/** Has one subdirectory per version, which must not change once that version is released. */
export const fixturesDirectory = fileURLToPath(
  new URL('fixtures', import.meta.url),
);

/** The contents of `release.json`, stored next to a version's database, files and backup. */
export type ReleaseFixture = {
  createdAt: string;
  serverUrl: string;
  token: string | undefined;
  membership: Membership;
  candidateId: string;
  jobId: string;
  responses: Responses;
  /** A phone's key-value storage, with cached records and `pendingChanges` in its outbox. */
  phoneStorage: Record<string, string>;
};

export const pendingChanges = {
  title: 'Ward Sister',
  noteBody: 'Written offline',
  stageName: 'Offer',
};
