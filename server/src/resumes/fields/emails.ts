import { uniqueBy } from '../lists';
import { isContactLine, type Outline } from '../outline/outline';
import type { SectionLine } from '../outline/sections';
import { isSharedMailbox, readEmails } from '../phrases/emailAddresses';
import { echoOfName } from '../phrases/personName';
import { wordsOf } from '../text';
import { isGivenName } from '../phrases/nameWords';
import { doubtful, foundIn, type Found } from './found';
import type { FoundName } from './name';

type Mention = {
  email: string;
  line: SectionLine;
  lineIndex: number;
  isOwn: boolean;
  isLink?: boolean;
};

const sureScore = 2;

function findWritten({ pieces, ownPieces }: Outline): Mention[] {
  const own = new Set(ownPieces);
  return pieces
    .flat()
    .filter(({ text }) => /@|at[\])}]| dot /i.test(text))
    .flatMap(piece =>
      readEmails(piece.text).map(email => ({
        ...piece,
        email,
        isOwn: own.has(piece),
      })),
    );
}

/** A link under a written address is often left over from an older one, and what the reader sees wins. */
function findLinked(
  { lines, pieces, ownPieces, links }: Outline,
  written: Mention[],
): Mention[] {
  const coversAddress = (text: string): boolean =>
    text.length > 8 &&
    written.some(({ email }) => email.includes(text) || text.includes(email));
  return links
    .filter(({ target }) => /^mailto:/i.test(target))
    .slice(0, 20)
    .flatMap(({ target, text }) => {
      const lineIndex = Math.max(
        0,
        lines.findIndex(line => line.text.includes(text)),
      );
      const line = lines[lineIndex];
      const [email] = readEmails(target.replace('%40', '@').replace('%20', ''));
      if (
        !line ||
        !email ||
        coversAddress(text.toLowerCase()) ||
        coversAddress(email)
      ) {
        return [];
      }
      const isOwn =
        line.section !== 'references' &&
        (pieces[lineIndex] ?? []).every(piece => ownPieces.includes(piece));
      return { email, line, lineIndex, isOwn, isLink: true };
    });
}

function scoreMention(
  { email, line, lineIndex, isOwn, isLink }: Mention,
  name: FoundName | undefined,
): number {
  const [mailbox = '', domain = ''] = email.split('@');
  const echo = name
    ? Math.max(echoOfName(name.value, mailbox), echoOfName(name.value, domain))
    : 0;
  if (echo < (isOwn ? Number(line.section === 'references') : 2)) {
    return 0;
  }
  const [given = '', family = ''] = wordsOf(mailbox);
  const namesSomeoneElse =
    name !== undefined && isGivenName(given) && family.length > 3;
  const belowName = lineIndex - (name?.pieces[0]?.lineIndex ?? 0);
  return (
    1 +
    1.5 * echo +
    (isContactLine(line) ? 2 : 0) +
    (belowName >= 0 &&
    belowName <= 8 &&
    (isContactLine(line) || line.section === 'summary')
      ? 1
      : 0) -
    (!echo && (isSharedMailbox(email) || namesSomeoneElse) ? 2.25 : 0) -
    (isLink ? 0.5 : 0)
  );
}

/** The candidate's own addresses, the likeliest first. */
export function findEmails(
  outline: Outline,
  name: FoundName | undefined,
): Found[] {
  const written = findWritten(outline);
  const scored = [...written, ...findLinked(outline, written)]
    .map(mention => ({ ...mention, score: scoreMention(mention, name) }))
    .filter(({ score }) => score > 0)
    .sort((one, other) => other.score - one.score);

  return uniqueBy(scored, ({ email }) => email)
    .filter(
      ({ score, line }, index) =>
        score >= sureScore || (index === 0 && line.section !== 'experience'),
    )
    .map(({ email, line, score }) =>
      foundIn(
        line,
        email,
        score >= sureScore ? Math.min(0.99, 0.7 + score / 20) : doubtful,
      ),
    );
}
