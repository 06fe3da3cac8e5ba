import type { CandidateFields, Employment } from '../candidates/candidate';
import { distinct } from '../records/fields';
import { fullName } from '../records/person';
import { redactionMarker, redactContactDetails } from './contactDetails';

const maxItemCounts = { skills: 12, employments: 3, education: 2 };

const joinNonEmpty = (separator: string, parts: (string | null)[]): string =>
  parts.filter(Boolean).join(separator);

const addLabel = (label: string, text: string | null): string | null =>
  text && `${label}: ${text}`;

function formatYearRange({ start, end }: Employment): string {
  const years = [start, end].map(month => month?.split('-')[0] ?? '');
  const span = distinct(years).join('–');
  return span && `(${span})`;
}

/** A `location` containing a digit is treated as a street address and reduced to its last digit-free part. */
function getRegion(location: string): string {
  const parts = location.split(',').filter(part => !/\d/.test(part));
  return /\d/.test(location) ? (parts.pop() ?? '').trim() : location;
}

/** Builds the client-facing summary of `candidate`, without contact details or pay. */
export function summariseCandidate(
  candidate: CandidateFields,
  remark = '',
): string {
  const { employments, education, skills } = candidate;
  const redactAndJoin = (separator: string, parts: (string | null)[]): string =>
    joinNonEmpty(
      separator,
      parts
        .map(part => redactContactDetails(part ?? '', candidate))
        .filter(part => part !== redactionMarker),
    );
  const jobs = employments
    .slice(0, maxItemCounts.employments)
    .map(job =>
      joinNonEmpty(' ', [
        redactAndJoin(', ', [job.title, job.employer]),
        formatYearRange(job),
      ]),
    );
  const courses = education
    .slice(0, maxItemCounts.education)
    .map(course =>
      redactAndJoin(', ', [course.qualification, course.institution]),
    );

  return joinNonEmpty('\n', [
    redactAndJoin('', [fullName(candidate)]) || 'Candidate',
    redactAndJoin(' at ', [candidate.title, candidate.employer]),
    redactAndJoin('', [remark]),
    addLabel(
      'Based in',
      redactAndJoin('', [getRegion(candidate.location ?? '')]),
    ),
    addLabel(
      'Skills',
      redactAndJoin(', ', skills.slice(0, maxItemCounts.skills)),
    ),
    addLabel('Experience', joinNonEmpty('; ', jobs)),
    addLabel('Education', joinNonEmpty('; ', courses)),
    addLabel('Languages', redactAndJoin(', ', candidate.languages)),
    addLabel('Notice', redactAndJoin('', [candidate.noticePeriod])),
    addLabel('Available from', candidate.availableFrom),
  ]);
}
