import type { MemberRow } from '../../db/tables/accounts';
import type { WriteTx } from '../../db/writeTx';
import { noInvite } from '../members/invites';
import { changeMember, getActiveMember } from '../members/service';
import { cancelMailOf } from '../outgoing/outbox';
import { handOver } from './handOver';

export async function removeMember(
  tx: WriteTx,
  id: string,
  heirId: string | undefined,
): Promise<MemberRow> {
  const removed = await changeMember(tx, id, {
    status: 'removed',
    ...noInvite,
  });
  if (heirId) {
    await getActiveMember(tx, heirId);
  }
  // An invitee never signed in, so holds nothing.
  if (removed.authUserId) {
    await cancelMailOf(tx, id);
    await handOver(tx, { leaverId: id, heirId: heirId ?? tx.memberId });
  }
  return removed;
}
