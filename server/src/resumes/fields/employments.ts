import { maxBy, sumBy } from '../lists';
import { findEntries } from '../outline/entries';
import { splitIntoParts } from '../outline/entryParts';
import type { Entry } from '../outline/entryRows';
import type { Outline } from '../outline/outline';
import type { Piece } from '../outline/pieces';
import type { SectionLine } from '../outline/sections';
import { isPlace } from '../phrases/address';
import { scoreAsJobTitle } from '../phrases/phraseKinds';
import { countWords, startsLowerCase, trimSeparators } from '../text';
import { namesQualification } from './education';
import { findProseJobs } from './proseJobs';

export type Job = {
  title?: { text: string; line: SectionLine };
  employer?: { text: string; line: SectionLine };
  start: string | null;
  end: string | null;
};

const bareRank =
  /^(?:(?:senior|assistant|associate|deputy) )?(?:manager|director|head|lead|officer|s?vp|vice president)$/i;
const notAJob =
  /\b(?:career break|(?:maternity|parental) leave|gap year|unemployed|sabbatical|travelling)\b/i;

/** Tells "St Anne's, Leeds" from the department in "Staff Nurse, Cardiology". */
function hasAddress({ text, line }: Piece): boolean {
  const following = line.text.slice(line.text.indexOf(text) + text.length);
  return isPlace(trimSeparators(following).split(/[\t|]/, 1)[0] ?? '');
}

/** `order` is above 0 where the resume's other entries put the title before the employer. */
function toJob(parts: Piece[], { period }: Entry, order: number): Job {
  const unlabelled = parts
    .filter(({ label }) => label !== 'title' && label !== 'employer')
    .slice(0, 4);
  const expected = unlabelled[order >= 0 ? 0 : 1];
  const likeliest = maxBy(
    unlabelled,
    part =>
      scoreAsJobTitle(part.text) +
      (part === expected ? 0.9 : 0) -
      (unlabelled.indexOf(part) > 1 ? 1 : 0),
  );
  const isTitle =
    likeliest && scoreAsJobTitle(likeliest.text) > (parts.length > 1 ? -1 : 0);
  const title =
    parts.find(({ label }) => label === 'title') ??
    (isTitle ? likeliest : undefined);
  const others = unlabelled.filter(
    part =>
      part !== title &&
      !(
        startsLowerCase(part.text) &&
        !startsLowerCase(title?.text ?? '') &&
        countWords(part.text) > 1
      ),
  );
  const employer =
    parts.find(({ label }) => label === 'employer') ??
    maxBy(
      others,
      part =>
        Math.min(-scoreAsJobTitle(part.text), 2) -
        1.2 * others.indexOf(part) +
        (hasAddress(part) ? 1.5 : 0),
    );
  const department = others.find(
    part =>
      part !== employer &&
      title?.line.text.includes(`${title.text}, ${part.text}`),
  );
  return {
    title:
      title && department && bareRank.test(title.text)
        ? { ...title, text: `${title.text}, ${department.text}` }
        : title,
    employer,
    start: period?.start ?? period?.end ?? null,
    end: period?.end ?? null,
  };
}

function toJobs(entries: Entry[]): Job[] {
  const parts = entries.map(entry => splitIntoParts(entry.pieces));
  const order = sumBy(parts, ([first, second]) =>
    first && second
      ? Math.sign(scoreAsJobTitle(first.text) - scoreAsJobTitle(second.text))
      : 0,
  );
  const jobs = entries.map((entry, index) =>
    toJob(parts[index] ?? [], entry, order),
  );

  // Several roles under one employer name it only once.
  return jobs.filter((job, index) => {
    const next = jobs[index + 1];
    const lendsEmployer =
      job.employer &&
      next?.title &&
      !next.employer &&
      (order <= 0 || !job.title);
    if (lendsEmployer) {
      next.employer = job.employer;
    }
    return (
      (job.title ?? (job.employer && job.start && !lendsEmployer)) &&
      !notAJob.test(`${job.title?.text} ${job.employer?.text}`)
    );
  });
}

/** The work history, the latest job first. */
export function findJobs(outline: Outline): Job[] {
  const isClearJob = ({ title, employer, start }: Job): boolean =>
    Boolean(
      start &&
      title &&
      scoreAsJobTitle(title.text) > 0 &&
      !namesQualification(`${title.text} ${employer?.text}`),
    );
  const listed = toJobs(findEntries(outline, 'experience'));
  const told = listed.some(isClearJob) ? [] : findProseJobs(outline.lines);
  const headed = told.length > 0 ? told : listed;
  const jobs =
    headed.length > 0
      ? headed
      : (
          [
            'unknown',
            'top',
            'summary',
            'contact',
            'education',
            'skills',
          ] as const
        )
          .flatMap(section => toJobs(findEntries(outline, section)))
          .filter(isClearJob);
  // 'present' sorts after every date, and a bare year ties with its months.
  return jobs.every(job => job.end)
    ? jobs.sort(({ end: one }, { end: other }) =>
        one && other && !one.startsWith(other) && !other.startsWith(one)
          ? other.localeCompare(one)
          : 0,
      )
    : jobs;
}
