import { hash, randomBytes, randomUUID } from 'node:crypto';
import { ApiError } from '@deskhand/core';
import type { Backend } from '../../backend';
import { dayMs, hourMs, timeAfter } from '../../clock';
import type { Unscoped } from '../../db/database';
import { findSession } from '../../db/findSession';
import { writeForAddress } from '../../db/locks';
import type {
  AgencyRow,
  MemberRow,
  SessionRow,
} from '../../db/tables/accounts';

export type MembershipRows = { member: MemberRow; agency: AgencyRow };
export type Caller = {
  session: SessionRow;
  membership: MembershipRows | undefined;
};

export const idleLimitMs = 30 * dayMs;

const hashToken = (token: string): string => hash('sha256', token, 'base64url');

const signedOut = (): ApiError =>
  new ApiError(401, { code: 'signed_out', message: "You've been signed out." });

/** Not cached, so that a removed member's next request fails. */
export async function identify(
  { database, clock, log }: Backend,
  authorization = '',
): Promise<Caller> {
  const tokenHash = hashToken(authorization.replace(/^Bearer /i, ''));
  const { session, member, agency } = await findSession(
    database.root,
    tokenHash,
  );
  const now = clock.now();
  const idleMs = session
    ? now.getTime() - Date.parse(session.lastSeenAt)
    : Infinity;
  if (!session || idleMs > idleLimitMs) {
    throw signedOut();
  }
  const membership =
    member?.status === 'active' && agency ? { member, agency } : undefined;
  if (session.agencyId && !membership) {
    throw signedOut();
  }
  if (idleMs > hourMs) {
    await database.root
      .updateTable('sessions')
      .set({ lastSeenAt: now.toISOString() })
      .where('tokenHash', '=', tokenHash)
      .execute()
      // Records can still be read while the disk is full.
      .catch(err => log.error({ err }, 'A session could not be extended'));
  }
  return { session, membership };
}

export function requireMembership({ membership }: Caller): MembershipRows {
  if (!membership) {
    throw new ApiError(401, {
      code: 'no_agency',
      message: 'Create or join an agency first.',
    });
  }
  return membership;
}

export function findActiveMember(
  db: Unscoped,
  email: string,
): Promise<MemberRow | undefined> {
  return db
    .selectFrom('members')
    .selectAll()
    .where('email', '=', email)
    .where('status', '=', 'active')
    .executeTakeFirst();
}

/** Returns the token. Only its hash is stored. */
export async function startSession(
  { database, clock }: Backend,
  email: string,
  device: string | undefined,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const now = clock.now().toISOString();
  await writeForAddress(database, email, async trx => {
    const user = await trx
      .insertInto('users')
      .values({ id: randomUUID(), email, createdAt: now })
      .onConflict(known => known.column('email').doUpdateSet({ email }))
      .returning('id')
      .executeTakeFirstOrThrow();
    const member = await findActiveMember(trx, email);
    await trx
      .deleteFrom('sessions')
      .where('lastSeenAt', '<', timeAfter(now, -idleLimitMs))
      .execute();
    await trx
      .insertInto('sessions')
      .values({
        tokenHash: hashToken(token),
        userId: user.id,
        email,
        agencyId: member?.agencyId ?? null,
        memberId: member?.id ?? null,
        device: device || null,
        createdAt: now,
        lastSeenAt: now,
      })
      .execute();
  });
  return token;
}

/** Lets the user's devices that are still on "Set up your desk" into the agency. */
export async function admitSessions(
  trx: Unscoped,
  userId: string,
  agencyId: string,
  memberId: string,
): Promise<void> {
  await trx
    .updateTable('sessions')
    .set({ agencyId, memberId })
    .where('userId', '=', userId)
    .where('agencyId', 'is', null)
    .execute();
}

export async function endSession(
  { database }: Backend,
  { tokenHash }: SessionRow,
): Promise<void> {
  await database.root
    .deleteFrom('sessions')
    .where('tokenHash', '=', tokenHash)
    .execute();
}
