import { findMappingGap, type SheetChoices } from '@deskhand/core';
import type { ImportRow } from '../../db/tables/imports';
import type { WriteTx } from '../../db/writeTx';
import { conflict, invalid } from '../../errors';
import { scheduleTask } from '../../tasks/task';
import { getFile } from '../files/service';
import { scheduleImportPurge } from './purge';
import { isZip } from './resumeSources';
import { refuseForeignTargets } from './sheet';
import { runImportTask, undoImportTask } from './tasks';

export async function addDraft(
  tx: WriteTx,
  fields: Pick<ImportRow, 'type' | 'memberId' | 'fileName' | 'fileIds'>,
): Promise<ImportRow> {
  const draft = await tx.insert('imports', {
    ...fields,
    createdAt: tx.now,
    status: 'draft',
    failure: null,
    choices: {},
    headings: [],
    total: 0,
    processed: 0,
    created: 0,
    updated: 0,
    skipped: 0,
    rejected: 0,
    waiting: 0,
    undone: 0,
    spared: 0,
  });
  await scheduleImportPurge(tx, draft.id);
  return draft;
}

/** Starting twice starts it once. */
export async function startImport(
  tx: WriteTx,
  draft: ImportRow,
  choices: Partial<SheetChoices> = {},
): Promise<ImportRow> {
  if (draft.status !== 'draft') {
    return draft;
  }
  if (choices.mapping && draft.type !== 'resumes') {
    refuseForeignTargets(draft.type, choices.mapping);
    const gap = findMappingGap(draft.type, choices.mapping);
    if (gap) {
      throw invalid('mapping', gap);
    }
  }
  await scheduleTask(tx, runImportTask, { importId: draft.id });
  return tx.update('imports', draft, { status: 'running', choices });
}

export async function startResumeImport(
  tx: WriteTx,
  memberId: string,
  picked: string[],
): Promise<ImportRow> {
  const fileIds = [...new Set(picked)];
  let fileName = null;
  for (const id of fileIds) {
    const file = await getFile(tx, id);
    // A resume is often named after its person, and this row outlives an erasure.
    fileName = fileIds.length === 1 && isZip(file) ? file.name : null;
  }
  return startImport(
    tx,
    await addDraft(tx, { type: 'resumes', memberId, fileName, fileIds }),
  );
}

/** An import that is still running stops where it is. */
export async function startUndo(
  tx: WriteTx,
  run: ImportRow,
): Promise<ImportRow> {
  if (run.status === 'draft') {
    throw conflict('import_not_started', "This import hasn't started yet.");
  }
  if (run.status === 'undoing' || run.status === 'undone') {
    return run;
  }
  await scheduleTask(tx, undoImportTask, {
    importId: run.id,
    memberId: tx.memberId,
  });
  return tx.update('imports', run, { status: 'undoing' });
}
