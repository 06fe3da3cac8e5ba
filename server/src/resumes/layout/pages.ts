import type { Line } from '../document';
import { median } from '../lists';
import { findHeadingKind } from '../phrases/headings';
import { readColumns } from './columns';
import { intoFlow } from './flows';
import { fragmentsOf, groupIntoRows, textOf, type Fragment } from './rows';

const pageNumber =
  /^(?:(?:page|seite|p[aá]gina)\s)?[-–\s]*\d{1,2}(?:\s?(?:\/|of|von|de|sur)\s?\d{1,2})?[-–\s]*$/i;
const edgeLines = 2;
const bottomMargin = 75;

/** A narrow margin sets "Work" above "Experience". */
function joinStackedHeadings(fragments: Fragment[]): Fragment[] {
  const kept = new Set(fragments);
  const words = fragments
    .filter(fragment => /^\p{L}{4,14}(?: &| and)?$/iu.test(textOf(fragment)))
    .slice(0, 200);
  for (const upper of words.filter(
    ({ runs, size }) => runs[0]?.bold || size > 11,
  )) {
    const lower = words.find(
      ({ left, right, baseline, size }) =>
        size === upper.size &&
        baseline > upper.baseline &&
        baseline - upper.baseline < 1.7 * size &&
        left < upper.right &&
        right > upper.left,
    );
    if (
      lower &&
      findHeadingKind(`${textOf(upper)} ${textOf(lower)}`) &&
      kept.delete(upper)
    ) {
      kept.delete(lower);
      const lowerRuns = lower.runs.map((run, index) =>
        index === 0 ? { ...run, text: ` ${run.text}` } : run,
      );
      kept.add({ ...upper, runs: [...upper.runs, ...lowerRuns] });
    }
  }
  return [...kept];
}

/** Reads one page. A footer stands in the bottom margin, well below the body or in smaller type. */
export function layOutPage(fragments: Fragment[], pageBottom: number): Line[] {
  const rows = groupIntoRows(joinStackedHeadings(fragments));
  const usualSize = median(rows.map(row => row.size));
  const footerStart = rows.findIndex(
    ({ baseline, size, fragments: [first] }, index) => {
      const gap = (baseline - (rows[index - 1]?.baseline ?? baseline)) / size;
      return (
        baseline > pageBottom - bottomMargin &&
        (rows.at(-1)?.baseline ?? 0) - baseline <=
          1.8 * size * Math.min(3, rows.length - 1 - index) &&
        gap > (size < 0.92 * usualSize ? 2 : 3.5) &&
        !findHeadingKind(textOf(first))
      );
    },
  );
  const footer = footerStart < 0 ? [] : rows.splice(footerStart);
  return [
    ...readColumns(fragmentsOf(rows)),
    ...intoFlow(readColumns(fragmentsOf(footer)), 'footer'),
  ];
}

const withoutDigits = (line: Line): string =>
  line.text.replace(/\b\d{1,2}\b/g, '');

/** Numbers the pages' lines, drops page numbers, and keeps running headers and footers once. */
export function joinPages(pages: Line[][]): Line[] {
  const seenAtEdge = new Map<string, Line>();
  return pages.flatMap((lines, pageIndex) =>
    lines.flatMap((unnumbered, index) => {
      const line = { ...unnumbered, page: pageIndex + 1 };
      const isAtTop = index < edgeLines;
      if (
        (!isAtTop && index < lines.length - edgeLines) ||
        line.bullet ||
        findHeadingKind(line.text)
      ) {
        return [line];
      }
      const key = `${isAtTop} ${withoutDigits(line)}`;
      const earlier = seenAtEdge.get(key);
      if (earlier && earlier.page < line.page) {
        earlier.flow = isAtTop ? earlier.flow : 'footer';
        return [];
      }
      seenAtEdge.set(key, line);
      return pageNumber.test(line.text) ? [] : [line];
    }),
  );
}
