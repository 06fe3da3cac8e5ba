import type { Job } from '@deskhand/core';

type Opening = Pick<Job, 'title' | 'location' | 'clientName'>;
type Mail = { subject: string; bodyText: string };

const openingLength = 1_500;
const shortForms = new Map([
  ['sr', 'senior'],
  ['snr', 'senior'],
  ['jr', 'junior'],
  ['jnr', 'junior'],
  ['dev', 'developer'],
  ['mgr', 'manager'],
]);
const fillers = new Set(['a', 'and', 'at', 'for', 'in', 'of', 'the', 'to']);
/** Alone, these name no job. */
const ranks = new Set(
  'senior junior lead head chief manager assistant officer executive team full part time'.split(
    ' ',
  ),
);
const jobNouns = new Set(
  'role position job vacancy opening post opportunity'.split(' '),
);

function wordsOf(text: string): string[] {
  const plain = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return (plain.match(/[\p{L}\p{N}+#]+/gu) ?? [])
    .filter(word => !fillers.has(word))
    .map(word => shortForms.get(word) ?? word.replace(/(?<=.{3})s$/, ''));
}

function hasPhrase(words: string[], phrase: string[]): boolean {
  return (
    phrase.length > 0 &&
    ` ${words.join(' ')} `.includes(` ${phrase.join(' ')} `)
  );
}

/** "Staff Nurse" of "Staff Nurse (nights) - Leeds". */
const mainPartOf = (text: string): string[] =>
  wordsOf(text.split(/[(,|]| [-–] /)[0] ?? '');

/** "the Java role": the two words before each word for a job. */
const namedAsJob = (words: string[]): string[] =>
  words.flatMap((word, at) =>
    jobNouns.has(word) ? words.slice(Math.max(at - 2, 0), at) : [],
  );

function score(job: Opening, subject: string[], body: string[]): number {
  const title = mainPartOf(job.title);
  const all = [...subject, ...body];
  const named = namedAsJob(all);
  const strength = [
    title.some(word => !ranks.has(word) && named.includes(word)),
    hasPhrase(body, title),
    hasPhrase(subject, title),
  ].lastIndexOf(true);
  const details = [
    ...wordsOf(job.title).map(word => [word]),
    mainPartOf(job.location),
    mainPartOf(job.clientName),
  ].filter(phrase => hasPhrase(all, phrase));
  return strength < 0 ? 0 : (strength + 1) * 1_000 + details.length;
}

/** The job that a mail names. With two that fit equally well there is no suggestion. */
export function suggestJob<Choice extends Opening>(
  jobs: Choice[],
  mail: Mail,
): Choice | undefined {
  const subject = wordsOf(mail.subject);
  const body = wordsOf(mail.bodyText.slice(0, openingLength));
  const [best, second] = jobs
    .map(job => ({ job, points: score(job, subject, body) }))
    .sort((a, b) => b.points - a.points);
  return best && best.points > (second?.points ?? 0) ? best.job : undefined;
}
