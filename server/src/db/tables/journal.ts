import type { Activity, Tally } from '@deskhand/core';
import { defineTable, type Keyed } from './table';

type ActivityRow = Omit<Activity, 'recordName' | 'jobTitle'> & {
  /** The count that this entry adds to, if any. */
  tally: Tally | null;
  /** `at`, then the order of writing, which tells entries of one instant apart. */
  position: string;
};

type ReceiptRow = Keyed & {
  requestHash: string;
  answer: string;
  createdAt: string;
};

type TaskRow = Keyed & {
  kind: string;
  payload: object;
  runAt: string;
  attempts: number;
};

/** One row for each write that phones need to hear of. */
export type ChangeRow = {
  agencyId: string;
  version: number;
  /** JSON: the ids that changed, by table. */
  touched: string;
  size: number;
};

/** What each write leaves beside the rows that it changed. */
export const journalTables = {
  activities: defineTable<ActivityRow>({ encoded: { detail: 'json' } }),
  receipts: defineTable<ReceiptRow>({ encoded: {} }),
  tasks: defineTable<TaskRow>({ encoded: { payload: 'json' } }),
};
