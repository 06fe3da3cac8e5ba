import { isAddress } from '../phrases/address';
import { findPeriod, isPeriod, type Period } from '../phrases/periods';
import { isProse, namesRole } from '../phrases/phraseKinds';
import type { LabelKind } from '../words/labels';
import type { SectionKind } from './headingLines';
import type { Outline } from './outline';
import type { Piece } from './pieces';
import type { SectionLine } from './sections';

/** The lines that head one job or one course, without their dates and without what describes them. */
export type Entry = { pieces: Piece[]; period?: Period };

export type Row = Entry & { line: SectionLine; isHeader: boolean };

export const headerLabels: (LabelKind | undefined)[] = [
  'title',
  'employer',
  'period',
  'institution',
  'qualification',
];

/** Dates in a table come in "From" and "To" cells. */
function joinDateCells(pieces: Piece[]): Piece[] {
  const index = pieces.findIndex(
    (piece, at) =>
      at > 0 && isPeriod(`${pieces[at - 1]?.text} - ${piece.text}`),
  );
  const from = pieces[index - 1];
  return from
    ? pieces.toSpliced(index - 1, 2, {
        ...from,
        text: `${from.text} - ${pieces[index]?.text}`,
      })
    : pieces;
}

function couldHeadEntry(text: string, { label }: Piece): boolean {
  const isLinkOrRunOn = /^(?:https?:|www\.)|^\p{Ll}\S* \p{Ll}+ \p{Ll}+ /u.test(
    text,
  );
  return label
    ? headerLabels.includes(label)
    : !isLinkOrRunOn && !isProse(text);
}

/** A date within a sentence dates nothing, unless the sentence opens with it. */
function readPiece(piece: Piece, isDuty: boolean): Entry {
  const found = findPeriod(piece.text);
  const texts = (found?.rest ?? piece.text).split('\t').filter(Boolean);
  const names = texts
    .flatMap(text =>
      found?.start ? text.split(/(?<=\p{Ll}{3})\. (?=\p{Lu})/u, 2) : text,
    )
    .filter(text => couldHeadEntry(text, piece));
  const opensWithDates =
    texts.length === 1 && !piece.text.startsWith(texts.join());
  const isDated = isDuty
    ? texts.length === 0 || (found?.start && names.length > 0)
    : names.length === texts.length ||
      (found?.start && (opensWithDates || names.some(namesRole)));
  return {
    pieces: isDuty && !isDated ? [] : names.map(text => ({ ...piece, text })),
    period: isDated ? found : undefined,
  };
}

function readRow(
  line: SectionLine,
  linePieces: Piece[],
  isBulletedList: boolean,
): Row {
  const isDuty =
    line.bullet && !line.bold && !isBulletedList && !linePieces[0]?.label;
  const parts = joinDateCells(linePieces.slice(0, 12)).map(piece =>
    readPiece(piece, isDuty),
  );
  const pieces = parts.flatMap(part => part.pieces);
  const periods = parts.flatMap(part => part.period ?? []);
  return {
    line,
    pieces,
    period: periods.find(period => period.start) ?? periods.at(-1),
    isHeader: pieces.length > 0 && !line.text.endsWith(':'),
  };
}

/** A narrow margin breaks "May 2019 – June 2021" over two lines. */
function joinWrappedDates(pieces: Piece[][]): Piece[][] {
  const joined = pieces.map(onLine => [...onLine]);
  joined.forEach((onLine, index) => {
    const [first] = onLine;
    const below = joined[index + 1];
    const opening = first?.line.cells[0]?.text ?? '';
    if (
      first &&
      below?.[0] &&
      /\d{4} ?(?:[-–—]|to)(?: \p{L}{3,9})?$/u.test(opening) &&
      isPeriod(`${opening} ${below[0].text}`)
    ) {
      onLine[0] = { ...first, text: `${opening} ${below.shift()?.text}` };
    }
  });
  return joined;
}

/** Among jobs with spans of time, an award's year or a bulleted project's dates open no entry. */
function dropStrayDates(rows: Row[]): Row[] {
  const hasSpans = rows.some(
    ({ period, line }) =>
      period?.start && !line.bullet && line.section === 'experience',
  );
  return rows.map(row => {
    const { line, period, pieces } = row;
    const isPlainText =
      line.cells.length === 1 && !line.bold && pieces.length > 0;
    const isStray =
      hasSpans &&
      period &&
      (line.bullet || !period.start) &&
      isPlainText &&
      !namesRole(line.text);
    return isStray ? { ...row, period: undefined, isHeader: false } : row;
  });
}

/** An employer's address, or a row such as "Salary: …", neither heads an entry nor ends its header. */
function isAside(pieces: Piece[]): boolean {
  return pieces.every(({ text, label, line }) =>
    label
      ? !headerLabels.includes(label) && !findPeriod(text) && !isProse(text)
      : !line.bold && !line.bullet && isAddress(text),
  );
}

/** The lines of one kind of section, each with its dates and whatever in it could head an entry. */
export function readRows(outline: Outline, section: SectionKind): Row[] {
  const indexes = outline.lines.flatMap((line, index) =>
    line.section === section && !isAside(outline.pieces[index] ?? [])
      ? [index]
      : [],
  );
  const lines = indexes.flatMap(index => outline.lines[index] ?? []);
  const pieces = joinWrappedDates(
    indexes.map(index => outline.pieces[index] ?? []),
  );
  const isBulletedList = lines.every(line => line.bullet);
  const rows = lines.map((line, index) =>
    readRow(line, pieces[index] ?? [], isBulletedList && !lines[0]?.bold),
  );
  return dropStrayDates(rows);
}
