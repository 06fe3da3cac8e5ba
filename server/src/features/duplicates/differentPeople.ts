import type { BodyOf } from '@deskhand/core';
import type { WriteTx } from '../../db/writeTx';
import { getBoth } from './merge';

export async function markDifferent(
  tx: WriteTx,
  id: string,
  { otherId, different }: BodyOf<'markDifferent'>,
): Promise<Record<string, never>> {
  const [one, other] = await getBoth(tx, id, otherId);
  const [first, second] = one.id < other.id ? [one, other] : [other, one];
  const pair = { firstId: first.id, secondId: second.id };
  const [mark] = await tx.list('differentPeople', pair);
  if (different && !mark) {
    await tx.insert('differentPeople', pair);
  } else if (mark && !different) {
    await tx.remove('differentPeople', mark.id);
  }
  return {};
}
