import type { RecordType } from '@deskhand/core';

const nouns = {
  candidate: 'Candidate',
  contact: 'Contact',
  client: 'Client',
  job: 'Job',
} as const;

/** Returns the route name for `verb` and record `type`, such as `deleteCandidate`. */
export function getRecordRoute<Verb extends string, Type extends RecordType>(
  verb: Verb,
  type: Type,
): `${Verb}${(typeof nouns)[Type]}` {
  return `${verb}${nouns[type]}`;
}
