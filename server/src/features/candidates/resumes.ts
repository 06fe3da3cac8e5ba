import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { logActivity } from '../activity/log';
import { getResumeFile, type FileRow } from '../files/service';

/** Files a newly chosen resume among the candidate's versions. */
export async function keepResumeVersion(
  tx: WriteTx,
  { id, resumeFileId }: Rows['candidates'],
  before?: Rows['candidates'],
): Promise<void> {
  if (!resumeFileId || resumeFileId === before?.resumeFileId) {
    return;
  }
  const file = await getResumeFile(tx, resumeFileId);
  if (!file.candidateId) {
    await tx.update('files', file, { candidateId: id });
  }
  await logActivity(tx, {
    kind: 'resume_added',
    recordType: 'candidate',
    recordId: id,
    detail: { fileName: file.name },
  });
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
