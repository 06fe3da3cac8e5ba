import * as z from 'zod';
import { syncedFields } from './record';

export const maxResumeBytes = 10 * 1024 * 1024;
export const resumeTooLarge = 'A resume can be at most 10 MB.';

export const fileRefSchema = z.object({
  ...syncedFields('file'),
  name: z.string(),
  /** Judged by content, never by the name. */
  mime: z.string(),
  size: z.number(),
  storageKey: z.string(),
  /** Its text has been read. A file that is neither this nor `unreadable` is waiting its turn. */
  parsed: z.boolean(),
  /** Not a PDF or Word file, or one that is too large, locked or broken. */
  unreadable: z.boolean(),
  isResume: z.boolean(),
  /** The candidate whose resume this is, or once was. */
  candidateId: z.string().nullable(),
  createdAt: z.string(),
});

export type FileRef = z.infer<typeof fileRefSchema>;

export function awaitsReading(
  file: Pick<FileRef, 'parsed' | 'unreadable'>,
): boolean {
  return !file.parsed && !file.unreadable;
}
