import { isSameStyle } from '../layout/buildLine';
import { isPlace } from '../phrases/address';
import type { LabelKind } from '../words/labels';
import { headerLabels, readRows, type Entry, type Row } from './entryRows';
import type { SectionKind } from './headingLines';
import type { Outline } from './outline';

const mostHeaderLines = 3;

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
    while (
      index - start < most &&
      isFree(start - 1) &&
      !(rows[start - 2]?.period && isPlace(rows[start - 1]?.line.text ?? ''))
    ) {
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
  const rows = readRows(outline, section);
  const dates = rows.filter(row => row.period).length;
  const labelled = rows
    .flatMap(row => row.pieces)
    .filter(({ label }) => label && label !== 'period').length;
  if (labelled > 1.3 * dates) {
    return groupByLabels(rows);
  }
  return dates > 0 ? groupByDates(rows) : groupByGaps(rows);
}
