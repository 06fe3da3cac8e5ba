import { isSameStyle } from '../layout/buildLine';
import type { SectionKind, SectionLine } from '../layout/sections';
import type { LabelKind } from '../words/labels';
import type { Outline } from './outline';
import { findPeriod, isPeriod, type Period } from './periods';
import type { Piece } from './pieces';
import { isProse, namesRole } from './wording';

/** The lines that head one job or one course, without their dates and without what describes them. */
export type Entry = { pieces: Piece[]; period?: Period };

type Row = Entry & { line: SectionLine; isHeader: boolean };

const headerLabels: (LabelKind | undefined)[] = [
  'title',
  'employer',
  'period',
  'institution',
  'qualification',
];
const mostHeaderLines = 3;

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

function readRow(
  line: SectionLine,
  linePieces: Piece[],
  isBulletedList: boolean,
): Row {
  const isDuty = line.bullet && !line.bold;
  let period: Period | undefined;
  const pieces = joinDateCells(linePieces.slice(0, 12)).flatMap(piece => {
    const found = findPeriod(piece.text);
    const texts = (found?.rest ?? piece.text).split('\t').filter(Boolean);
    const kept = texts
      .map(text =>
        found?.start
          ? (text.split(/(?<=\p{Ll}{3})\. (?=\p{Lu})/u, 1)[0] ?? '')
          : text,
      )
      .filter(
        text =>
          headerLabels.includes(piece.label) ||
          (!piece.label &&
            !isProse(text) &&
            !/^(?:https?:|www\.)|^\p{Ll}\S* \p{Ll}+ \p{Ll}+ /u.test(text)),
      );
    const opensOrCloses =
      found?.start &&
      !found.rest.includes('\t') &&
      !piece.text.startsWith(found.rest);
    const isDated =
      found &&
      (texts.length === 0 ||
        (isDuty
          ? (found.start ?? isBulletedList) && kept.length > 0
          : kept.length === texts.length ||
            opensOrCloses ||
            (found.start && kept.some(namesRole))));
    if (isDated && !period?.start) {
      period = found;
    }
    return isDuty && !isDated && !isBulletedList
      ? []
      : kept.map(text => ({ ...piece, text }));
  });
  return {
    line,
    pieces,
    period,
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

const toEntry = (rows: Row[]): Entry => ({
  pieces: rows.flatMap(row => row.pieces),
  period: rows.find(row => row.period)?.period,
});

/** "Employer: …", "Position: …", "Dates: …": a label that comes round again starts the next entry. */
function groupByLabels(rows: Row[]): Entry[] {
  const groups: Row[][] = [];
  let seen: (LabelKind | undefined)[] = [];
  for (const row of rows) {
    const labels = [
      ...row.pieces.map(piece => piece.label),
      row.period && ('period' as const),
    ].filter(label => headerLabels.includes(label));
    if (labels.length > 0) {
      if (groups.length === 0 || labels.some(label => seen.includes(label))) {
        groups.push([]);
        seen = [];
      }
      seen.push(...labels);
      groups.at(-1)?.push(row);
    }
  }
  return groups.map(toEntry);
}

/** Each date gathers the header lines around it. The first entry shows how many stand above a date. */
function groupByDates(rows: Row[]): Entry[] {
  const dated = rows.flatMap((row, index) => (row.period ? [index] : []));
  const isFree = (index: number): boolean =>
    Boolean(rows[index]?.isHeader && !rows[index].period);
  const reachUp = (index: number, most: number): number => {
    let start = index;
    while (index - start < most && isFree(start - 1)) {
      start--;
    }
    return start;
  };
  const firstStart = reachUp(dated[0] ?? 0, mostHeaderLines);
  const opening = rows[firstStart]?.line;
  const starts = dated.map(index => {
    const start = reachUp(index, (dated[0] ?? 0) - firstStart);
    const above = rows.slice(start, index + 1);
    const styled = above.findIndex(
      ({ line }) => opening && isSameStyle(line, opening),
    );
    return (
      start + Math.max(0, styled > 0 && above[styled]?.isHeader ? styled : 0)
    );
  });

  return dated.map((index, order) => {
    const start = starts[order] ?? index;
    let end = index + 1;
    while (
      end < (starts[order + 1] ?? rows.length) &&
      end - start <= mostHeaderLines &&
      isFree(end)
    ) {
      end++;
    }
    return toEntry(rows.slice(start, end));
  });
}

function groupByGaps(rows: Row[]): Entry[] {
  const groups: Row[][] = [];
  rows.forEach((row, index) => {
    const above = rows[index - 1];
    if (row.isHeader) {
      if (
        !above?.isHeader ||
        row.line.spaceAbove ||
        row.line.bullet ||
        row.line.bold ||
        (/\t|, | [-–|] | at /.test(above.line.text) &&
          isSameStyle(row.line, above.line))
      ) {
        groups.push([]);
      }
      groups.at(-1)?.push(row);
    }
  });
  return groups.map(group => toEntry(group.slice(0, mostHeaderLines)));
}

/** Divides the sections of one kind into their entries. */
export function findEntries(outline: Outline, section: SectionKind): Entry[] {
  const indexes = outline.lines.flatMap((line, index) =>
    line.section === section && !line.isHeading && outline.pieces[index]?.length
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
  const dates = rows.filter(row => row.period).length;
  const labelled = rows
    .flatMap(row => row.pieces)
    .filter(({ label }) => label && label !== 'period').length;
  if (labelled > 1.3 * dates) {
    return groupByLabels(rows);
  }
  return dates > 0 ? groupByDates(rows) : groupByGaps(rows);
}
