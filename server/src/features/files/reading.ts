import { awaitsReading } from '@deskhand/core';
import type { WriteTx } from '../../db/writeTx';
import type { ResumeReading } from '../../resumes';
import type { TaskContext } from '../../tasks/task';
import { indexRecord } from '../records/searchIndex';
import { getFile, type FileRow, type StoredFile } from './service';

const pendingReadings = new Map<string, Promise<ResumeReading>>();

/** A request and a task that want the same file at once share one reading. */
export function startReading(
  { db, services }: Pick<TaskContext, 'db' | 'services'>,
  { storageKey, name, sender }: StoredFile,
): Promise<ResumeReading> {
  const hints = {
    country: db.agency.country ?? '',
    fileName: name,
    sender: sender ?? undefined,
  };
  const reading =
    pendingReadings.get(storageKey) ??
    services.files
      .read(storageKey)
      .then(bytes => services.resumes.read(bytes, hints))
      .finally(() => pendingReadings.delete(storageKey));
  pendingReadings.set(storageKey, reading);
  return reading;
}

/** The first reading that succeeds stands. */
export async function saveReading(
  tx: WriteTx,
  fileId: string,
  reading: ResumeReading,
): Promise<FileRow> {
  const file = await getFile(tx, fileId);
  if (file.parsed) {
    return file;
  }
  if (reading.status === 'unreadable') {
    return tx.update('files', file, { unreadable: true });
  }
  const { text, resume, isResume } = reading;
  await tx.insert('fileTexts', { id: fileId, text, resume });
  for (const holder of await tx.list('candidates', { resumeFileId: fileId })) {
    await indexRecord(tx, 'candidate', holder);
  }
  return tx.update('files', file, {
    parsed: true,
    unreadable: false,
    isResume,
  });
}

/** The whole body of a task that reads a file. `afterwards` runs even if someone else read it first. */
export async function readInBackground(
  context: TaskContext,
  fileId: string,
  afterwards?: (tx: WriteTx, file: FileRow) => Promise<void>,
): Promise<void> {
  const found = await context.db.find('files', fileId);
  if (!found) {
    return;
  }
  const reading = awaitsReading(found) && (await startReading(context, found));
  await context.write(async tx => {
    const file = await (reading
      ? saveReading(tx, fileId, reading)
      : getFile(tx, fileId));
    await afterwards?.(tx, file);
    await tx.remove('tasks', context.taskId);
  });
}
