import {
  shiftCount,
  type BodyOf,
  type JobStatus,
  type Stamps,
} from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { conflict } from '../../errors';
import type { Result } from '../../http/handlers';
import { jobs } from '../jobs/repository';
import { getCardInJob } from '../records/cardLookup';
import { getRecord } from '../records/lookup';
import { getStage } from '../stages/service';
import { statusCause } from '../triggers/causes';
import { stopTriggerMail, type MailFate } from '../triggers/stopping';
import { getNamedMoves, type Card, type NamedMove } from './cards';
import { findOwnMove, undoEnterStage } from './history';

type Undone = MailFate & { card: Card; statusBeforeFill?: JobStatus };

/** As if the undone move had never been made, so that it cannot overtake a teammate's. */
function stampsAfterUndo(
  tx: WriteTx,
  card: Card,
  earlier: Pick<Card, 'moveId' | 'movedAt' | 'movedBy'>,
): Stamps {
  const { stageId, ...others } = card.stamps;
  const source = earlier.movedBy === tx.memberId ? tx.edit.source : null;
  return earlier.moveId
    ? { ...others, stageId: { at: earlier.movedAt, source } }
    : others;
}

async function undoCard(
  tx: WriteTx,
  { card, moveId }: NamedMove,
): Promise<Undone | undefined> {
  const move = await findOwnMove(tx, card);
  if (!move?.detail.previous || (moveId && moveId !== move.id)) {
    return undefined;
  }
  const { jobStatus, ...earlier } = move.detail.previous;
  const stage = await getStage(tx, earlier.stageId);
  const earlierMove = earlier.moveId
    ? await tx.find('activities', earlier.moveId)
    : undefined;
  const restored = await tx.update('applications', card, {
    ...earlier,
    previous: earlierMove?.detail.previous ?? null,
    stamps: stampsAfterUndo(tx, card, earlier),
  });
  return {
    card: restored,
    statusBeforeFill: jobStatus,
    ...(await undoEnterStage(tx, restored, stage, move)),
  };
}

async function undoCards(
  tx: WriteTx,
  before: Rows['jobs'],
  moves: NamedMove[],
): Promise<Result<'undoMoves'>> {
  const undone: Undone[] = [];
  const skippedIds: string[] = [];
  let { stageCounts } = before;
  for (const move of moves) {
    const outcome = await undoCard(tx, move);
    if (outcome) {
      undone.push(outcome);
      stageCounts = shiftCount(
        stageCounts,
        move.card.stageId,
        outcome.card.stageId,
      );
    } else {
      skippedIds.push(move.card.id);
    }
  }
  if (undone.length === 0) {
    throw conflict(
      'cannot_undo',
      'Only the latest move can be undone, by whoever made it.',
    );
  }

  let job = await tx.update('jobs', before, { stageCounts });
  const status = undone.find(
    outcome => outcome.statusBeforeFill,
  )?.statusBeforeFill;
  const fates: MailFate[] = [...undone];
  if (status && job.status === 'filled') {
    fates.push(
      await stopTriggerMail(
        tx,
        { cause: statusCause(job) },
        'The fill was undone',
      ),
    );
    // Undo is the one way back from filled, so it goes round the table of status moves.
    job = await jobs.edit(
      tx,
      job,
      { status },
      { kind: 'job_status_changed', detail: { status } },
    );
  }
  return {
    applications: undone.map(outcome => outcome.card),
    job,
    skippedIds,
    mailStopped: fates.some(fate => fate.mailStopped),
    mailSent: fates.some(fate => fate.mailSent),
  };
}

export async function undoMove(
  tx: WriteTx,
  id: string,
  { moveId }: BodyOf<'undoMove'>,
): Promise<Result<'undoMove'>> {
  const { card, job } = await getCardInJob(tx, id);
  const { applications, skippedIds, ...outcome } = await undoCards(tx, job, [
    { card, moveId },
  ]);
  return { ...outcome, application: applications[0] ?? card };
}

export async function undoMoves(
  tx: WriteTx,
  jobId: string,
  body: BodyOf<'undoMoves'>,
): Promise<Result<'undoMoves'>> {
  const job = await getRecord(tx, 'job', jobId);
  const { moves, goneIds } = await getNamedMoves(tx, jobId, body.moves);
  const outcome = await undoCards(tx, job, moves);
  return { ...outcome, skippedIds: [...goneIds, ...outcome.skippedIds] };
}
