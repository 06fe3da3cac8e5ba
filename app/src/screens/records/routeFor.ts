import type { RecordType } from '@deskhand/core';

const nouns = {
  candidate: 'Candidate',
  contact: 'Contact',
  client: 'Client',
  job: 'Job',
} as const;

/** The route that does the same thing for each type of record. */
export function routeFor<Verb extends string, Type extends RecordType>(
  verb: Verb,
  type: Type,
): `${Verb}${(typeof nouns)[Type]}` {
  return `${verb}${nouns[type]}`;
}
