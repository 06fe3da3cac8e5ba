import type { Mailbox } from '@deskhand/core';
import { defineTable, type Keyed } from './table';

export type MailboxRow = Keyed &
  Mailbox & {
    sealedPassword: string;
    connectedAt: string;
    /** Changes with the setup, so that a connection made before can no longer write. */
    revision: number;
    /** The server process that watches this mailbox. Another may acquire the lease after `leaseExpiresAt`. */
    leaseOwnerId: string | null;
    leaseExpiresAt: string;
    /** The UIDs below hold only while the folder reports this. */
    uidValidity: string;
    /** Every message up to here is stored, unwanted, or listed in `missed`. */
    lastUid: number;
    /** Messages from here on came while connected, and are wanted whatever their date. */
    firstNewUid: number;
  };

export const mailboxTables = {
  /** At most one row for each agency. */
  mailboxes: defineTable<MailboxRow>({ encoded: { missed: 'json' } }),
};
