import { jobReference } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { Result } from '../../http/handlers';
import { getFile } from '../files/service';
import { addressesOf, listHolders, type Reachable } from '../records/addresses';
import { withAttachments } from './queries';
import { suggestJob } from './suggestJob';
import { getEmail } from './threads';

async function findKnownCandidate(
  db: AgencyDb,
  person: Reachable,
): Promise<Rows['candidates'] | null> {
  const holders = await listHolders(db, addressesOf(db, person));
  const candidates = await db.findMany(
    'candidates',
    holders.map(holder => holder.recordId),
  );
  return candidates.find(candidate => !candidate.deletedAt) ?? null;
}

async function findSuggestedJob(
  db: AgencyDb,
  email: Rows['emails'],
): Promise<Rows['jobs'] | null> {
  const jobs = await db.list('jobs', { status: 'open' });
  const openings = jobs.filter(job => !job.deletedAt);
  const subject = email.subject.toUpperCase();
  const quoted = openings.find(job => subject.includes(jobReference(job)));
  return quoted ?? suggestJob(openings, email) ?? null;
}

export async function showReview(
  db: AgencyDb,
  fileId: string,
  emailId: string | undefined,
): Promise<Result<'getResumeReview'>> {
  const file = await getFile(db, fileId);
  const reading = await db.find('fileTexts', fileId);
  const email = emailId ? await getEmail(db, emailId) : null;
  return {
    file,
    resume: reading ? { ...reading.resume, fileId } : null,
    email: email && (await withAttachments(db, email)),
    suggestedJob: email && (await findSuggestedJob(db, email)),
    knownCandidate: await findKnownCandidate(db, reading?.resume ?? {}),
  };
}
