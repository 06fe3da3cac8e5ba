import type { WriteTx } from '../../db/writeTx';

/** For a candidate or job that is already deleted, so no board still counts these cards. */
export async function purgeCards(
  tx: WriteTx,
  holder: { candidateId: string } | { jobId: string },
): Promise<void> {
  for (const { id } of await tx.list('applications', holder)) {
    await tx.remove('applications', id);
  }
}
