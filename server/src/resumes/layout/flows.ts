import type { Line } from '../document';
import { maxBy, sumBy, uniqueBy } from '../lists';
import { findHeadingKind } from '../phrases/headings';

export function intoFlow(lines: Line[], flow: Line['flow']): Line[] {
  return lines.map(line => ({ ...line, flow }));
}

/** Whether the lines hold a heading together with something under it. */
export function holdsSection(lines: Line[]): boolean {
  return lines
    .slice(0, -1)
    .some(line => !line.bullet && findHeadingKind(line.text));
}

/** Reads columns one after another. Where they hold sections, all but the fullest are sidebars. */
export function joinColumns(columns: Line[][]): Line[] {
  const main = maxBy(columns, lines => sumBy(lines, line => line.text.length));
  const hasSections = columns.some(holdsSection);
  return columns.flatMap(lines =>
    hasSections && lines !== main && lines.length > 1
      ? intoFlow(lines, 'sidebar')
      : lines,
  );
}

/** Puts a Word file's page headers and footers around its body, each line once. */
export function withMargins(
  header: Line[],
  body: Line[],
  footer: Line[],
): Line[] {
  const once = (lines: Line[]): Line[] => uniqueBy(lines, line => line.text);
  return [
    ...intoFlow(once(header), 'header'),
    ...body,
    ...intoFlow(once(footer), 'footer'),
  ];
}
