import {
  findMailObstacle,
  type Application,
  type CardCandidate,
  type JobStatus,
  type MailObstacle,
} from '@deskhand/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecords, selectStages } from '../../redux/selectors';
import type { RootState } from '../../redux/store';
import { selectBounce } from '../mail/selectors';

const none: string[] = [];

const selectNamesByTarget = createSelector(
  [
    (state: RootState) => state.cache.trigger,
    (state: RootState) => state.cache.template,
  ],
  (triggers, templates) => {
    const names = new Map<string | null, string[]>();
    for (const { enabled, targetValue, templateId } of Object.values(
      triggers,
    )) {
      if (enabled) {
        const name = templates[templateId]?.name ?? '';
        names.set(targetValue, [...(names.get(targetValue) ?? none), name]);
      }
    }
    return names;
  },
);

/** The templates that entering this stage, or changing to this status, sends. */
export const selectTemplateNames = (
  state: RootState,
  target: string,
): string[] => selectNamesByTarget(state).get(target) ?? none;

export const selectObstacle = (
  state: RootState,
  candidate: CardCandidate,
): MailObstacle | undefined =>
  findMailObstacle(
    candidate,
    selectBounce(state, candidate.email ?? '') !== undefined,
  );

function countMail(
  state: RootState,
  target: string,
  people: CardCandidate[],
): number {
  const each = selectTemplateNames(state, target).length;
  return (
    each && each * people.filter(one => !selectObstacle(state, one)).length
  );
}

export function selectMailForMove(
  state: RootState,
  cards: Application[],
  stageId: string,
): number {
  const people = cards
    .filter(card => card.stageId !== stageId)
    .map(card => card.candidate);
  return countMail(state, stageId, people);
}

export const selectFirstStageId = (state: RootState): string =>
  selectStages(state).find(({ kind }) => kind === 'active')?.id ?? '';

export function selectMailForAdding(
  state: RootState,
  candidateIds: readonly string[],
): number {
  const { candidate } = selectRecords(state);
  const people = candidateIds.flatMap(id => candidate[id] ?? []);
  return countMail(state, selectFirstStageId(state), people);
}

/** `placing` are about to leave the running, and so will not hear of it. */
export function selectMailForStatus(
  state: RootState,
  jobId: string | undefined,
  status: JobStatus,
  placing: Application[] = [],
): number {
  if (!jobId || selectTemplateNames(state, status).length === 0) {
    return 0;
  }
  const { application, stage } = selectRecords(state);
  const placingIds = new Set(placing.map(card => card.id));
  const people = Object.values(application)
    .filter(
      card =>
        card.jobId === jobId &&
        stage[card.stageId]?.kind === 'active' &&
        !placingIds.has(card.id),
    )
    .map(card => card.candidate);
  return countMail(state, status, people);
}
