import {
  cardCandidateSchema,
  sameValue,
  shiftCount,
  type BodyOf,
} from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { notFound } from '../../errors';
import { findSurviving } from '../records/lookup';

export type Card = Rows['applications'];

/** A card that a request names, with the id of the move to make or to undo. */
export type NamedMove = { card: Card; moveId?: string };

/** One card that a teammate has just removed must not hold up the rest of a bulk move. */
export async function getNamedMoves(
  tx: WriteTx,
  jobId: string,
  named: BodyOf<'undoMoves'>['moves'],
): Promise<{ moves: NamedMove[]; goneIds: string[] }> {
  const rows = await tx.findMany(
    'applications',
    named.map(move => move.applicationId),
  );
  const cardsById = new Map(rows.map(card => [card.id, card]));
  // By card, because two that were named may have been merged into one.
  const moves = new Map<string, NamedMove>();
  const goneIds: string[] = [];
  for (const { applicationId, moveId } of named) {
    const card =
      cardsById.get(applicationId) ??
      (await findSurviving(tx, 'applications', applicationId));
    if (card?.jobId === jobId && !card.deletedAt) {
      moves.set(card.id, { card, moveId });
    } else {
      goneIds.push(applicationId);
    }
  }
  if (moves.size === 0) {
    throw notFound('These candidates are no longer in this job.');
  }
  return { moves: [...moves.values()], goneIds };
}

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
