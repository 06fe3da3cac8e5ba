import type { CandidateFields, Education, Employment } from '@deskhand/core';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { i18n } from '../i18n';

export type HistoryEntry = Employment | Education;

const storedMonth = 'yyyy-MM';
const shownMonth = 'MMM yyyy';
const typedMonths = [storedMonth, 'MMMM yyyy', 'M/yyyy', 'M-yyyy', 'M.yyyy'];

/** The role or qualification, then the place. */
export function namesOf(entry: HistoryEntry): [string, string] {
  return 'employer' in entry
    ? [entry.title, entry.employer]
    : [entry.qualification, entry.institution];
}

function readMonth(text: string): Date | undefined {
  return typedMonths
    .map(pattern => parse(text.trim(), pattern, 0))
    .find(date => date.getFullYear() >= 1000);
}

/** "March 2021" or "3/2021" as it is stored. Anything else stays as typed, for the form to judge. */
export function toStoredMonth(typed: string): string {
  if (/^\s*(present|now|current)\s*$/i.test(typed)) {
    return 'present';
  }
  const month = readMonth(typed);
  return month ? format(month, storedMonth) : typed;
}

export function showMonth(stored: string | null): string {
  if (stored === 'present') {
    return i18n.t('candidates.history.present');
  }
  const month = readMonth(stored ?? '');
  return month ? format(month, shownMonth) : (stored ?? '');
}

export function showPeriod({ start, end }: HistoryEntry): string {
  return [...new Set([start, end])].filter(Boolean).map(showMonth).join(' – ');
}

/** The work history, led by the current job where the history leaves that out. */
export function rolesOf({
  title,
  employer,
  employments,
}: CandidateFields): Employment[] {
  const listed = employments.some(
    role => role.employer.toLowerCase() === employer?.toLowerCase(),
  );
  return employer && !listed
    ? [
        { title: title ?? '', employer, start: null, end: 'present' },
        ...employments,
      ]
    : employments;
}
