import type { Page, PageQuery } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { readPage } from '../../db/paging';
import { memberShownTo, type MemberRow } from '../../db/tables/accounts';
import type { WriteTx } from '../../db/writeTx';
import { conflict, notFound } from '../../errors';

const notOnTeam = 'This person is not on your team.';

export async function listMembers(
  db: AgencyDb,
  viewer: MemberRow,
  query: PageQuery,
): Promise<Page<MemberRow>> {
  const page = await readPage(
    db.selectFrom('members').selectAll(),
    'email',
    'asc',
    query,
  );
  return {
    ...page,
    items: page.items.map(member => memberShownTo(member, viewer)),
  };
}

export async function getActiveMember(
  db: AgencyDb,
  id: string,
): Promise<MemberRow> {
  const member = await db.find('members', id);
  if (member?.status !== 'active') {
    throw notFound(notOnTeam);
  }
  return member;
}

/** Refuses a change that would leave the agency without a manager. */
export async function changeMember(
  tx: WriteTx,
  id: string,
  changes: Partial<MemberRow>,
): Promise<MemberRow> {
  const member = await tx.find('members', id);
  if (!member || member.status === 'removed') {
    throw notFound(notOnTeam);
  }
  const changed = await tx.update('members', member, changes);
  const managers = await tx.list('members', {
    role: 'manager',
    status: 'active',
  });
  if (managers.length === 0) {
    throw conflict('last_manager', 'Make someone else a manager first.');
  }
  return changed;
}
