import type { Cell, Line } from '../document';
import {
  findHeadingKind,
  guessHeadingKind,
  readHeadingHint,
} from '../phrases/headings';
import { findLabelKind } from '../phrases/labels';
import { scoreAsJobTitle } from '../phrases/phraseKinds';
import { countWords, isUpperCase, trimSeparators } from '../text';
import type { HeadingKind } from '../words/headings';
import {
  looksLikeHeading,
  prominence,
  type DocumentStyle,
} from './documentStyle';

/** `top` is whatever stands before the first heading of its flow. */
export type SectionKind = HeadingKind | 'unknown' | 'top';

/** `rest` is what shares the heading's line, after a colon or in the next cells. */
export type Heading = {
  kind: SectionKind;
  line: Line;
  cell: Cell;
  rest: Cell[];
};

export const mainKinds: SectionKind[] = [
  'experience',
  'education',
  'references',
];

export function readHeading(line: Line): Heading | undefined {
  const [cell, ...rest] = line.cells;
  const [words = ''] = cell?.text.split(/:| [-–—] /, 1) ?? [];
  const kind = findHeadingKind(words);
  if (
    !cell ||
    !kind ||
    (findLabelKind(words) && line.text.length > words.length + 2)
  ) {
    return undefined;
  }
  const value = trimSeparators(cell.text.slice(words.length));
  const valueCells = value
    ? [{ ...cell, text: value, bold: cell.bold && !cell.lead, lead: undefined }]
    : [];
  return {
    kind,
    line,
    cell: { ...cell, text: words },
    rest: [...valueCells, ...rest],
  };
}

/** A heading in words that no list holds, known by looking like the others. */
export function readLookalike(
  line: Line,
  style: DocumentStyle,
  open: Heading | undefined,
): Heading | undefined {
  const [cell, ...rest] = line.cells;
  if (
    !cell ||
    line.bullet ||
    !looksLikeHeading(cell, style) ||
    prominence(cell) < style.bodySize + 1.5 ||
    countWords(cell.text) > 6 ||
    /[\d@|]|:./.test(cell.text)
  ) {
    return undefined;
  }
  const isLarger = cell.size > style.bodySize + 0.4;
  if (scoreAsJobTitle(cell.text) > 2 || !(isLarger || line.spaceAbove)) {
    return undefined;
  }
  const kind = guessHeadingKind(cell.text) ?? readHeadingHint(cell.text);
  if (
    kind &&
    (scoreAsJobTitle(cell.text) > -1 || countWords(cell.text) === 1)
  ) {
    return { kind, line, cell, rest };
  }
  const standsOut =
    isLarger || (isUpperCase(cell.text) && cell.text.length > 6);
  const mayBeEntry =
    style.entriesLookAlike &&
    open !== undefined &&
    mainKinds.includes(open.kind);
  return standsOut && rest.length === 0 && !mayBeEntry
    ? { kind: 'unknown', line, cell, rest }
    : undefined;
}
