import {
  getCompanyKey,
  distinct,
  type Application,
  type Job,
  type Submission,
} from '@deskhand/core';
import { createSelector } from '@reduxjs/toolkit';
import { formatDate } from '../../format';
import { i18n } from '../../i18n';
import { selectRecords } from '../../redux/selectors';
import type { RootState } from '../../redux/store';
import { indexByCard } from '../../redux/indexByCard';

/** Sorted by `sentAt` ascending, with unsent submissions last. */
const selectSortedSubmissions = createSelector(
  [(state: RootState) => selectRecords(state).submission],
  submissions =>
    Object.values(submissions).sort((a, b) =>
      (a.sentAt ?? 'unsent').localeCompare(b.sentAt ?? 'unsent'),
    ),
);

const selectSubmissionLookup = createSelector(
  [selectSortedSubmissions],
  submissions => indexByCard(submissions),
);

export const selectSubmissions = (
  state: RootState,
  card: Application,
): Submission[] => selectSubmissionLookup(state)(card);

/** Matches on a whole-word prefix, so "Acme Pay UK" equals "Acme Pay". */
function isSameCompany(first: string, second: string): boolean {
  const firstKey = `${getCompanyKey(first)} `;
  const secondKey = `${getCompanyKey(second)} `;
  return firstKey.startsWith(secondKey) || secondKey.startsWith(firstKey);
}

/** Warnings for a candidate who works at the client, is marked do-not-contact or was already submitted. */
export function selectSendingWarnings(
  state: RootState,
  { candidate: { id, doNotContact } }: Application,
  { clientId, clientName: client }: Job,
): string[] {
  const records = selectRecords(state);
  const employer = records.candidate[id]?.employer;
  const duplicateWarnings = selectSortedSubmissions(state)
    .filter(
      submission =>
        submission.candidateId === id && submission.clientId === clientId,
    )
    .map(({ sentAt, jobId }) =>
      sentAt
        ? i18n.t('shortlists.warnings.sent', {
            client,
            date: formatDate(sentAt),
            job: records.job[jobId]?.title ?? i18n.t('sync.unnamed.job'),
          })
        : i18n.t('shortlists.warnings.waiting', { client }),
    );
  return distinct([
    employer && isSameCompany(employer, client)
      ? i18n.t('shortlists.warnings.employer', { employer })
      : '',
    doNotContact ? i18n.t('jobs.warnings.doNotContact') : '',
    ...duplicateWarnings,
  ]);
}
