import type { JobStatus } from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { logActivity, type NewActivity } from '../records/activityLog';
import { stopTriggerMail, type MailFate } from '../triggers/stopping';
import type { Card } from './cards';

type Activity = Rows['activities'];

export function logCardActivity(
  tx: WriteTx,
  card: Card,
  entry: Pick<NewActivity, 'id' | 'kind' | 'tally' | 'detail'>,
): Promise<Activity> {
  return logActivity(tx, {
    ...entry,
    recordType: 'candidate',
    recordId: card.candidateId,
    jobId: card.jobId,
    detail: { applicationId: card.id, ...entry.detail },
  });
}

/** Logs a move if `before` is given, and otherwise an addition to the job. */
export async function logStageEntry(
  tx: WriteTx,
  card: Card,
  stage: Rows['stages'],
  before?: Card,
): Promise<void> {
  const destination = { stageId: stage.id, stageName: stage.name };
  await logCardActivity(
    tx,
    card,
    before
      ? {
          id: card.moveId ?? undefined,
          kind: 'stage_moved',
          tally: stage.kind === 'placed' ? 'placements' : 'stageMoves',
          detail: {
            ...destination,
            reason: card.reason,
            previous: {
              stageId: before.stageId,
              movedAt: before.movedAt,
              movedBy: before.movedBy,
              moveId: before.moveId,
              reason: before.reason,
            },
          },
        }
      : { kind: 'added_to_job', detail: destination },
  );
}

/** Takes back what followed from a move, now that its card is back in `stage`. */
export async function undoEnterStage(
  tx: WriteTx,
  card: Card,
  stage: Rows['stages'],
  move: Activity,
): Promise<MailFate> {
  await tx.update('activities', move, { tally: null });
  await logCardActivity(tx, card, {
    kind: 'move_undone',
    detail: { stageId: stage.id, stageName: stage.name },
  });
  return stopTriggerMail(tx, { cause: move.id }, 'The move was undone');
}

/** The move that brought a card to its stage, if the acting member made it. */
export async function findOwnMove(
  tx: WriteTx,
  card: Card,
): Promise<Activity | undefined> {
  return card.moveId && card.movedBy === tx.memberId
    ? tx.find('activities', card.moveId)
    : undefined;
}

/** Ties a job's fill to the placement behind it, so that one Undo takes back both. */
export async function recordPreviousJobStatus(
  tx: WriteTx,
  card: Card,
  jobStatus: JobStatus,
): Promise<Card> {
  const move = await findOwnMove(tx, card);
  if (!move?.detail.previous || !card.previous) {
    return card;
  }
  await tx.update('activities', move, {
    detail: {
      ...move.detail,
      previous: { ...move.detail.previous, jobStatus },
    },
  });
  return tx.update('applications', card, {
    previous: { ...card.previous, jobStatus },
  });
}
