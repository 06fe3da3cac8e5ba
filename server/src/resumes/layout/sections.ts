import type { Cell, Line } from '../document';
import { findLabelKind } from '../fields/labels';
import { roleLeaning } from '../fields/wording';
import { maxBy } from '../lists';
import {
  countWords,
  isUpperCase,
  startsLowerCase,
  trimSeparators,
} from '../text';
import type { HeadingKind } from '../words/headings';
import { isSameStyle, withCells } from './buildLine';
import { findHeadingKind, guessHeadingKind, readHeadingHint } from './headings';

/** `top` is whatever stands before the first heading of its flow. */
export type SectionKind = HeadingKind | 'unknown' | 'top';

export type SectionLine = Line & { section: SectionKind; isHeading: boolean };

/** `rest` is what shares the heading's line, after a colon or in the next cells. */
type Heading = { kind: SectionKind; line: Line; cell: Cell; rest: Cell[] };

/** How this document sets its text. `models` are the headings beyond doubt. */
type HouseStyle = {
  bodySize: number;
  models: Cell[];
  /** Employers or schools are set just like the headings. */
  entriesLookAlike: boolean;
};

const mainKinds: SectionKind[] = ['experience', 'education', 'references'];
const kindsWithCaptions: SectionKind[] = ['experience', 'skills', 'projects'];

/** The size in which most of the text is set. */
export function findBodySize(lines: Line[]): number {
  const lengths = new Map<number, number>();
  for (const { size, text } of lines.flatMap(line => line.cells)) {
    lengths.set(size, (lengths.get(size) ?? 0) + text.length);
  }
  return maxBy(lengths, ([, length]) => length)?.[0] ?? 0;
}

const prominence = (cell: Cell): number =>
  cell.size + (cell.bold ? 1.5 : 0) + (isUpperCase(cell.text) ? 2 : 0);

function looksLikeHeading(
  cell: Cell,
  { models }: Pick<HouseStyle, 'models'>,
): boolean {
  return models.some(
    model =>
      isSameStyle(cell, model) &&
      isUpperCase(cell.text) === isUpperCase(model.text),
  );
}

function readHeading(line: Line): Heading | undefined {
  const [cell, ...rest] = line.cells;
  const [words = ''] = cell?.text.split(/:| [-–—] /, 1) ?? [];
  const kind = findHeadingKind(words);
  if (
    !cell ||
    !kind ||
    (findLabelKind(words) === 'otherPerson' &&
      line.text.length > words.length + 2)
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
function readLookalike(
  line: Line,
  style: HouseStyle,
  open: Heading | undefined,
): Heading | undefined {
  const [cell, ...rest] = line.cells;
  if (
    !cell ||
    line.bullet ||
    !looksLikeHeading(cell, style) ||
    prominence(cell) < style.bodySize + 1.5 ||
    countWords(cell.text) > 5 ||
    /[\d@|]|:./.test(cell.text)
  ) {
    return undefined;
  }
  const isLarger = cell.size > style.bodySize + 0.4;
  if (roleLeaning(cell.text) > 2 || !(isLarger || line.spaceAbove)) {
    return undefined;
  }
  const kind = guessHeadingKind(cell.text) ?? readHeadingHint(cell.text);
  if (kind && (roleLeaning(cell.text) > -1 || countWords(cell.text) === 1)) {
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

/** "Achievements" within a job, or "Languages:" among skills, is a caption and ends nothing. */
function opensSection(
  { cell, kind, rest, line }: Heading,
  open: Heading | undefined,
  style: HouseStyle,
): boolean {
  const isPlain = prominence(cell) < style.bodySize + 0.5;
  const isInStyle = looksLikeHeading(cell, style);
  if (line.bullet && (isPlain || (open && !open.line.bullet))) {
    return false;
  }
  if (rest.length > 0) {
    const isInMargin = trimSeparators(line.cells[0]?.text ?? '') === cell.text;
    return (
      isInStyle &&
      (mainKinds.includes(kind) ||
        (open
          ? open.rest.length > 0 ||
            cell.size > style.bodySize + 0.4 ||
            (isInMargin && !isPlain && open.kind !== 'skills')
          : kind !== 'languages' && !isPlain))
    );
  }
  if (!open || isInStyle || prominence(cell) > prominence(open.cell) - 1) {
    return !(
      open &&
      kindsWithCaptions.includes(open.kind) &&
      open.kind !== 'skills' &&
      !mainKinds.includes(kind) &&
      line.text.endsWith(':') &&
      !open.line.text.includes(':')
    );
  }
  return (
    !startsLowerCase(cell.text) &&
    (mainKinds.includes(kind) ||
      cell.size > 1.25 * style.bodySize ||
      (!isPlain && !kindsWithCaptions.includes(open.kind)))
  );
}

/** Gives each line the section that it stands in. */
export function assignSections(lines: Line[]): SectionLine[] {
  const headings = lines.map(readHeading);
  const models = ['experience', 'education', 'summary'].flatMap(
    kind =>
      maxBy(
        headings.filter(heading => heading?.kind === kind),
        heading => (heading ? prominence(heading.cell) : 0),
      )?.cell ?? [],
  );
  const entriesLookAlike = lines.some(
    ({ cells: [cell] }, index) =>
      cell &&
      !headings[index] &&
      headings
        .slice(Math.max(0, index - 2), index)
        .some(heading => heading && mainKinds.includes(heading.kind)) &&
      looksLikeHeading(cell, { models }),
  );
  const style = { bodySize: findBodySize(lines), models, entriesLookAlike };
  const openByFlow = new Map<Line['flow'], Heading>();

  return lines.flatMap((line, index): SectionLine[] => {
    // The name, or another title that outranks the headings, starts afresh.
    if (
      !headings[index] &&
      line.size >
        1.25 *
          Math.max(
            1.25 * style.bodySize,
            openByFlow.get(line.flow)?.cell.size ?? 0,
          )
    ) {
      openByFlow.delete(line.flow);
    }
    const open = openByFlow.get(line.flow);
    const heading =
      headings[index] ??
      (index > 1 && open?.line !== lines[index - 1]
        ? readLookalike(line, style, open)
        : undefined);
    if (
      !heading ||
      (heading.kind === 'unknown' && !open) ||
      !opensSection(heading, open, style)
    ) {
      return [{ ...line, section: open?.kind ?? 'top', isHeading: false }];
    }
    openByFlow.set(line.flow, heading);
    const section = heading.kind;
    const headingLine = {
      ...withCells(line, [heading.cell]),
      bullet: false,
      section,
      isHeading: true,
    };
    return heading.rest.length > 0
      ? [
          headingLine,
          {
            ...withCells(line, heading.rest),
            spaceAbove: false,
            section,
            isHeading: false,
          },
        ]
      : [headingLine];
  });
}
