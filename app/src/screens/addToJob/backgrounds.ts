import {
  distinct,
  type Application,
  type Candidate,
  type Job,
  type Stage,
} from '@deskhand/core';
import { createSelector } from '@reduxjs/toolkit';
import { i18n } from '../../i18n';
import { selectRecords } from '../../redux/selectors';
import type { Records } from '../../redux/slice/cacheSlice';
import type { RootState } from '../../redux/store';

/** What a recruiter should know before putting a person forward for a job. */
export type Background = {
  candidateId: string;
  candidate: Candidate | undefined;
  /** Where they stand, if they are in the job already. */
  stage: Stage | undefined;
  warnings: string[];
};

export type BackgroundOf = (candidateId: string, job: Job) => Background;

const selectCardsByCandidate = createSelector(
  [(state: RootState) => selectRecords(state).application],
  applications => {
    const cards: Record<string, Application[]> = {};
    for (const card of Object.values(applications)) {
      (cards[card.candidateId] ??= []).push(card);
    }
    return cards;
  },
);

function describeEarlierCard(
  { reason }: Application,
  job: Job,
  stage: Stage,
): string {
  const warning = i18n.t(
    stage.isTerminal ? 'jobs.warnings.ended' : 'jobs.warnings.active',
    {
      client: job.clientName,
      job: job.title,
      stage: stage.name,
    },
  );
  return reason
    ? i18n.t('jobs.warnings.withReason', { warning, reason })
    : warning;
}

function lookUpIn(
  records: Records,
  cardsByCandidate: Record<string, Application[]>,
): BackgroundOf {
  return (candidateId, job) => {
    const candidate = records.candidate[candidateId];
    const cards = cardsByCandidate[candidateId] ?? [];
    const inJob = cards.find(card => card.jobId === job.id);
    const warnings = cards.flatMap(card => {
      const other = records.job[card.jobId];
      const stage = records.stage[card.stageId];
      return card !== inJob && stage && other?.clientId === job.clientId
        ? describeEarlierCard(card, other, stage)
        : [];
    });
    if (candidate?.doNotContact) {
      warnings.unshift(i18n.t('jobs.warnings.doNotContact'));
    }
    return {
      candidateId,
      candidate,
      stage: inJob && records.stage[inJob.stageId],
      warnings: distinct(warnings),
    };
  };
}

export const selectBackgroundOf: (state: RootState) => BackgroundOf =
  createSelector([selectRecords, selectCardsByCandidate], lookUpIn);
