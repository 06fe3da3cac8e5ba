import { ApiError, maxResumeBytes, resumeTooLarge } from '@deskhand/core';
import type { Services } from '../../backend';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { notFound } from '../../errors';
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
  const format = await detectResumeFormat(bytes);
  return {
    name,
    sender,
    size: bytes.length,
    mime: format ? resumeMimes[format] : await detectMime(bytes),
    unreadable: !format || bytes.length > maxResumeBytes,
    storageKey: await files.put(agencyId, bytes),
  };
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
    throw new ApiError(413, { code: 'too_large', message: resumeTooLarge });
  }
  return file;
}
