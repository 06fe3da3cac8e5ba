import type { Application, Stage, Stamps } from '@deskhand/core';
import { defineTable, type Stored } from './table';

export type ApplicationRow = Stored<Application> & {
  stamps: Stamps;
  /** Set while the candidate is deleted. */
  deletedAt: string | null;
};

export const pipelineTables = {
  stages: defineTable<Stored<Stage>>({
    entity: 'stage',
    encoded: { isTerminal: 'boolean', isInterview: 'boolean' },
  }),
  applications: defineTable<ApplicationRow>({
    entity: 'application',
    encoded: {
      candidate: 'json',
      previous: 'json',
      stamps: 'json',
    },
  }),
};
