import type { Application, Candidate, Job, Stage } from '@deskhand/core';
import { createSelector } from '@reduxjs/toolkit';
import { joinDetails } from '../../../format';
import { i18n } from '../../../i18n';
import { selectRecords } from '../../../redux/selectors';
import type { RootState } from '../../../redux/store';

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

export const selectBackgroundOf: (state: RootState) => BackgroundOf =
  createSelector(
    [selectRecords, selectCardsByCandidate],
    (records, cardsByCandidate): BackgroundOf =>
      (candidateId, job) => {
        const candidate = records.candidate[candidateId];
        const background: Background = {
          candidateId,
          candidate,
          stage: undefined,
          warnings: candidate?.doNotContact
            ? [i18n.t('jobs.warnings.doNotContact')]
            : [],
        };
        for (const card of cardsByCandidate[candidateId] ?? []) {
          const other = records.job[card.jobId];
          const stage = records.stage[card.stageId];
          if (card.jobId === job.id) {
            background.stage = stage;
          } else if (stage && other?.clientId === job.clientId) {
            const words = {
              client: job.clientName,
              job: other.title,
              stage: stage.name,
            };
            background.warnings.push(
              joinDetails(
                i18n.t(
                  stage.isTerminal
                    ? 'jobs.warnings.ended'
                    : 'jobs.warnings.active',
                  words,
                ),
                card.reason,
              ),
            );
          }
        }
        return background;
      },
  );
