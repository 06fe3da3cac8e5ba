import {
  blankApplication,
  cardCandidateSchema,
  countCards,
  isFilledBy,
  shiftCount,
  type Application,
  type BodyOf,
} from '@deskhand/core';
import { current, isDraft } from '@reduxjs/toolkit';
import type { Records } from '../slice/cacheSlice';
import type { Made } from './rule';

function recount(
  view: Records,
  { jobId }: Application,
  from: string | null,
  to: string | null,
): void {
  const job = view.job[jobId];
  if (job) {
    job.stageCounts = shiftCount(job.stageCounts, from, to);
  }
}

/** A read-only snapshot: iterating the draft would wrap every card of a large board in a proxy. */
function listCards({ application }: Records): Application[] {
  return Object.values(
    isDraft(application) ? current(application) : application,
  );
}

export function replayAdd(
  view: Records,
  {
    body: { id = '', jobId, candidateId },
    at,
    memberId,
    agency,
  }: Made<'createApplication'>,
): void {
  const candidate = view.candidate[candidateId];
  const [stage] = Object.values(view.stage)
    .filter(({ kind }) => kind === 'active')
    .sort((a, b) => a.order - b.order);
  const isDuplicate = listCards(view).some(
    card => card.candidateId === candidateId && card.jobId === jobId,
  );
  if (candidate && stage && !isDuplicate) {
    const card: Application = {
      ...blankApplication,
      entity: 'application',
      id,
      agencyId: agency.id,
      version: 0,
      jobId,
      candidateId,
      stageId: stage.id,
      movedAt: at,
      movedBy: memberId,
      candidate: cardCandidateSchema.parse(candidate),
    };
    view.application[id] = card;
    recount(view, card, null, stage.id);
  }
}

/** Each card embeds a copy of some of its candidate's fields. */
export function copyCandidateToCards(view: Records, candidateId: string): void {
  const candidate = view.candidate[candidateId];
  if (!candidate) {
    return;
  }
  for (const card of listCards(view)) {
    if (card.candidateId === candidateId) {
      view.application[card.id] = {
        ...card,
        candidate: cardCandidateSchema.parse(candidate),
      };
    }
  }
}

export function replayRemove(view: Records, id: string): void {
  const card = view.application[id];
  if (card) {
    recount(view, card, card.stageId, null);
    delete view.application[id];
  }
}

export function replayMoves(
  view: Records,
  { moves, stageId, reason = null, fillJob }: BodyOf<'moveApplications'>,
  { at, memberId }: { at: string; memberId: string },
): void {
  // A card bound for a stage that has been deleted stays in sight, where it was.
  if (!view.stage[stageId]) {
    return;
  }
  for (const { applicationId, moveId = null } of moves) {
    const card = view.application[applicationId];
    if (!card || card.stageId === stageId) {
      continue;
    }
    recount(view, card, card.stageId, stageId);
    const previous: NonNullable<Application['previous']> = {
      stageId: card.stageId,
      movedAt: card.movedAt,
    };
    Object.assign(card, {
      stageId,
      movedAt: at,
      movedBy: memberId,
      moveId,
      reason,
      previous,
    });
    const job = view.job[card.jobId];
    if (
      fillJob &&
      job &&
      isFilledBy(job, countCards(job, Object.values(view.stage), 'placed'))
    ) {
      previous.jobStatus = job.status;
      job.status = 'filled';
    }
  }
}

/** The card's older history arrives in the server's response. */
export function replayUndos(
  view: Records,
  moves: BodyOf<'undoMoves'>['moves'],
): void {
  for (const { applicationId, moveId } of moves) {
    const card = view.application[applicationId];
    if (
      card?.previous &&
      card.moveId === moveId &&
      view.stage[card.previous.stageId]
    ) {
      const { jobStatus, ...position } = card.previous;
      const job = view.job[card.jobId];
      if (jobStatus && job?.status === 'filled') {
        job.status = jobStatus;
      }
      recount(view, card, card.stageId, position.stageId);
      Object.assign(card, position, {
        moveId: null,
        reason: null,
        previous: null,
      });
    }
  }
}
