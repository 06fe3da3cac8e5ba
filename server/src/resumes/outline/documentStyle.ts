import type { Cell, Line } from '../document';
import { isSameStyle } from '../layout/buildLine';
import { maxBy } from '../lists';
import { countWords, isUpperCase } from '../text';
import type { Heading } from './headingLines';

/** The document's typography. `models` are the headings identified with certainty. */
export type DocumentStyle = {
  bodySize: number;
  models: Cell[];
  /** Employers or schools are set just like the headings. */
  entriesLookAlike: boolean;
};

/** The size in which most of the text is set. */
export function findBodySize(lines: Line[]): number {
  const lengths = new Map<number, number>();
  for (const { size, text } of lines.flatMap(line => line.cells)) {
    lengths.set(size, (lengths.get(size) ?? 0) + text.length);
  }
  return maxBy(lengths, ([, length]) => length)?.[0] ?? 0;
}

export function prominence(cell: Cell): number {
  return cell.size + (cell.bold ? 1.5 : 0) + (isUpperCase(cell.text) ? 2 : 0);
}

export function looksLikeHeading(
  cell: Cell,
  { models }: Pick<DocumentStyle, 'models'>,
): boolean {
  return models.some(
    model =>
      isSameStyle(cell, model) &&
      isUpperCase(cell.text) === isUpperCase(model.text),
  );
}

/** Where no heading's words are known, the headings are the large short lines that most often look alike. */
function guessModels(lines: Line[], bodySize: number): Cell[] {
  const large = lines
    .flatMap(line => line.cells[0] ?? [])
    .filter(cell => cell.size > 1.1 * bodySize && countWords(cell.text) <= 3)
    .slice(0, 50);
  const repeats = (model: Cell): number =>
    large.filter(cell => looksLikeHeading(cell, { models: [model] })).length;
  const commonest = maxBy(large, repeats);
  return commonest && repeats(commonest) > 1 ? [commonest] : [];
}

/** `headings` holds, for each line, the heading that its words would make. */
export function detectDocumentStyle(
  lines: Line[],
  headings: (Heading | undefined)[],
): DocumentStyle {
  const bodySize = findBodySize(lines);
  const known = ['experience', 'education', 'summary'].flatMap(
    kind =>
      maxBy(
        headings.flatMap(heading =>
          heading?.kind === kind ? heading.cell : [],
        ),
        prominence,
      ) ?? [],
  );
  const models = known.length > 0 ? known : guessModels(lines, bodySize);
  const entriesLookAlike = headings.some(
    (heading, index) =>
      (heading?.kind === 'experience' || heading?.kind === 'education') &&
      lines
        .slice(index + 1, index + 3)
        .some(({ cells: [cell], spaceAbove }, offset) => {
          const isInFirstEntry = offset === 0 || !spaceAbove;
          return (
            cell &&
            isInFirstEntry &&
            !headings[index + 1 + offset] &&
            looksLikeHeading(cell, { models })
          );
        }),
  );
  return { bodySize, models, entriesLookAlike };
}
