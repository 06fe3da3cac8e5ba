import { setImmediate as nextTurn } from 'node:timers/promises';
import { blankCandidate, blankClient, blankContact } from '@deskhand/core';
import { isClosing } from '../../db/isClosing';
import type { ImportedRecord } from '../../db/tables/imports';
import type { WriteTx } from '../../db/writeTx';
import type { TaskContext } from '../../tasks/task';
import { logActivity } from '../records/activityLog';
import { purgeFile } from '../files/purge';
import { removeLink } from '../inbox/links';
import { saveAddresses } from '../records/addresses';
import { findRecord, type RecordRow } from '../records/lookup';
import { getRepository } from './repositories';
import { getImport } from './service';

const blanks: Record<string, unknown> = {
  ...blankCandidate,
  ...blankContact,
  ...blankClient,
};

/** All work on a record leaves an Activity, apart from changing a note and giving a client a contact or job. */
async function wasWorkedOn(
  tx: WriteTx,
  { type, id, noteIds, filled }: ImportedRecord,
  since: string,
): Promise<boolean> {
  const entries = await tx.list('activities', { recordId: id });
  const notes = await tx.findMany('notes', noteIds);
  const dependants =
    type === 'client' && !filled
      ? [
          ...(await tx.list('contacts', { clientId: id })),
          ...(await tx.list('jobs', { clientId: id })),
        ]
      : [];
  return (
    entries.some(entry => entry.at > since) ||
    notes.some(note => note.editedAt || note.pinned || note.dueOn) ||
    dependants.some(dependant => !dependant.deletedAt)
  );
}

/** Deleted, and purged like any other, but not listed among the few that people deleted by hand. */
async function takeBackRecord(
  tx: WriteTx,
  { type }: ImportedRecord,
  record: RecordRow<ImportedRecord['type']>,
): Promise<void> {
  await getRepository(type).change(tx, record, { deletedAt: tx.now });
  if (type === 'client') {
    return;
  }
  // Mail from before the import must not be purged with the person.
  await saveAddresses(tx, type, { id: record.id });
  for (const link of await tx.list('emailLinks', { recordId: record.id })) {
    await removeLink(tx, link);
  }
}

async function takeBackFill(
  tx: WriteTx,
  { type, noteIds, filled }: Required<ImportedRecord>,
  record: RecordRow<ImportedRecord['type']>,
): Promise<void> {
  const notes = await tx.findMany('notes', noteIds);
  for (const { id } of notes) {
    await tx.remove('notes', id);
  }
  await tx.remove('activities', filled.activityId);
  await getRepository(type).change(tx, record, {
    ...Object.fromEntries(filled.fields.map(field => [field, blanks[field]])),
    ...('noteCount' in record && {
      noteCount: record.noteCount - notes.length,
    }),
  });
}

/** Latest first, so that contacts go before the clients made for them. Says whether there may be more. */
async function undoLastBatch(tx: WriteTx, importId: string): Promise<boolean> {
  const run = await getImport(tx, importId);
  const batch = await tx
    .selectFrom('importBatches')
    .selectAll()
    .where('importId', '=', importId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!batch) {
    if (run.status === 'undoing') {
      await tx.update('imports', run, { status: 'undone' });
      await logActivity(tx, {
        kind: 'import_undone',
        recordType: null,
        recordId: null,
        detail: { records: run.type, count: run.created },
      });
    }
    return false;
  }
  let { undone, spared } = run;
  for (const imported of batch.records.reverse()) {
    const { type, id, filled } = imported;
    const record = await findRecord(tx, type, id);
    if (!record || record.deletedAt) {
      continue;
    }
    if (await wasWorkedOn(tx, imported, batch.savedAt)) {
      spared += 1;
    } else {
      await (filled
        ? takeBackFill(tx, { ...imported, filled }, record)
        : takeBackRecord(tx, imported, record));
      undone += 1;
    }
  }
  for (const file of await tx.findMany('files', batch.waitingFileIds)) {
    if (file.uploadedBy && !file.candidateId) {
      await tx.remove('newResumes', file.id);
      await purgeFile(tx, file);
      undone += 1;
    }
  }
  await tx.remove('importBatches', batch.id);
  await tx.update('imports', run, { undone, spared });
  return true;
}

export async function undoImport(
  { db, write }: TaskContext,
  { importId, memberId }: { importId: string; memberId: string | null },
): Promise<{ againInMs: number } | undefined> {
  while (await write(tx => undoLastBatch(tx, importId), memberId)) {
    if (isClosing(db)) {
      return { againInMs: 0 };
    }
    await nextTurn();
  }
  return undefined;
}
