import { maxResumeBytes, resumeTooLarge } from '@deskhand/core';
import type { Services } from '../../backend';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { notFound, tooLarge } from '../../errors';
import { mayHaveCommitted } from '../../outages';
import { detectResumeFormat } from '../../resumes';
import { detectMime, resumeMimes } from './mime';

export type FileRow = Rows['files'];

/** A file whose bytes are safe, and which has no row yet. */
export type StoredFile = Pick<
  FileRow,
  'name' | 'mime' | 'size' | 'storageKey' | 'unreadable' | 'sender'
>;

type Arrival = { name: string; bytes: Uint8Array; sender?: FileRow['sender'] };

/** Slow, so it comes before the transaction that calls `addFile`. */
export async function storeBytes(
  { files }: Services,
  agencyId: string,
  { name, bytes, sender = null }: Arrival,
): Promise<StoredFile> {
  const format = detectResumeFormat(bytes);
  return {
    name,
    sender,
    size: bytes.length,
    mime: format ? resumeMimes[format] : await detectMime(bytes),
    unreadable: !format || bytes.length > maxResumeBytes,
    storageKey: await files.put(agencyId, bytes),
  };
}

/** Waits for the write that gives files their rows, and removes their bytes if it surely gave them none. */
export async function discardUnlessSaved<Result>(
  { files }: Services,
  stored: StoredFile[],
  writing: Promise<Result>,
  wereSaved: (result: Result) => boolean = () => true,
): Promise<Result> {
  const discard = (): Promise<unknown> =>
    Promise.all(stored.map(file => files.remove(file.storageKey)));
  const result = await writing.catch(async (error: unknown) => {
    if (!mayHaveCommitted(error)) {
      await discard();
    }
    throw error;
  });
  if (!wereSaved(result)) {
    await discard();
  }
  return result;
}

export function addFile(tx: WriteTx, stored: StoredFile): Promise<FileRow> {
  return tx.insert('files', {
    ...stored,
    parsed: false,
    isResume: false,
    candidateId: null,
    uploadedBy: tx.memberId,
    createdAt: tx.now,
  });
}

export async function getFile(db: AgencyDb, id: string): Promise<FileRow> {
  const file = await db.find('files', id);
  if (!file) {
    throw notFound('This file is no longer available.');
  }
  return file;
}

export async function getResumeFile(
  db: AgencyDb,
  id: string,
): Promise<FileRow> {
  const file = await getFile(db, id);
  if (file.size > maxResumeBytes) {
    throw tooLarge(resumeTooLarge);
  }
  return file;
}
