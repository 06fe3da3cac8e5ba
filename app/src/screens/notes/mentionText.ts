import type { Member } from '@deskhand/core';
import { normalizeText } from '../../components/fields/matchesTyped';

type Teammate = Pick<Member, 'id' | 'name'>;

/** A stretch of a note. `name` is set when it is "@" and a teammate's name. */
type Run = { text: string; name?: string };

/** The "@Pr" that ends at the caret. */
export type TypedMention = { start: number; end: number; typed: string };

const wordCharacter = /[\p{L}\p{M}\p{N}]/u;
const maxTypedLength = 40;

// An @ inside a word belongs to an email address.
const startsMention = (body: string, at: number): boolean =>
  !wordCharacter.test(body.charAt(at - 1));

export function splitAtMentions(body: string, team: Teammate[]): Run[] {
  const longestFirst = team
    .map(({ name }) => name)
    .filter(Boolean)
    .sort((a, b) => b.length - a.length);
  const runs: Run[] = [];
  let taken = 0;
  for (
    let at = body.indexOf('@');
    at >= 0;
    at = body.indexOf('@', Math.max(at + 1, taken))
  ) {
    const name =
      startsMention(body, at) &&
      longestFirst.find(
        each =>
          body.startsWith(each, at + 1) &&
          !wordCharacter.test(body.charAt(at + 1 + each.length)),
      );
    if (name) {
      runs.push({ text: body.slice(taken, at) }, { text: `@${name}`, name });
      taken = at + 1 + name.length;
    }
  }
  return [...runs, { text: body.slice(taken) }];
}

/** The ids of those the text names. Between namesakes, the ones picked from the list win. */
export function mentionsIn(
  body: string,
  team: Teammate[],
  picked: string[],
): string[] {
  const names = new Set(splitAtMentions(body, team).map(({ name }) => name));
  const pickedNames = team
    .filter(({ id }) => picked.includes(id))
    .map(({ name }) => name);
  return team
    .filter(
      ({ id, name }) =>
        names.has(name) && (picked.includes(id) || !pickedNames.includes(name)),
    )
    .map(({ id }) => id);
}

/** Read from the change itself, because platforms report the selection before or after the text. */
function caretAfterChange(before: string, after: string): number {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) {
    head += 1;
  }
  let tail = 0;
  while (
    head + tail < shorter &&
    before.at(-1 - tail) === after.at(-1 - tail)
  ) {
    tail += 1;
  }
  return after.length - tail;
}

export function mentionBeingTyped(
  before: string,
  after: string,
): TypedMention | undefined {
  const end = caretAfterChange(before, after);
  const start = after.slice(0, end).lastIndexOf('@');
  return start >= 0 &&
    end - start <= maxTypedLength &&
    startsMention(after, start)
    ? { start, end, typed: after.slice(start + 1, end) }
    : undefined;
}

/** Where in the name a word starts with what was typed, whatever its case and accents. */
export function findTyped(name: string, typed: string): number | undefined {
  const wordStarts = [...name.matchAll(/[^\s-]+/g)].map(({ index }) => index);
  return wordStarts.find(start =>
    normalizeText(name.slice(start)).startsWith(normalizeText(typed)),
  );
}

export function completeMention(
  body: string,
  { start, end }: TypedMention,
  name: string,
): { body: string; caret: number } {
  const head = `${body.slice(0, start)}@${name} `;
  return { body: head + body.slice(end).replace(/^ /, ''), caret: head.length };
}
