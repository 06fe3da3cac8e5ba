import type { AnswerOf, Candidate, ChoiceField } from '@deskhand/core';
import type { User } from '../../../dev/support';

type Named = { id: string };

export function merge(
  user: User,
  { id }: Named,
  other: Named,
  take?: ChoiceField[],
): Promise<Candidate> {
  return user.call('mergeCandidates', {
    params: { id },
    body: { otherId: other.id, take },
  });
}

export function undoMerge(
  user: User,
  { id }: Named,
  other: Named,
): Promise<AnswerOf<'undoMerge'>> {
  return user.call('undoMerge', {
    params: { id },
    body: { otherId: other.id },
  });
}

export function noteOn(
  user: User,
  { id }: Named,
  body: string,
): Promise<AnswerOf<'createNote'>> {
  return user.call('createNote', {
    body: { recordType: 'candidate', recordId: id, body },
  });
}

export function putInJob(
  user: User,
  candidate: Named,
  job: Named,
): Promise<AnswerOf<'createApplication'>> {
  return user.call('createApplication', {
    body: { jobId: job.id, candidateId: candidate.id },
  });
}
