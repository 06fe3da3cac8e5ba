export type Caret = { start: number; end: number };
export type QueryKey = 'AND' | 'OR' | 'NOT' | '""' | '(' | ')';

/** Types a key at the caret, with the spaces it needs. Quotes go round what is selected. */
export function insertKey(
  text: string,
  { start, end }: Caret,
  key: QueryKey,
): { text: string; caret: number } {
  // At the end of a phrase, a key belongs after the closing quote.
  const endsPhrase =
    start === end &&
    text[end] === '"' &&
    text.slice(0, start).split('"').length % 2 === 0;
  const before = text.slice(0, start + Number(endsPhrase));
  const after = text.slice(end + Number(endsPhrase));
  const spaced = /[^\s(]$/.test(before) ? `${before} ` : before;
  // A field or a minus has to touch the phrase or group that it acts on.
  const opening = /[:-]$/.test(before) ? before : spaced;
  const split = (head: string, tail: string) => ({
    text: head + tail,
    caret: head.length,
  });

  switch (key) {
    case '""':
      return start === end
        ? split(`${opening}"`, `"${after}`)
        : split(`${opening}"${text.slice(start, end)}"`, after);
    case '(':
      return split(`${opening}(`, after);
    case ')':
      return split(`${before.trimEnd()})`, after);
    default:
      return split(`${spaced}${key} `, after.trimStart());
  }
}
