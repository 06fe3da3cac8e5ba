import type { ApplicationRow } from './pipeline';
import type { CandidateRow } from './records';
import { defineTable, type Keyed } from './table';

/** Leads from the id of a merged-away candidate, or of a dropped card, to what took its place. */
type RedirectRow = Keyed & { targetId: string; survivorId: string };

/** What Undo needs, under the merged-away candidate's id. */
type MergeRow = Keyed & {
  survivorId: string;
  mergedAt: string;
  mergedBy: string | null;
  activityId: string;
  other: CandidateRow;
  /** The survivor, on either side of the merge. */
  before: CandidateRow;
  after: CandidateRow;
  /** The ids of the rows that passed to the survivor. */
  belongings: string[];
  droppedCards: ApplicationRow[];
  /** The ids of the messages linked to each, and of those whose main link was the other. */
  mail: { survivor: string[]; other: string[]; mainlyOther: string[] };
};

export const duplicateTables = {
  /** Under the id of each live candidate who has an employer. */
  nameKeys: defineTable<Keyed & { key: string }>({ encoded: {} }),
  /** The lower id comes first. */
  differentPeople: defineTable<Keyed & { firstId: string; secondId: string }>({
    encoded: {},
  }),
  redirects: defineTable<RedirectRow>({ encoded: {} }),
  merges: defineTable<MergeRow>({
    encoded: {
      other: 'json',
      before: 'json',
      after: 'json',
      belongings: 'json',
      droppedCards: 'json',
      mail: 'json',
    },
  }),
};
