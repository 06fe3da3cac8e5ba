import type { FileRef } from '@deskhand/core';
import type { ResumeDetails, ResumeHints } from '../../resumes';
import { defineTable, type Keyed, type Stored } from './table';

type FileRow = Stored<FileRef> & {
  /** Who mailed it, as evidence for the parser. */
  sender: NonNullable<ResumeHints['sender']> | null;
  /** Null for a file that came by mail. */
  uploadedBy: string | null;
};

/** What reading a file gave, under the file's id. */
type FileTextRow = Keyed & { text: string; resume: ResumeDetails };

export const fileTables = {
  files: defineTable<FileRow>({
    entity: 'file',
    encoded: {
      parsed: 'boolean',
      unreadable: 'boolean',
      isResume: 'boolean',
      sender: 'json',
    },
  }),
  fileTexts: defineTable<FileTextRow>({ encoded: { resume: 'json' } }),
};
