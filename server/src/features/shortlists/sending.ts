import {
  summariseCandidate,
  redactKnownContactDetails,
  type BodyOf,
} from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { MemberRow } from '../../db/tables/accounts';
import type { WriteTx } from '../../db/writeTx';
import { notFound } from '../../errors';
import type { Result } from '../../http/handlers';
import { getClientAddresses } from '../contacts/recipients';
import { checkAttachments } from '../outgoing/attachments';
import { showOutgoing } from '../outgoing/queries';
import { queueEmail } from '../outgoing/queue';
import { findSurviving, getRecord } from '../records/lookup';

type Shortlist = BodyOf<'sendShortlist'>;
type Entry = {
  candidate: Rows['candidates'];
  resume: Rows['files'] | undefined;
  summary: string;
};

/** Throws if any application is missing, because the email body may name or count the candidates. */
async function getEntries(
  tx: WriteTx,
  jobId: string,
  cards: Shortlist['cards'],
): Promise<Entry[]> {
  // Keyed by candidate id, because two of the candidates may have been merged.
  const entries = new Map<string, Entry>();
  for (const { applicationId, remark, attachResume } of cards) {
    const card = await findSurviving(tx, 'applications', applicationId);
    if (card?.jobId !== jobId || card.deletedAt) {
      throw notFound('One of these candidates is no longer in this job.');
    }
    const candidate = await getRecord(tx, 'candidate', card.candidateId);
    const resume = attachResume
      ? await tx.find('files', candidate.resumeFileId ?? '')
      : undefined;
    const summary =
      summariseCandidate(candidate, remark) +
      (resume ? '\nResume attached' : '');
    entries.set(candidate.id, { candidate, resume, summary });
  }
  return [...entries.values()].map((entry, index, all) =>
    all.length > 1
      ? { ...entry, summary: `${index + 1}. ${entry.summary}` }
      : entry,
  );
}

export async function sendShortlist(
  tx: WriteTx,
  author: MemberRow,
  jobId: string,
  { id, contactIds, subject, bodyText, cards }: Shortlist,
): Promise<Result<'sendShortlist'>> {
  const job = await getRecord(tx, 'job', jobId);
  const entries = await getEntries(tx, job.id, cards);
  const to = await getClientAddresses(tx, job, contactIds);
  const attachmentIds = [
    ...new Set(entries.flatMap(({ resume }) => resume?.id ?? [])),
  ];
  await checkAttachments(tx, attachmentIds);
  // Only the candidates' details are redacted: the input may contain the sender's phone number.
  const redactCandidateDetails = (input: string): string =>
    entries.reduce(
      (text, { candidate }) => redactKnownContactDetails(text, candidate),
      input,
    );
  const email = await queueEmail(tx, {
    id,
    author,
    to,
    subject: redactCandidateDetails(subject),
    bodyText: [
      redactCandidateDetails(bodyText),
      ...entries.map(entry => entry.summary),
    ]
      .filter(Boolean)
      .join('\n\n'),
    attachmentIds,
    about: { recordType: 'contact', recordId: contactIds[0] ?? '' },
    jobId: job.id,
  });

  const submissions: Rows['submissions'][] = [];
  for (const { candidate, resume, summary } of entries) {
    submissions.push(
      await tx.insert('submissions', {
        jobId: job.id,
        candidateId: candidate.id,
        clientId: job.clientId,
        contactIds,
        memberId: author.id,
        emailId: email.id,
        resumeId: resume?.id ?? null,
        resumeName: resume?.name ?? null,
        sentAt: null,
        summary,
      }),
    );
  }
  return { email: await showOutgoing(tx, author, email), submissions };
}
