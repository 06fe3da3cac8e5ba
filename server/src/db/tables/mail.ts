import type { Bounce, Template } from '@deskhand/core';
import { defineTable, type Keyed, type Stored } from './table';

/** What sending needs to know of an outgoing message. The message, this and its task share one id. */
type DeliveryRow = Keyed & {
  /** The recipients who do not have it yet. Nobody else is sent it again. */
  owedTo: string[];
  /** How many of its task's attempts are known to have failed. One more means that it is on its way. */
  failedAttempts: number;
  /** An iCalendar text and its METHOD. */
  invitation: { method: 'REQUEST' | 'CANCEL'; content: string } | null;
  /** The job whose timeline shows it. */
  jobId: string | null;
};

export const mailTables = {
  templates: defineTable<Stored<Template>>({ entity: 'template', encoded: {} }),
  deliveries: defineTable<DeliveryRow>({
    encoded: { owedTo: 'json', invitation: 'json' },
  }),
  bounces: defineTable<Stored<Bounce>>({ entity: 'bounce', encoded: {} }),
};
