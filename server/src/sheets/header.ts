import { kindOfValue } from './cells';
import { namesOtherParty, readHeading } from './headings';
import type { SheetRow } from './types';

const rowsAboveHeader = 50;
const openingLength = 100_000;

const countFilled = (cells: string[]): number => cells.filter(Boolean).length;

export const holdsAddress = ({ cells }: Pick<SheetRow, 'cells'>): boolean =>
  cells.some(kindOfValue);

function countKnownHeadings(row: Pick<SheetRow, 'cells'>): number {
  return holdsAddress(row) ? 0 : new Set(row.cells.filter(readHeading)).size;
}

/** A header in two rows: "Phone" merged across "Home" and "Mobile", beside an "Email" that is two rows high. */
function joinTiers(upper?: SheetRow, lower?: SheetRow): SheetRow | undefined {
  const isTier = (row: SheetRow): boolean =>
    countKnownHeadings(row) > Math.max(1, countFilled(row.cells) / 2);
  if (
    !upper?.cells.includes('') ||
    !lower ||
    !isTier(upper) ||
    !isTier(lower)
  ) {
    return undefined;
  }
  const width = Math.max(upper.cells.length, lower.cells.length);
  const cells = Array.from({ length: width }, (_, column) => {
    const own = lower.cells[column] ?? '';
    const group = upper.cells.slice(0, column + 1).findLast(Boolean) ?? '';
    return readHeading(own) && !namesOtherParty(group)
      ? own
      : `${group} ${own}`.trim();
  });
  return { number: lower.number, cells };
}

/** The row with the most headings that we know; in another language, the fullest row above the first person. */
export function findHeader(rows: SheetRow[]): SheetRow | undefined {
  const opening = rows.slice(0, rowsAboveHeader);
  const known = opening.map(countKnownHeadings);
  const most = Math.max(...known);
  if (most > 1) {
    const index = known.indexOf(most);
    const [above, header, below] = [-1, 0, 1].map(
      step => opening[index + step],
    );
    return joinTiers(header, below) ?? joinTiers(above, header) ?? header;
  }
  const widest = Math.max(...opening.map(row => countFilled(row.cells)));
  const wide = opening.filter(row => countFilled(row.cells) > widest / 2);
  if (widest === 1) {
    return wide.find(countKnownHeadings);
  }
  return wide[0] && holdsAddress(wide[0]) ? undefined : wide[0];
}

/** Whether text that has not been divided into cells holds headings. */
export function isHeaderLine(line: string): boolean {
  return countKnownHeadings({ cells: line.split(/[^\p{L} -]+/u) }) > 1;
}

/** The opening of a text file, from its headings on. */
export function withoutTitle(text: string): string {
  const lines = text.slice(0, openingLength).split('\n', rowsAboveHeader);
  return lines.slice(Math.max(lines.findIndex(isHeaderLine), 0)).join('\n');
}
