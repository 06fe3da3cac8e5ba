import type { FeedSettings, Webhook } from '@deskhand/core';
import { defineTable, type Keyed, type Stored } from './table';

type Moment = Keyed & { at: string };

export const feedTables = {
  feedSettings: defineTable<Stored<FeedSettings>>({
    entity: 'feedSettings',
    encoded: { indeed: 'boolean', linkedin: 'boolean', adzuna: 'boolean' },
  }),
  /** When a job first became public, under the job's id. */
  publications: defineTable<Moment>({ encoded: {} }),
  /** When a board's feed was last read, under the board's name. */
  boardReads: defineTable<Moment>({ encoded: {} }),
  webhooks: defineTable<Webhook>({ encoded: { enabled: 'boolean' } }),
};
