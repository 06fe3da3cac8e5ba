import type { Job } from '@deskhand/core';

type Vacancy = Pick<Job, 'title' | 'location' | 'clientName'>;
type Mail = { subject: string; bodyText: string };
type Wording = { subject: string[]; body: string[]; named: string[][] };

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
const levels = new Set(['senior', 'junior', 'lead']);
const namedJob =
  /(?:^|\b(?:the|your|an?|for|re:) )((?:(?!the |your |an? |for )[^\s:]{1,40} ){1,3})(?:role|position|job|vacancy|opening|post)\b/gim;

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

/** "Java" of "the Java role": the words between an article and a word for a job. */
function namedJobsIn(text: string): string[][] {
  return Array.from(text.matchAll(namedJob), ([, name = '']) => wordsOf(name));
}

function score(job: Vacancy, { subject, body, named }: Wording): number {
  const title = mainPartOf(job.title).filter(word => !levels.has(word));
  const all = [...subject, ...body];
  const isPartOfTitle = (name: string[]): boolean =>
    name.some(word => !ranks.has(word)) && hasPhrase(wordsOf(job.title), name);
  const strength = [
    named.some(isPartOfTitle),
    hasPhrase(body, title),
    hasPhrase(subject, title),
  ].lastIndexOf(true);
  const details = [
    ...wordsOf(job.title).map(word => [word]),
    mainPartOf(job.location),
    mainPartOf(job.clientName),
  ].filter(phrase => hasPhrase(all, phrase));
  // Of "Developer" and "Senior Developer", the level has to be asked for.
  const plainness =
    strength > 0 && title.length === mainPartOf(job.title).length ? 0.5 : 0;
  return strength < 0 ? 0 : (strength + 1) * 1_000 + details.length + plainness;
}

/** The job that a mail names. With two that fit equally well there is no suggestion. */
export function suggestJob<Choice extends Vacancy>(
  jobs: Choice[],
  mail: Mail,
): Choice | undefined {
  const opening = mail.bodyText.slice(0, openingLength);
  const wording = {
    subject: wordsOf(mail.subject),
    body: wordsOf(opening),
    named: namedJobsIn(`${mail.subject}\n${opening}`),
  };
  const [best, second] = jobs
    .map(job => ({ job, points: score(job, wording) }))
    .sort((a, b) => b.points - a.points);
  return best && best.points > (second?.points ?? 0) ? best.job : undefined;
}
