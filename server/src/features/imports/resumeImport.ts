import { awaitsReading, line, resumeTooLarge } from '@deskhand/core';
import { isClosing } from '../../db/isClosing';
import type { ImportRow } from '../../db/tables/imports';
import type { ResumeReading } from '../../resumes';
import { withReader, type Reader } from '../../sheets/readerProcess';
import type { ZipCalls } from '../../sheets/resumeZip.worker';
import type { TaskContext } from '../../tasks/task';
import { saveReading, startReading } from '../files/reading';
import {
  addFile,
  storeBytes,
  type FileRow,
  type StoredFile,
} from '../files/service';
import { saveInBatches, type Save } from './batches';
import { rejectRow } from './rejectedRows';
import { isZip } from './resumeSources';
import { findRejection, saveResume } from './savingResumes';
import { getImport } from './service';

type Entry = ReturnType<ZipCalls['open']>[number];

/** A file out of a ZIP has no row yet. */
type Arrival =
  | { file: FileRow | StoredFile; reading?: ResumeReading }
  | { name: string; reason: string };

const readTogether = 16;

async function arrive(
  context: TaskContext,
  file: FileRow | StoredFile,
): Promise<Arrival> {
  const reason = findRejection(file);
  if (reason) {
    return { name: file.name, reason };
  }
  return awaitsReading({ parsed: false, ...file })
    ? { file, reading: await startReading(context, file) }
    : { file };
}

async function* unpack(
  context: TaskContext,
  call: Reader<ZipCalls>,
  entries: Entry[],
): AsyncGenerator<Arrival[]> {
  const { db, services } = context;

  async function store(name: string, bytes: Uint8Array): Promise<Arrival> {
    const file = await storeBytes(services, db.agency.id, { name, bytes });
    if (findRejection(file)) {
      await services.files.remove(file.storageKey);
    }
    return arrive(context, file);
  }

  while (entries.length > 0) {
    const unpacked = [];
    for (const { path, tooLarge } of entries.splice(0, readTogether)) {
      unpacked.push({
        name: line().parse(path.slice(-200).replace(/.*[/\\]/s, '')),
        bytes: tooLarge ? undefined : await call('unpack', path),
        reason: tooLarge ? resumeTooLarge : "This file couldn't be unpacked.",
      });
    }
    const queue = await Promise.all(
      unpacked.map(({ name, bytes, reason }) =>
        bytes ? store(name, bytes) : { name, reason },
      ),
    );
    try {
      yield queue;
    } finally {
      // What is left in the queue when the import breaks off never got a row.
      for (const arrival of queue) {
        if ('file' in arrival) {
          await services.files.remove(arrival.file.storageKey);
        }
      }
    }
  }
}

function createSaver({ id: importId, processed }: ImportRow): Save<Arrival> {
  let number = processed;
  return async (batch, arrival) => {
    const { tx } = batch;
    number += 1;
    if ('reason' in arrival) {
      return rejectRow(tx, importId, {
        number,
        reason: arrival.reason,
        cells: [arrival.name],
      });
    }
    const { file, reading } = arrival;
    const row = 'id' in file ? file : await addFile(tx, file);
    return saveResume(
      batch,
      reading ? await saveReading(tx, row.id, reading) : row,
    );
  };
}

function withZip<Result>(
  { services }: TaskContext,
  { storageKey }: FileRow,
  work: (entries: Entry[], call: Reader<ZipCalls>) => Promise<Result>,
): Promise<Result> {
  return withReader<ZipCalls, Result>('resumeZip', async call =>
    work(await call('open', await services.files.read(storageKey)), call),
  );
}

export async function importResumes(
  context: TaskContext,
  { id, fileIds }: ImportRow,
): Promise<void> {
  const { db, write } = context;
  const uploads = [];
  let total = 0;
  for (const fileId of fileIds) {
    const file = await db.find('files', fileId);
    const count =
      file && isZip(file)
        ? await withZip(context, file, async entries => entries.length)
        : 1;
    uploads.push({ file, start: total, count });
    total += count;
  }
  await write(async tx =>
    tx.update('imports', await getImport(tx, id), {
      total,
      headings: ['File'],
    }),
  );

  async function* single(file: FileRow | undefined): AsyncGenerator<Arrival[]> {
    yield [
      file
        ? await arrive(context, file)
        : { name: '', reason: 'This file has been removed.' },
    ];
  }

  for (const { file, start, count } of uploads) {
    const run = await getImport(db, id);
    const done = run.processed - start;
    if (run.status !== 'running' || isClosing(db) || done < 0) {
      return;
    }
    const save = (pages: AsyncIterable<Arrival[]>): Promise<void> =>
      saveInBatches(context, run, pages, createSaver(run));
    if (done < count) {
      await (file && isZip(file)
        ? withZip(context, file, (entries, call) =>
            save(unpack(context, call, entries.slice(done))),
          )
        : save(single(file)));
    }
  }
}
