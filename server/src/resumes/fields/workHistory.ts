import type { Employment } from '@deskhand/core';
import { scoreAsJobTitle } from '../phrases/phraseKinds';
import type { Job } from './employments';
import { doubtful, foundIn, type Found } from './found';

/** Dated, with words that tell the title from the employer. */
function isClear({ title, employer, start }: Job): boolean {
  return Boolean(
    title &&
    employer &&
    start &&
    (employer.line.section === 'experience' ||
      employer.line === title.line ||
      scoreAsJobTitle(employer.text) < 0) &&
    scoreAsJobTitle(title.text) - scoreAsJobTitle(employer.text) >= 1,
  );
}

/** The employer in the latest job. */
export function toEmployer([latest]: Job[]): Found | undefined {
  return (
    latest?.employer &&
    foundIn(
      latest.employer.line,
      latest.employer.text,
      isClear(latest) ? 0.8 : doubtful,
    )
  );
}

export function toEmployments(jobs: Job[]): Found<Employment[]> | undefined {
  const line = (jobs[0]?.title ?? jobs[0]?.employer)?.line;
  const employments = jobs.map(({ employer, title, start, end }) => ({
    employer: employer?.text ?? '',
    title: title?.text ?? '',
    start,
    end,
  }));
  return (
    line && foundIn(line, employments, jobs.every(isClear) ? 0.8 : doubtful)
  );
}
