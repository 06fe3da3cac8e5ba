import { byLaterMove } from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { shiftJobCount, type Card } from '../pipeline/cards';
import { getHeldRecord } from '../records/lookup';
import { listStages } from '../stages/service';

/** Leaves one card in each job that both are in, and gives the cards that went. */
export async function dropRivalCards(
  tx: WriteTx,
  survivorId: string,
  otherId: string,
): Promise<Card[]> {
  const droppedCards: Card[] = [];
  for (const card of await tx.list('applications', { candidateId: otherId })) {
    const { jobId } = card;
    const [own] = await tx.list('applications', {
      jobId,
      candidateId: survivorId,
    });
    if (own) {
      const [kept, dropped] = byLaterMove(own, card);
      const job = await getHeldRecord(tx, 'job', jobId);
      await tx.remove('applications', dropped.id);
      await shiftJobCount(tx, job, dropped.stageId, null);
      await tx.insert('redirects', {
        id: dropped.id,
        targetId: kept.id,
        survivorId,
      });
      droppedCards.push(dropped);
    }
  }
  return droppedCards;
}

/** Its job may have been purged since, or its stage deleted. */
async function putBack(tx: WriteTx, card: Card): Promise<void> {
  const job = await tx.find('jobs', card.jobId);
  const stages = await listStages(tx);
  const stage =
    stages.find(({ id }) => id === card.stageId) ??
    stages.find(({ kind }) => kind === 'active');
  if (job && stage) {
    await tx.insert('applications', { ...card, stageId: stage.id });
    await shiftJobCount(tx, job, null, stage.id);
  }
}

/** A survivor who has since been taken off a job stays off it. */
export async function restoreDroppedCards(
  tx: WriteTx,
  { droppedCards, survivorId }: Rows['merges'],
): Promise<void> {
  for (const card of droppedCards) {
    const redirect = await tx.find('redirects', card.id);
    const kept = redirect && (await tx.find('applications', redirect.targetId));
    await tx.remove('redirects', card.id);
    if (kept || card.candidateId !== survivorId) {
      await putBack(tx, card);
    }
  }
}
