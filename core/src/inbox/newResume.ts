import * as z from 'zod';
import type { FileRef } from '../records/fileRef';
import { syncedFields } from '../records/record';

/** A resume that nobody has saved or dismissed yet. Its id is the file's. */
export const newResumeSchema = z.object({
  ...syncedFields('newResume'),
  /** The person's, or else the file's. */
  name: z.string(),
  /** The message it came with, if it came by mail. */
  emailId: z.string().nullable(),
  createdAt: z.string(),
});

export type NewResume = z.infer<typeof newResumeSchema>;

/** Meant as a PDF or Word file, but locked, cut off, empty or too large, so it could be a resume. */
export function isUnreadableDocument(
  file: Pick<FileRef, 'unreadable' | 'mime' | 'name'>,
): boolean {
  return (
    file.unreadable &&
    (/pdf|word/.test(file.mime) || /\.(pdf|docx?)$/i.test(file.name))
  );
}
