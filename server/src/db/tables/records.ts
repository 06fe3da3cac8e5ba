import type {
  Candidate,
  Client,
  Contact,
  Job,
  RecordType,
  Stamps,
} from '@deskhand/core';
import { defineTable, type Keyed, type Stored } from './table';

type Editable<Entity> = Stored<Entity> & { stamps: Stamps };

export type CandidateRow = Editable<Candidate>;

/** One email or phone of a person, in the form that look-ups compare. */
type AddressRow = Keyed & {
  recordType: 'candidate' | 'contact';
  recordId: string;
  address: string;
};

/** Exists while a record is deleted. */
type DeletionRow = Keyed & {
  recordType: RecordType;
  recordId: string;
  deletedAt: string;
  deletedBy: string | null;
  /** The client whose deletion took this contact or job along. */
  withClientId: string | null;
};

export const recordTables = {
  candidates: defineTable<CandidateRow>({
    entity: 'candidate',
    encoded: {
      skills: 'json',
      otherEmails: 'json',
      otherPhones: 'json',
      links: 'json',
      employments: 'json',
      education: 'json',
      languages: 'json',
      tags: 'json',
      doNotContact: 'boolean',
      stamps: 'json',
    },
  }),
  clients: defineTable<Editable<Client>>({
    entity: 'client',
    encoded: { stamps: 'json' },
  }),
  contacts: defineTable<Editable<Contact>>({
    entity: 'contact',
    encoded: { stamps: 'json' },
  }),
  jobs: defineTable<Editable<Job>>({
    entity: 'job',
    encoded: {
      skills: 'json',
      publishToWebsite: 'boolean',
      postToBoards: 'boolean',
      namesClient: 'boolean',
      stageCounts: 'json',
      stamps: 'json',
    },
  }),
  addresses: defineTable<AddressRow>({ encoded: {} }),
  deletions: defineTable<DeletionRow>({ encoded: {} }),
  /** The ids of rows removed for good, until their last traces have been scrubbed. */
  forgottenIds: defineTable<Keyed>({ encoded: {} }),
};
