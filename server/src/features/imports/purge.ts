import { daysToRestore } from '@deskhand/core';
import { dayMs } from '../../clock';
import type { ImportRow } from '../../db/tables/imports';
import type { WriteTx } from '../../db/writeTx';
import { scheduleTask, type Task } from '../../tasks/task';
import { purgeFile } from '../files/purge';
import type { RecordRow } from '../records/lookup';
import { purgeRejectedRows, listRejectedRows } from './rejectedRows';
import { couldBeResume } from './resumeSources';

type Payload = { importId: string };

const retryMs = 10_000;

/** A resume has gone on to a candidate or to New resumes, and a mailed file belongs to its mail. */
async function removeUploads(tx: WriteTx, run: ImportRow): Promise<void> {
  for (const file of await tx.findMany('files', run.fileIds)) {
    if (
      file.uploadedBy === run.memberId &&
      !file.candidateId &&
      !couldBeResume(file)
    ) {
      await purgeFile(tx, file);
    }
  }
  await (run.status === 'draft'
    ? tx.remove('imports', run.id)
    : tx.update('imports', run, { fileIds: [] }));
}

export const removeUploadsTask: Task<Payload> = {
  kind: 'removeImportUploads',
  slots: 1,
  run: ({ write }, { importId }) =>
    write(async tx => {
      const run = await tx.find('imports', importId);
      return run?.status === 'running'
        ? { againInMs: retryMs }
        : run && removeUploads(tx, run);
    }),
};

export const removeRejectedRowsTask: Task<Payload> = {
  kind: 'removeRejectedRows',
  slots: 1,
  run: ({ write }, { importId }) =>
    write(async tx => {
      const rows = await listRejectedRows(tx, importId);
      for (const { id } of rows) {
        await tx.remove('rejectedRows', id);
      }
      return rows.length > 0 ? { againInMs: 0 } : undefined;
    }),
};

/** Both are gone by the time the purge reaches anybody who was deleted after the import. */
export async function scheduleImportPurge(
  tx: WriteTx,
  importId: string,
): Promise<void> {
  await scheduleTask(tx, removeUploadsTask, { importId }, { delayMs: dayMs });
  await scheduleTask(
    tx,
    removeRejectedRowsTask,
    { importId },
    { delayMs: daysToRestore * dayMs },
  );
}

/** Deletes every uploaded sheet and ZIP, since any may contain the person. A running import's is deleted when it ends. */
export async function purgeRecordImports(
  tx: WriteTx,
  person: RecordRow<'candidate' | 'contact'>,
): Promise<void> {
  await purgeRejectedRows(tx, person);
  for (const run of await tx.list('imports')) {
    if (run.status === 'running') {
      await scheduleTask(tx, removeUploadsTask, { importId: run.id });
    } else if (run.fileIds.length > 0) {
      await removeUploads(tx, run);
    }
  }
}
