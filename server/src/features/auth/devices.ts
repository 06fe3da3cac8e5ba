import type { AnswerOf } from '@deskhand/core';
import type { Backend } from '../../backend';
import { timeAfter } from '../../clock';
import { announce } from '../../db/signals';
import type { SessionRow } from '../../db/tables/accounts';
import { idleLimitMs } from './sessions';

export async function listSessions(
  { database, clock }: Backend,
  own: SessionRow,
): Promise<AnswerOf<'listSessions'>> {
  const others = await database.root
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', own.userId)
    .where('tokenHash', '!=', own.tokenHash)
    .where('lastSeenAt', '>=', timeAfter(clock.now(), -idleLimitMs))
    .orderBy('lastSeenAt', 'desc')
    .execute();
  // A session from a team that they have since left opens nothing.
  const working = others.filter(({ memberId }) => memberId === own.memberId);
  return {
    items: [own, ...working].map(session => ({
      ...session,
      current: session === own,
    })),
  };
}

export async function endOtherSessions(
  { database }: Backend,
  { userId, tokenHash, agencyId }: SessionRow,
): Promise<void> {
  await database.root
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', tokenHash)
    .execute();
  if (agencyId) {
    // A device that is waiting for changes learns of it at once.
    announce(database, agencyId);
  }
}
