import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { notFound } from '../../errors';
import { logActivity, type NewActivity } from '../records/activityLog';
import { releaseResume } from '../files/purge';
import { getResumeFile, type FileRow } from '../files/service';

/** Files a newly chosen resume among the candidate's versions, and gives its timeline entry. */
export async function keepResumeVersion(
  tx: WriteTx,
  candidateId: string,
  fileId: string,
): Promise<NewActivity> {
  const file = await getResumeFile(tx, fileId);
  if (!file.candidateId) {
    await tx.update('files', file, { candidateId });
  }
  return {
    kind: 'resume_added',
    recordType: 'candidate',
    recordId: candidateId,
    detail: { fileName: file.name },
  };
}

/** The current resume, then the others, newest first. */
export async function listResumes(
  db: AgencyDb,
  { id, resumeFileId }: Rows['candidates'],
): Promise<FileRow[]> {
  const current = await db.findMany(
    'files',
    resumeFileId ? [resumeFileId] : [],
  );
  const earlier = (await db.list('files', { candidateId: id }))
    .filter(file => file.id !== resumeFileId)
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  return [...current, ...earlier];
}

/** Takes one version away, and gives those that are left. */
export async function dropResumeVersion(
  tx: WriteTx,
  candidate: Rows['candidates'],
  fileId: string,
): Promise<FileRow[]> {
  const versions = await listResumes(tx, candidate);
  const file = versions.find(({ id }) => id === fileId);
  if (!file) {
    throw notFound();
  }
  if (file.candidateId === candidate.id) {
    await releaseResume(tx, file, { keepMailed: true });
  }
  await logActivity(tx, {
    kind: 'record_updated',
    recordType: 'candidate',
    recordId: candidate.id,
    detail: { changes: [{ field: 'resume', from: file.name, to: null }] },
  });
  return versions.filter(version => version !== file);
}
