import type { WriteTx } from '../../db/writeTx';
import { scheduleTask } from '../../tasks/task';
import type { FileRow } from './service';
import { removeBytesTask } from './tasks';

/** Removes a file and its text for good. The bytes go once the transaction has committed. */
export async function forgetFile(tx: WriteTx, file: FileRow): Promise<void> {
  await tx.remove('fileTexts', file.id);
  await tx.remove('files', file.id);
  await scheduleTask(tx, removeBytesTask, { storageKey: file.storageKey });
}

/** Removes every version of a candidate's resume, except one that another candidate also uses. */
export async function forgetFilesOf(
  tx: WriteTx,
  candidateId: string,
): Promise<void> {
  for (const file of await tx.list('files', { candidateId })) {
    const holders = await tx.list('candidates', { resumeFileId: file.id });
    const heir = holders.find(({ id }) => id !== candidateId);
    await (heir
      ? tx.update('files', file, { candidateId: heir.id })
      : forgetFile(tx, file));
  }
}
