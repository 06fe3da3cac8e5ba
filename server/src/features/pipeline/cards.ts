import { cardCandidateSchema, sameValue, shiftCount } from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';

export function shiftJobCount(
  tx: WriteTx,
  job: Rows['jobs'],
  from: string | null,
  to: string | null,
): Promise<Rows['jobs']> {
  return tx.update('jobs', job, {
    stageCounts: shiftCount(job.stageCounts, from, to),
  });
}

/** Each card holds a copy of what it shows, so a board is read without a join. */
export async function refreshCards(
  tx: WriteTx,
  person: Rows['candidates'],
): Promise<void> {
  const candidate = cardCandidateSchema.parse(person);
  const { deletedAt } = person;
  for (const card of await tx.list('applications', {
    candidateId: person.id,
  })) {
    if (card.deletedAt === deletedAt && sameValue(card.candidate, candidate)) {
      continue;
    }
    await tx.update('applications', card, { candidate, deletedAt });
    const job =
      card.deletedAt !== deletedAt && (await tx.find('jobs', card.jobId));
    if (job) {
      await shiftJobCount(
        tx,
        job,
        deletedAt ? card.stageId : null,
        deletedAt ? null : card.stageId,
      );
    }
  }
}
