import type { Line } from '../document';
import { findHeadingKind } from '../phrases/headings';
import { splitLabel } from '../phrases/labels';
import { findPeriod, isPeriod } from '../phrases/periods';
import { isProse, scoreAsJobTitle } from '../phrases/phraseKinds';
import { countWords, startsLowerCase } from '../text';
import { isBrokenAddress } from './brokenAddresses';
import type { Row } from './rows';

export type PlacedLine = { line: Line; row: Row };

/** `syllable` takes away the hyphen that justified text added. */
export type Joiner = '' | ' ' | 'syllable';

/** Two neighbouring rows, the paragraph that the upper one ends, and the line after them. */
type Break = {
  paragraph: Line;
  above: PlacedLine;
  below: PlacedLine;
  following?: Line;
  column: { left: number; right: number };
  isJustified: boolean;
};

const longestParagraph = 3000;
const endsOpen = /(?:[,&/]|\p{L}-|\b(?:and|or|of|the|for|with|in|to|at|an?))$/u;
const opensWithAddress = /^\S{0,80}(?:@|[a-z]{2}[._][a-z]{3}|:\/\/)/;

function isCentredOrFlushRight(above: Row, below: Row): boolean {
  const [left, right] = [below.left - above.left, below.right - above.right];
  return (
    above.fragments.length === 1 &&
    Math.abs(left) > 2 &&
    (Math.abs(right) < 2 || Math.abs(left + right) < 4)
  );
}

function startsAfresh(above: string, below: string): boolean {
  const isHeadingNear =
    findHeadingKind(above) ??
    (!startsLowerCase(below) && findHeadingKind(below));
  return Boolean(
    isHeadingNear ||
    opensWithAddress.test(below) ||
    /^https?:\S+$/.test(above) ||
    splitLabel(below) ||
    (startsLowerCase(below) && isPeriod(below) && countWords(above) < 5),
  );
}

/** Whether a row that opens with a capital still belongs to the sentence or the list above it. */
function readsOn(above: string, below: string): boolean {
  const marks = (text: string): number =>
    text.match(/, | [|•·/] /g)?.length ?? 0;
  if (
    /[.!?:]$|@|^\d/.test(above) ||
    /^[^:]{1,40}:/.test(below) ||
    findPeriod(below)?.start
  ) {
    return false;
  }
  const isSentence =
    above.length > 60 && isProse(above) && /\.(?: |$)/.test(below);
  return (
    isSentence ||
    (marks(above) > 0 && marks(above) + marks(below) >= 3 && !findPeriod(above))
  );
}

/** What joins a row to the one above if it only carries that row on, or null. */
export function findJoiner({
  paragraph,
  above,
  below,
  following,
  column,
  isJustified,
}: Break): Joiner | null {
  const last = above.line.cells.at(-1);
  const { text, size, bold, bullet, cells, spaceAbove } = below.line;
  if (
    !last ||
    bullet ||
    spaceAbove ||
    cells.length > 1 ||
    Math.abs(last.size - size) > 0.3 ||
    paragraph.text.length > longestParagraph
  ) {
    return null;
  }
  const isRaggedLeft = isCentredOrFlushRight(above.row, below.row);
  const room =
    column.right -
    above.row.right +
    (isRaggedLeft ? above.row.left - column.left : 0);
  if (isBrokenAddress(last.text, text, room < 2 * size)) {
    return '';
  }
  const indent = below.row.left - (above.row.fragments.at(-1)?.left ?? 0);
  const hasLead = cells[0]?.lead !== undefined;
  if (
    (last.bold !== bold && !last.lead && !hasLead) ||
    (Math.abs(indent) > 4 * size && !isRaggedLeft) ||
    startsAfresh(last.text, text)
  ) {
    return null;
  }
  if (endsOpen.test(last.text.slice(-6))) {
    const isHyphenated = isJustified && startsLowerCase(text);
    return last.text.endsWith('-') ? (isHyphenated ? 'syllable' : '') : ' ';
  }
  const firstWordWidth =
    ((below.row.right - below.row.left) * (`${text} `.indexOf(' ') + 1)) /
    text.length;
  if (room > firstWordWidth + 2 * size) {
    return null;
  }
  const hangsFromBullet =
    above.line.bullet &&
    below.row.left > above.row.left + size / 3 &&
    !/@|^[+(]?\d/.test(last.text);
  const isMidSentence =
    startsLowerCase(text) &&
    !/@|\d{3}$/.test(last.text) &&
    (last.text.length > 40 || !startsLowerCase(paragraph.text));
  const isLongTitle =
    bold &&
    !following?.bold &&
    room < firstWordWidth &&
    countWords(last.text) >= 3 &&
    countWords(text) <= 3 &&
    Math.abs(scoreAsJobTitle(last.text)) < 2 &&
    !/\d{4}/.test(last.text + text);
  return hangsFromBullet ||
    isMidSentence ||
    (!hasLead &&
      (isLongTitle || readsOn(paragraph.cells.at(-1)?.text ?? '', text)))
    ? ' '
    : null;
}
