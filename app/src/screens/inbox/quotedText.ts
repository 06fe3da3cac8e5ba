export type Passage = { quoted: boolean; text: string };

const fromLabel =
  /^\*?(from|von|de|van|da|od|från|fra|от|差出人|发件人|보낸 사람)\*? ?[:：]/i;
const anyLabel = /^\*?[\p{L} ]{1,20}\*?[:：]/u;
const rule = /^(-{3,}|_{3,})/;
const replyMark = /^(\[.{1,30}\] )?\p{L}{1,5} ?[:：]/u;
const forwardMark = /^(fwd?|wg|tr|rv|enc|doorst|i):/i;
const forwardRule =
  /forward|attached message|weitergeleitet|transféré|reenviado/i;

/** Where Outlook's "From: / Sent: / To:" block begins the history, which it does not mark otherwise. */
function historyStart(lines: string[]): number {
  const at = lines.findIndex(
    (line, index) =>
      fromLabel.test(line) &&
      anyLabel.test(lines[index + 1] ?? '') &&
      anyLabel.test(lines[index + 2] ?? ''),
  );
  const above = lines[at - 1] ? at - 1 : at - 2;
  const heading = lines[above] ?? '';
  if (at < 0 || !rule.test(heading)) {
    return at;
  }
  return forwardRule.test(heading) ? -1 : above;
}

/** The lines of "On 3 May, Ann <ann@example.com> wrote:" above a quote, in any language. It may have been wrapped. */
function attributionAbove(lines: string[], quoteAt: number): number {
  const last = lines[quoteAt - 1] ? quoteAt - 1 : quoteAt - 2;
  const line = lines[last] ?? '';
  if (!/[:：]$/.test(line)) {
    return quoteAt;
  }
  const wrapped =
    !/\d:\d\d/.test(line) &&
    /\d:\d\d.*</.test(lines[last - 1]?.slice(0, 200) ?? '');
  if (wrapped) {
    return last - 1;
  }
  return /@|\d{4}|\d:\d\d/.test(line) ? last : quoteAt;
}

/** A message's own words, and the earlier mail that it repeats. What is forwarded is the point of the message, so it stays. */
export function splitQuoted(subject: string, bodyText: string): Passage[] {
  const whole = [{ quoted: false, text: bodyText }];
  if (forwardMark.test(subject)) {
    return whole;
  }
  const lines = bodyText.split('\n');
  const marked = lines.map(line => line.startsWith('>'));
  const quoted = [...marked];
  marked.forEach((isQuote, at) => {
    if (isQuote && !marked[at - 1]) {
      quoted.fill(true, attributionAbove(lines, at), at);
    }
  });
  const history = replyMark.test(subject) ? historyStart(lines) : -1;
  if (history >= 0) {
    quoted.fill(true, history);
  }

  const passages: Passage[] = [];
  lines.forEach((line, at) => {
    const current = passages.at(-1);
    if (current && (current.quoted === quoted[at] || !line)) {
      current.text += `\n${line}`;
    } else {
      passages.push({ quoted: Boolean(quoted[at]), text: line });
    }
  });
  return passages.every(passage => passage.quoted)
    ? whole
    : passages.map(passage => ({ ...passage, text: passage.text.trim() }));
}
