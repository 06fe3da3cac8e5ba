import type { ApiError } from '@deskhand/core';
import { dayMs, timeAfter } from '../../clock';
import type { Unscoped } from '../../db/database';
import type { MemberRow, SessionRow } from '../../db/tables/accounts';
import type { WriteTx } from '../../db/writeTx';
import { conflict, invalid } from '../../errors';
import { randomCode } from '../../crypto/randomCode';

export const inviteLifeDays = 7;

export const noInvite = { inviteCode: null, inviteExpiresAt: null };

const inviteNotValid = (): ApiError =>
  invalid('inviteCode', "That invite code isn't valid.", 'invalid_invite');

const bare = (code: string): string =>
  code.toUpperCase().replace(/[^A-Z\d]/g, '');

export function addFounder(
  tx: WriteTx,
  id: string,
  { userId, email }: SessionRow,
  name: string,
): Promise<MemberRow> {
  return tx.insert('members', {
    id,
    authUserId: userId,
    name,
    email,
    signature: '',
    role: 'manager',
    status: 'active',
    ...noInvite,
  });
}

/** Inviting an address again replaces its code. */
export async function inviteMember(
  tx: WriteTx,
  email: string,
): Promise<MemberRow> {
  const existing = (await tx.list('members', { email })).find(
    member => member.status !== 'removed',
  );
  if (existing?.status === 'active') {
    throw conflict(
      'already_member',
      'This person is already on your team.',
      existing.id,
    );
  }
  const invite = {
    inviteCode: `${randomCode(4)}-${randomCode(4)}`,
    inviteExpiresAt: timeAfter(tx.now, inviteLifeDays * dayMs),
  };
  return existing
    ? tx.update('members', existing, invite)
    : tx.insert('members', {
        authUserId: null,
        name: '',
        email,
        signature: '',
        role: 'recruiter',
        status: 'invited',
        ...invite,
      });
}

/** A code works only for the address it was made for, so a forwarded one opens nothing. */
export async function getInvite(
  db: Unscoped,
  email: string,
  typedCode: string,
): Promise<MemberRow> {
  const seats = await db
    .selectFrom('members')
    .selectAll()
    .where('email', '=', email)
    .execute();
  const invite = seats.find(
    ({ inviteCode }) => inviteCode && bare(inviteCode) === bare(typedCode),
  );
  if (!invite) {
    throw inviteNotValid();
  }
  return invite;
}

export async function acceptInvite(
  tx: WriteTx,
  id: string,
  { userId }: SessionRow,
  name: string,
): Promise<MemberRow> {
  const invite = await tx.find('members', id);
  if (!invite?.inviteExpiresAt || invite.inviteExpiresAt < tx.now) {
    throw inviteNotValid();
  }
  return tx.update('members', invite, {
    authUserId: userId,
    name,
    status: 'active',
    ...noInvite,
  });
}
