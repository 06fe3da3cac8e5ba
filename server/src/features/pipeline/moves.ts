import { randomUUID } from 'node:crypto';
import {
  countCards,
  isFilledBy,
  settleEdit,
  shiftCount,
  type BodyOf,
} from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import type { Result } from '../../http/handlers';
import { changeJobStatus } from '../jobs/status';
import { getCardInJob } from '../records/cardLookup';
import { getRecord } from '../records/lookup';
import { getStage, listStages } from '../stages/service';
import { fireStageEntered } from '../triggers/events';
import { getNamedMoves, type Card, type NamedMove } from './cards';
import {
  logCardActivity,
  logStageEntry,
  recordPreviousJobStatus,
} from './history';

type Destination = Omit<BodyOf<'moveApplications'>, 'moves'>;

async function moveCard(
  tx: WriteTx,
  { card, moveId = randomUUID() }: NamedMove,
  stage: Rows['stages'],
  reason: string | null,
): Promise<Card> {
  if (card.stageId === stage.id) {
    return card;
  }
  const { changes, stamps } = settleEdit(card, { stageId: stage.id }, tx.edit);
  if (!changes.stageId) {
    await logCardActivity(tx, card, {
      id: moveId,
      kind: 'move_overtaken',
      detail: { stageId: stage.id, stageName: stage.name, reason },
    });
    return card;
  }
  const moved = await tx.update('applications', card, {
    stageId: stage.id,
    movedAt: tx.edit.at,
    movedBy: tx.memberId,
    moveId,
    reason,
    previous: { stageId: card.stageId, movedAt: card.movedAt },
    stamps,
  });
  await logStageEntry(tx, moved, stage, card);
  return moved;
}

async function markJobFilled(
  tx: WriteTx,
  job: Rows['jobs'],
  cards: Card[],
  placed: Card[],
): Promise<{ cards: Card[]; job: Rows['jobs'] }> {
  const filled = await changeJobStatus(tx, job, 'filled');
  const updatedCards: Card[] = [];
  for (const card of cards) {
    // A fill made offline can lose to a teammate's later change of status.
    const causedFill = filled.status === 'filled' && placed.includes(card);
    updatedCards.push(
      causedFill ? await recordPreviousJobStatus(tx, card, job.status) : card,
    );
  }
  return { cards: updatedCards, job: filled };
}

async function moveCards(
  tx: WriteTx,
  before: Rows['jobs'],
  moves: NamedMove[],
  { stageId, reason = null, fillJob }: Destination,
): Promise<{ cards: Card[]; job: Rows['jobs']; fillsJob: boolean }> {
  const stage = await getStage(tx, stageId);
  const cards: Card[] = [];
  const movedCards: Card[] = [];
  let { stageCounts } = before;
  for (const move of moves) {
    const card = await moveCard(tx, move, stage, reason);
    cards.push(card);
    if (card !== move.card) {
      movedCards.push(card);
      stageCounts = shiftCount(stageCounts, move.card.stageId, stageId);
    }
  }
  await fireStageEntered(tx, stageId, movedCards);
  const job =
    stageCounts === before.stageCounts
      ? before
      : await tx.update('jobs', before, { stageCounts });

  const placed =
    stage.kind === 'placed'
      ? cards.filter(card => card.stageId === stageId)
      : [];
  const fillsJob =
    placed.length > 0 &&
    isFilledBy(job, countCards(job, await listStages(tx), 'placed'));
  return {
    fillsJob,
    ...(fillsJob && fillJob
      ? await markJobFilled(tx, job, cards, placed)
      : { cards, job }),
  };
}

export async function moveApplication(
  tx: WriteTx,
  id: string,
  { moveId, ...destination }: BodyOf<'moveApplication'>,
): Promise<Result<'moveApplication'>> {
  const { card, job } = await getCardInJob(tx, id);
  const { cards, ...outcome } = await moveCards(
    tx,
    job,
    [{ card, moveId }],
    destination,
  );
  const [application = card] = cards;
  const overtaken = application.stageId !== destination.stageId;
  return { ...outcome, application, overwritten: overtaken ? ['stageId'] : [] };
}

export async function moveApplications(
  tx: WriteTx,
  jobId: string,
  { moves: named, ...destination }: BodyOf<'moveApplications'>,
): Promise<Result<'moveApplications'>> {
  const job = await getRecord(tx, 'job', jobId);
  const { moves, goneIds } = await getNamedMoves(tx, jobId, named);
  const { cards, ...outcome } = await moveCards(tx, job, moves, destination);
  const overtaken = cards.filter(card => card.stageId !== destination.stageId);
  return {
    ...outcome,
    applications: cards,
    skippedIds: [...goneIds, ...overtaken.map(card => card.id)],
  };
}
