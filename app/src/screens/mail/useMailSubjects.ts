import type { Candidate, Contact, Job, MailSubjects } from '@deskhand/core';
import { useAppSelector, useRead } from '../../hooks';
import { selectAgency, selectMe, selectRecords } from '../../redux/selectors';
import { senderFields } from '../../format/senderName';
import type { MailDraft } from './drafts';
import { selectPersonFinder } from './selectors';

export type DraftSubjects = Omit<MailSubjects, 'job'> & {
  job: Job | undefined;
  /** The first recipient's record. */
  person: Candidate | Contact | undefined;
};

/** What fills a draft's placeholders. */
export function useMailSubjects({
  to: [address],
  personId,
  jobId,
  replyToId,
}: MailDraft): DraftSubjects {
  const sender = useAppSelector(selectMe);
  const agency = useAppSelector(selectAgency);
  const person = useAppSelector(selectPersonFinder)(address ?? '', personId);
  const answered = useAppSelector(state => state.cache.email[replyToId ?? '']);
  const isKnownCandidate = person?.entity === 'candidate' && person.version > 0;
  const cards = useRead(
    'listCandidateApplications',
    isKnownCandidate ? { params: { id: person.id } } : undefined,
  ).data?.items;
  // For someone in two jobs, a guess could name the wrong client.
  const onlyJobId = cards?.length === 1 ? cards[0]?.jobId : undefined;
  const job = useAppSelector(
    state =>
      selectRecords(state).job[(jobId === undefined ? onlyJobId : jobId) ?? ''],
  );

  const known = { sender, agency, job, person };
  if (person) {
    return { ...known, [person.entity]: person };
  }
  if (!address) {
    return known;
  }
  const fromName = answered?.from === address ? answered.fromName : '';
  const stranger = senderFields({ from: address, fromName });
  return { ...known, candidate: stranger, contact: stranger };
}
