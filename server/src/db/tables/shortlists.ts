import type { Interview, Stamps, Submission } from '@deskhand/core';
import { defineTable, type Stored } from './table';

type SubmissionRow = Stored<Submission> & {
  /** The candidate's section of the email body, stored so that erasure can remove it. */
  summary: string;
};

type InterviewRow = Stored<Interview> & {
  /** Immutable, because calendar clients accept updates only from the original organizer. */
  organizerAddress: string;
  /** The iCalendar SEQUENCE, incremented on each update. */
  sequence: number;
  /** Invitation email ids by guest key, oldest first. */
  emailIdsByGuest: Record<string, string[]>;
  stamps: Stamps;
};

export const shortlistTables = {
  submissions: defineTable<SubmissionRow>({
    entity: 'submission',
    encoded: { contactIds: 'json' },
  }),
  interviews: defineTable<InterviewRow>({
    entity: 'interview',
    encoded: {
      invitesCandidate: 'boolean',
      invitesOwner: 'boolean',
      contactIds: 'json',
      emailIdsByGuest: 'json',
      stamps: 'json',
    },
  }),
};
