import type { WriteTx } from '../../db/writeTx';
import { eraseEmail } from '../inbox/purge';
import { refreshThreadsOf } from '../inbox/threads';

/** Erases a candidate's interviews and every invitation email, since those contain the candidate's name. */
export async function eraseInterviews(
  tx: WriteTx,
  candidateId: string,
): Promise<void> {
  for (const { id, emailIdsByGuest } of await tx.list('interviews', {
    candidateId,
  })) {
    const emails = await tx.findMany(
      'emails',
      Object.values(emailIdsByGuest).flat(),
    );
    for (const email of emails) {
      await eraseEmail(tx, email);
    }
    await refreshThreadsOf(tx, emails);
    await tx.remove('interviews', id);
  }
}
