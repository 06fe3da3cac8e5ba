import type { Firing, Trigger, TriggerEvent } from '@deskhand/core';
import { defineTable, type Stored } from './table';

type FiringRow = Stored<Firing> & {
  triggerId: string;
  event: TriggerEvent;
  /** Names the very move or change of status that set it off. */
  cause: string;
  templateName: string;
  candidateId: string;
  jobId: string | null;
  /** Why it was skipped or cancelled. */
  reason: string | null;
  /** The day, in the agency's time zone, whose limit it counts towards. */
  countedOn: string | null;
  /** Orders firings, also within one write. */
  position: string;
};

export const triggerTables = {
  triggers: defineTable<Stored<Trigger>>({
    entity: 'trigger',
    encoded: { enabled: 'boolean' },
  }),
  firings: defineTable<FiringRow>({ entity: 'firing', encoded: {} }),
};
