import type { Job } from './fields/employments';
import { doubtful } from './fields/found';
import type { FoundName } from './fields/name';
import { sumBy } from './lists';
import type { SectionKind } from './outline/headingLines';
import type { Outline } from './outline/outline';
import { findHeadingKind } from './phrases/headings';
import { findPeriod } from './phrases/periods';
import { isProse, namesRole } from './phrases/phraseKinds';
import { resumeTitle } from './words/headings';
import {
  letterClosing,
  letterOpening,
  otherDocumentPhrases,
  otherDocumentTitle,
} from './words/otherDocuments';

type Findings = {
  name: FoundName | undefined;
  hasContact: boolean;
  jobs: Job[];
  fileName?: string;
};

const sectionWeights: Partial<Record<SectionKind, number>> = {
  experience: 2,
  education: 2,
  skills: 1.5,
  summary: 1,
  contact: 0.5,
  languages: 0.5,
  certificates: 0.5,
  interests: 0.5,
  references: 0.5,
};
const minResumeScore = 4;

/** A resume is about one person and lays out their history; letters, adverts and invoices give themselves away by their wording. */
export function isResume(
  { lines }: Outline,
  { name, hasContact, jobs, fileName = '' }: Findings,
): boolean {
  // An advert's "Ward Clerk" can pass for a name.
  const hasName =
    name !== undefined &&
    (name.confidence > doubtful || !namesRole(name.value.last));
  const opening = lines.slice(0, 6).filter(line => line.text.length < 80);
  const captions = lines.flatMap(
    ({ text }) =>
      findHeadingKind(/^[^:\t]{4,30}(?=[:\t])/.exec(text)?.[0] ?? '') ?? [],
  );
  const sectionKinds = new Set([
    ...lines.map(line => line.section),
    ...captions,
  ]);
  const sections = sumBy([...sectionKinds], kind => sectionWeights[kind] ?? 0);
  const datedJobs = jobs.filter(job => job.start);
  const datedLines =
    datedJobs.length > 1
      ? datedJobs.length
      : lines
          .slice(0, 100)
          .filter(({ text }) => findPeriod(text)?.start && !isProse(text))
          .length;
  const listsJobs = datedJobs.some(
    ({ title }) =>
      title &&
      (title.line.section === 'experience' || !isProse(title.line.text)),
  );
  const phrases = new Set(
    lines
      .flatMap(line => line.text.match(otherDocumentPhrases) ?? [])
      .map(phrase => phrase.toLowerCase()),
  );
  const letterMarks = [letterOpening, letterClosing].filter(mark =>
    lines.some(line => mark.test(line.text)),
  ).length;
  // A resume may have its cover letter bound in, and its duties may read like an advert's.
  const hasHistory = listsJobs && sections >= 3;

  const evidenceFor =
    sections +
    Number(hasName) +
    Number(hasContact) +
    Math.min(Math.max(datedJobs.length, datedLines - 1), 2) * 1.5 +
    (opening.some(
      ({ text }) =>
        resumeTitle.test(text) && !/\b(?:your|my|attached)\b/i.test(text),
    )
      ? 2
      : 0);
  const evidenceAgainst =
    (opening.some(line => otherDocumentTitle.test(line.text)) ? 4 : 0) +
    (hasName ? 0 : datedLines > 0 ? 1 : 5) +
    Math.min(phrases.size, 6) * (hasHistory ? 0.5 : 1.5) +
    (hasHistory ? 0 : letterMarks * 2);
  // A resume of a few lines cannot reach `minResumeScore`.
  const isShortResume =
    evidenceAgainst === 0 &&
    hasContact &&
    (sectionKinds.has('skills') || resumeTitle.test(fileName));
  return isShortResume || evidenceFor - evidenceAgainst >= minResumeScore;
}
