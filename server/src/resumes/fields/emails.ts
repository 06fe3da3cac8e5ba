import { uniqueBy } from '../lists';
import { isContactLine, type Outline } from '../outline/outline';
import type { Piece } from '../outline/pieces';
import { echoOfName, type PersonName } from '../phrases/personName';
import { doubtful, foundIn, type Found } from './found';

const emailPattern =
  /(?<![\p{sc=Latin}\d])[\p{sc=Latin}\d][\p{sc=Latin}\w.%+'-]{0,63}@(?:[a-z\d-]{1,63}\.){1,6}[a-z]{2,24}(?![a-z\d@])/giu;
const sharedMailbox =
  /^(?:info|hr|jobs?|careers?|cvs?|resumes?|recruit\w*|apply|applications?|admin|office|support|sales|accounts|enquiries|team|talent|candidates|no-?reply|do-?not-?reply|notifications?|alerts?)@/;

export function isSharedMailbox(email: string): boolean {
  return sharedMailbox.test(email);
}

/** Also reads addresses spelled out against spam, or spaced out by a typist or by OCR. */
function readEmails(text: string): string[] {
  const closedUp = text
    .replace(/ ?[[({]at[\])}] ?| at (?=[\w-]+ dot )/gi, '@')
    .replace(/(?<!(?:^| )\p{Lu}\p{L}+:? ?) ?@ ?(?=[\w-]+ ?[.[(])/gu, '@')
    .replace(/ ?[[({]dot[\])}] ?| dot /gi, '.')
    .replace(
      /(@[\w.-]{1,63}?)(?: \. ?|\. |,)(?=(?:com|net|org|co|uk)\b)/gi,
      '$1.',
    )
    .replace(/(\.(?:com|net|org|uk))(?=[A-Z][a-z]|\d)/g, '$1 ')
    .replace(/\be-?mail-/gi, '');
  return closedUp.includes('@')
    ? (closedUp.match(emailPattern) ?? []).map(email => email.toLowerCase())
    : [];
}

/** The candidate's own addresses, the likeliest first. */
export function findEmails(
  { lines, pieces, ownPieces, links }: Outline,
  name: PersonName | undefined,
): Found[] {
  const own = new Set(ownPieces);
  const isOwn = (some: Piece[] = []): boolean =>
    some.every(piece => own.has(piece));
  const written = pieces.flat().flatMap(piece =>
    (/@|at[\])}]| dot /i.test(piece.text) ? readEmails(piece.text) : []).map(
      email => ({
        email,
        line: piece.line,
        isOwn: own.has(piece),
        isLink: false,
      }),
    ),
  );
  // A link under a written address is often left over from an older one, and what the reader sees wins.
  const linked = links
    .filter(
      ({ target, text }) =>
        /^mailto:/i.test(target) &&
        !written.some(
          ({ email }) =>
            text.length > 8 &&
            (email.includes(text.toLowerCase()) ||
              text.toLowerCase().includes(email)),
        ),
    )
    .slice(0, 20)
    .flatMap(({ target, text }) => {
      const index = Math.max(
        0,
        lines.findIndex(line => line.text.includes(text)),
      );
      const line = lines[index];
      const [email] = readEmails(target.replace('%40', '@').replace('%20', ''));
      return line && email
        ? [
            {
              email,
              line,
              isOwn: line.section !== 'references' && isOwn(pieces[index]),
              isLink: true,
            },
          ]
        : [];
    })
    .filter(({ email }) => !written.some(other => other.email === email));

  const scored = [...written, ...linked]
    .map(({ email, line, isOwn, isLink }) => {
      const [mailbox = '', domain = ''] = email.split('@');
      const echo = name
        ? Math.max(echoOfName(name, mailbox), echoOfName(name, domain))
        : 0;
      const isOthers =
        line.section === 'references'
          ? echo < (isOwn ? 1 : 2)
          : !isOwn && echo < 2;
      const score = isOthers
        ? 0
        : 1 +
          1.5 * echo +
          (isContactLine(line) ? 2 : 0) -
          (isSharedMailbox(email) && !echo ? 2 : 0) -
          (isLink ? 0.5 : 0);
      return { email, line, score };
    })
    .filter(({ score }) => score > 0)
    .sort((one, other) => other.score - one.score);

  return uniqueBy(scored, ({ email }) => email)
    .filter(
      ({ score, line }, index) =>
        score >= 2 || (index === 0 && line.section !== 'experience'),
    )
    .map(({ email, line, score }) =>
      foundIn(
        line,
        email,
        score >= 2 ? Math.min(0.99, 0.7 + score / 20) : doubtful,
      ),
    );
}
