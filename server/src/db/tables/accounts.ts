import type { Member } from '@deskhand/core';
import { defineTable, type Stored } from './table';

export type AgencyRow = {
  id: string;
  /** A small integer, which gives the agency its own range of the search index. */
  number: number;
  name: string;
  /** The part of the inbound address before the @. */
  inboundName: string;
  feedToken: string;
  country: string | null;
  timeZone: string;
  currency: string;
  /** Counts the agency's write transactions. */
  version: number;
  /** Changes when versions start over, which voids every phone's cursor. */
  epoch: string;
  createdAt: string;
};

export type SessionRow = {
  tokenHash: string;
  userId: string;
  email: string;
  /** Set once, so that removing the member ends the session for good. */
  agencyId: string | null;
  memberId: string | null;
  device: string | null;
  createdAt: string;
  lastSeenAt: string;
};

/** The tables that belong to no agency. */
export type AccountRows = {
  users: { id: string; email: string; createdAt: string };
  signInCodes: {
    id: string;
    email: string;
    /** Null once used or replaced. */
    codeHash: string | null;
    wrongTries: number;
    createdAt: string;
  };
  sessions: SessionRow;
  agencies: AgencyRow;
};

export type MemberRow = Stored<Member>;

export function memberShownTo(member: MemberRow, viewer: MemberRow): MemberRow {
  return viewer.role === 'manager' ? member : { ...member, inviteCode: null };
}

export const accountTables = {
  members: defineTable<MemberRow>({
    entity: 'member',
    encoded: {},
    shownTo: memberShownTo,
  }),
};
