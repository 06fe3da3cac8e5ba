import type { Import, SheetChoices } from '@deskhand/core';
import { defineTable, type Keyed } from './table';

export type ImportRow = Keyed &
  Import & {
    /** The uploads that it reads. Empty once they have been removed. */
    fileIds: string[];
    choices: Partial<SheetChoices>;
    headings: string[];
  };

/** What Undo needs to know of one saved record. It holds nothing about the person. */
export type ImportedRecord = {
  type: 'candidate' | 'contact' | 'client';
  id: string;
  noteIds: string[];
  /** Set if the record was there before: the fields that were empty, and the timeline entry for them. */
  filled?: { fields: string[]; activityId: string };
};

/** What one transaction of an import saved. Ids sort in the order of writing. */
type ImportBatchRow = Keyed & {
  importId: string;
  savedAt: string;
  records: ImportedRecord[];
  waitingFileIds: string[];
};

type RejectedRowRow = Keyed & {
  importId: string;
  number: number;
  reason: string;
  cells: string[];
  /** The cells' letters and digits, by which an erased person's rows are found. */
  gist: string;
};

export const importTables = {
  imports: defineTable<ImportRow>({
    encoded: { fileIds: 'json', choices: 'json', headings: 'json' },
  }),
  importBatches: defineTable<ImportBatchRow>({
    encoded: { records: 'json', waitingFileIds: 'json' },
  }),
  rejectedRows: defineTable<RejectedRowRow>({ encoded: { cells: 'json' } }),
};
