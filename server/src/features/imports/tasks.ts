import { ApiError } from '@deskhand/core';
import type { WriteTx } from '../../db/writeTx';
import type { Task } from '../../tasks/task';
import { logActivity } from '../records/activityLog';
import { removeRejectedRowsTask, removeUploadsTask } from './purge';
import { importResumes } from './resumeImport';
import { getImport } from './service';
import { importSheet } from './sheetImport';
import { undoImport } from './undo';

const mostAttempts = 4;

/** Says whether the import is over. It is not if it broke off for a restart. */
async function conclude(
  tx: WriteTx,
  importId: string,
  failure: string | null,
): Promise<boolean> {
  const run = await getImport(tx, importId);
  if (run.status !== 'running') {
    return true;
  }
  if (!failure && run.processed < run.total) {
    return false;
  }
  await tx.update('imports', run, {
    status: failure ? 'failed' : 'done',
    failure,
  });
  if (run.created > 0) {
    await logActivity(tx, {
      kind: 'records_imported',
      recordType: null,
      recordId: null,
      detail: { records: run.type, count: run.created },
    });
  }
  return true;
}

export const runImportTask: Task<{ importId: string }> = {
  kind: 'runImport',
  slots: 2,
  async run(context, { importId }) {
    const run = await getImport(context.db, importId);
    let failure: string | null = null;
    try {
      if (run.status === 'running') {
        await (run.type === 'resumes' ? importResumes : importSheet)(
          context,
          run,
        );
      }
    } catch (err) {
      if (err instanceof ApiError) {
        failure = err.message;
      } else if (context.attempt < mostAttempts) {
        throw err;
      } else {
        context.services.log.error({ err }, 'An import failed');
        failure =
          'Something went wrong on the server. Import the file again to finish.';
      }
    }
    const isOver = await context.write(
      tx => conclude(tx, importId, failure),
      run.memberId,
    );
    return isOver ? undefined : { againInMs: 0 };
  },
};

export const undoImportTask: Task<Parameters<typeof undoImport>[1]> = {
  kind: 'undoImport',
  slots: 1,
  run: undoImport,
};

export const importTasks: Task<object>[] = [
  runImportTask,
  undoImportTask,
  removeUploadsTask,
  removeRejectedRowsTask,
];
