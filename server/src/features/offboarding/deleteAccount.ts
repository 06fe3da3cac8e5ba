import type { BodyOf } from '@deskhand/core';
import type { Backend } from '../../backend';
import type { Unscoped } from '../../db/database';
import { lockAddress } from '../../db/locks';
import type { MemberRow } from '../../db/tables/accounts';
import { write, type Actor } from '../../db/write';
import type { WriteTx } from '../../db/writeTx';
import type { Caller } from '../auth/sessions';
import { closeAgency } from './closeAgency';
import { removeMember } from './removeMember';

type Wishes = BodyOf<'deleteAccount'>;

const nameless = { name: '', email: '', signature: '', authUserId: null };

const actingAs = ({ agencyId, id }: MemberRow): Actor => ({
  agencyId,
  memberId: id,
});

async function leave(
  tx: WriteTx,
  member: MemberRow,
  { handOverTo, agencyName = '' }: Wishes,
): Promise<void> {
  const team = await tx.list('members', { status: 'active' });
  if (team.some(({ id }) => id !== member.id)) {
    await removeMember(tx, member.id, handOverTo);
  } else {
    await closeAgency(tx, agencyName);
  }
  await tx.update('members', member, nameless);
}

/** Removes the sign-in, and the name from their work in every team that they have been on. */
export async function deleteAccount(
  backend: Backend,
  { session, membership }: Caller,
  wishes: Wishes,
): Promise<void> {
  const { root } = backend.database;
  const removeSignIn = async (trx: Unscoped): Promise<void> => {
    await lockAddress(backend.database, trx, session.email);
    await trx
      .deleteFrom('sessions')
      .where('userId', '=', session.userId)
      .execute();
    await trx.deleteFrom('users').where('id', '=', session.userId).execute();
  };
  if (membership) {
    const { member } = membership;
    await write(
      backend,
      actingAs(member),
      tx => leave(tx, member, wishes),
      removeSignIn,
    );
  } else {
    await root.transaction().execute(removeSignIn);
  }
  const pastSeats = await root
    .selectFrom('members')
    .selectAll()
    .where('email', '=', session.email)
    .where('status', '=', 'removed')
    .execute();
  for (const seat of pastSeats) {
    await write(backend, actingAs(seat), tx =>
      tx.update('members', seat, nameless),
    );
  }
}
