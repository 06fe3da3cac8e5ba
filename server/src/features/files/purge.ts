import type { WriteTx } from '../../db/writeTx';
import { scheduleTask } from '../../tasks/task';
import type { FileRow } from './service';
import { removeBytesTask } from './tasks';

/** Permanently deletes a file and its text. The stored bytes are deleted after the commit. */
export async function purgeFile(tx: WriteTx, file: FileRow): Promise<void> {
  await tx.remove('fileTexts', file.id);
  await tx.remove('files', file.id);
  await scheduleTask(tx, removeBytesTask, { storageKey: file.storageKey });
}

/** Takes a resume from its candidate. It passes to another who also uses it, or else is removed. */
export async function releaseResume(
  tx: WriteTx,
  file: FileRow,
  { keepMailed = false } = {},
): Promise<void> {
  const holders = await tx.list('candidates', { resumeFileId: file.id });
  const heir = holders.find(({ id }) => id !== file.candidateId);
  await (heir || (keepMailed && !file.uploadedBy)
    ? tx.update('files', file, { candidateId: heir?.id ?? null })
    : purgeFile(tx, file));
}

export async function purgeRecordFiles(
  tx: WriteTx,
  candidateId: string,
): Promise<void> {
  for (const file of await tx.list('files', { candidateId })) {
    await releaseResume(tx, file);
  }
}
