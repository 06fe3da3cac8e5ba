import {
  shortenEmail,
  type EmailMessage,
  type NewResume,
  type PersonType,
  type Thread,
} from '@deskhand/core';
import { defineTable, type Keyed, type Stored } from './table';

type ThreadRow = Omit<Stored<Thread>, 'unread'> & {
  unreadBy: string[];
};

type EmailRow = Omit<Stored<EmailMessage>, 'shortened'> & {
  /** The Message-IDs that it answers, oldest first. */
  references: string[];
  hasResume: boolean;
};

type EmailLinkRow = Keyed & {
  emailId: string;
  threadId: string;
  recordType: PersonType;
  recordId: string;
};

/** The id is the hash of a Message-ID that one of the thread's messages has or answers. */
type ThreadKeyRow = Keyed & { threadId: string };

/** A thread's place in one list, such as a member's unread mail, so that every list is a range of one index. */
type ThreadListingRow = Keyed & {
  list: string;
  threadId: string;
  lastAt: string;
};

export function threadShownTo(
  thread: ThreadRow,
  viewer: { id: string },
): Stored<Thread> {
  return { ...thread, unread: thread.unreadBy.includes(viewer.id) };
}

export const inboxTables = {
  threads: defineTable<ThreadRow>({
    entity: 'thread',
    encoded: {
      archived: 'boolean',
      hasResume: 'boolean',
      automatic: 'boolean',
      links: 'json',
      authorIds: 'json',
      unreadBy: 'json',
    },
    shownTo: threadShownTo,
  }),
  threadListings: defineTable<ThreadListingRow>({ encoded: {} }),
  threadKeys: defineTable<ThreadKeyRow>({ encoded: {} }),
  emails: defineTable<EmailRow>({
    entity: 'email',
    encoded: {
      to: 'json',
      cc: 'json',
      attachmentIds: 'json',
      references: 'json',
      automatic: 'boolean',
      hasResume: 'boolean',
      hasInvitation: 'boolean',
    },
    shownTo: shortenEmail,
  }),
  emailLinks: defineTable<EmailLinkRow>({ encoded: {} }),
  /** The id is a hash of a received message. It outlives the message, so erased mail is not stored again. */
  emailFingerprints: defineTable<Keyed>({ encoded: {} }),
  newResumes: defineTable<Stored<NewResume>>({
    entity: 'newResume',
    encoded: {},
  }),
};
