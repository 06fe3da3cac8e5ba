import { isSameStyle } from '../layout/buildLine';
import { isPlace } from '../phrases/address';
import { namesRole } from '../phrases/phraseKinds';
import type { LabelKind } from '../words/labels';
import { splitIntoParts } from './entryParts';
import { headerLabels, readRows, type Entry, type Row } from './entryRows';
import type { SectionKind } from './headingLines';
import type { Outline } from './outline';

const maxHeaderLines = 3;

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

/** The current job often has no dates, or none that can be parsed. `rows` are those above the first dated entry. */
function findUndatedFirstJob(rows: Row[]): Entry[] {
  const firstBulletIndex = rows.findIndex(row => row.line.bullet);
  const headerRows = rows
    .slice(0, Math.max(0, firstBulletIndex))
    .filter(row => row.isHeader);
  const entry = toEntry(headerRows);
  const isJob =
    headerRows.length <= maxHeaderLines &&
    splitIntoParts(entry.pieces).length > 1 &&
    entry.pieces.some(
      ({ text, line }) => line.section === 'experience' && namesRole(text),
    );
  return isJob ? [entry] : [];
}

/** Groups each dated row with the header rows around it. The first entry sets how many precede the date. */
function groupByDates(rows: Row[]): Entry[] {
  const datedIndexes = rows.flatMap((row, index) =>
    row.period ? [index] : [],
  );
  const isUndatedHeader = (index: number): boolean =>
    Boolean(rows[index]?.isHeader && !rows[index].period);
  const findHeaderStart = (index: number, maxRowCount: number): number => {
    let start = index;
    while (
      index - start < maxRowCount &&
      isUndatedHeader(start - 1) &&
      !(rows[start - 2]?.period && isPlace(rows[start - 1]?.line.text ?? ''))
    ) {
      start--;
    }
    return start;
  };
  const [firstDatedIndex = 0] = datedIndexes;
  const firstStart = findHeaderStart(firstDatedIndex, maxHeaderLines);
  const firstLine = rows[firstStart]?.line;
  const starts = datedIndexes.map(index => {
    const start = findHeaderStart(index, firstDatedIndex - firstStart);
    const headerRows = rows.slice(start, index + 1);
    const sameStyleOffset = headerRows.findIndex(
      ({ line }) => firstLine && isSameStyle(line, firstLine),
    );
    return (
      start + (headerRows[sameStyleOffset]?.isHeader ? sameStyleOffset : 0)
    );
  });

  const datedEntries = datedIndexes.map((rowIndex, entryIndex) => {
    const start = starts[entryIndex] ?? rowIndex;
    let end = rowIndex + 1;
    while (
      end < (starts[entryIndex + 1] ?? rows.length) &&
      end - start <= maxHeaderLines &&
      isUndatedHeader(end)
    ) {
      end++;
    }
    return toEntry(rows.slice(start, end));
  });
  return [...findUndatedFirstJob(rows.slice(0, firstStart)), ...datedEntries];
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
  return groups.map(group => toEntry(group.slice(0, maxHeaderLines)));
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
