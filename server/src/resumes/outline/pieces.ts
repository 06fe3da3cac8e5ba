import { findLabelKind, splitLabel } from '../phrases/labels';
import { trimSeparators } from '../text';
import type { LabelKind } from '../words/labels';
import type { SectionLine } from './sections';

/** One item of a line such as "Leeds | Tel: 0113 496 0000", with its label taken off. */
export type Piece = {
  text: string;
  label?: LabelKind;
  size: number;
  line: SectionLine;
  lineIndex: number;
};

type Labels = (LabelKind | undefined)[];

const punctuationSeparator = /[|•·∙⋅¦]|; /;
/** Excludes a slash after a short number, as in "0561 / 555 01 23" and "03 / 2019". */
const spacedSeparator = / (?!(?<=\d )(?<![\d ()+.-]{12})\/ \d)[—/~*]+ /;
const spaceBeforeLabel =
  /(?<=[^\s:]) (?=(?:e-?mail|tel|telephone|phone|mobile|mob|cell|fax|nationality|dob|age|location)\.? ?:)/;
const separators = new RegExp(
  [punctuationSeparator, spacedSeparator, spaceBeforeLabel]
    .map(pattern => pattern.source)
    .join('|'),
  'i',
);

function splitLine(line: SectionLine, lineIndex: number): Piece[] {
  return line.cells.flatMap(({ text, size }) => {
    const labelled = splitLabel(text);
    const isBareLabel = !labelled && findLabelKind(text) !== undefined;
    return (
      isBareLabel ? [text] : (labelled?.value ?? text).split(separators)
    ).map((item, index) => {
      const own =
        index === 0 && labelled
          ? { kind: labelled.kind, value: item }
          : splitLabel(item);
      return {
        text: trimSeparators(own?.value ?? item),
        label: own?.kind,
        size,
        line,
        lineIndex,
      };
    });
  });
}

/** Reads a label that has no value in its piece. "E" alone is an initial, and "Manager" is a job title unless `isInForm`. */
function readBareLabel(
  { text, label, line }: Piece,
  isInForm: boolean,
): LabelKind | undefined {
  if (label) {
    return text ? undefined : label;
  }
  const kind = line.cells.some(cell => trimSeparators(cell.text) === text)
    ? findLabelKind(text)
    : undefined;
  const isTitle =
    !isInForm && kind === 'otherPerson' && /^\S+$|manager/i.test(text);
  return isTitle || (text.length === 1 && line.cells.length === 1)
    ? undefined
    : kind;
}

/** Whether `line` is the next row of a two-column form of labels and values. */
function continuesForm(line: SectionLine, previousPieces: Piece[]): boolean {
  const [previous] = previousPieces;
  return (
    previousPieces.length === 1 &&
    previous?.label !== undefined &&
    previous.line.cells.length === 2 &&
    line.cells.length === 2 &&
    line.section !== 'experience'
  );
}

/** In a table's heading row two labels stand side by side, while in a form's row a value follows each. */
function headsColumns(line: SectionLine, labels: Labels): boolean {
  return (
    line.cells.length === labels.length &&
    labels.some((label, index) => label && labels[index + 1]) &&
    new Set(labels).size > 1 &&
    !/\d\d|@/.test(line.text)
  );
}

/** A label may stand before its value, in the cell before it, on the line above, or at either end of its column. */
export function splitIntoPieces(lines: SectionLine[]): Piece[][] {
  const values: Piece[][] = [];
  let pending: LabelKind | undefined;
  let columnLabels: Labels = [];
  lines.forEach((line, lineIndex) => {
    const pieces = line.isHeading ? [] : splitLine(line, lineIndex);
    const above = values.at(-1) ?? [];
    const isInForm = continuesForm(line, above);
    const labels = pieces.map(piece => readBareLabel(piece, isInForm));
    const onLine: Piece[] = [];
    values.push(onLine);
    if (headsColumns(line, labels)) {
      pending = undefined;
      if (line.text.startsWith('(') && above.length === labels.length) {
        above.forEach((piece, index) => (piece.label = labels[index]));
      } else {
        columnLabels = labels;
      }
      return;
    }
    if (line.isHeading || line.bullet) {
      columnLabels = [];
    }
    pieces.forEach((piece, index) => {
      // A lone "Email" may be a link, with no value after it.
      const carried =
        pending === 'email' && !piece.text.includes('@') ? undefined : pending;
      piece.label ??=
        carried ??
        (pieces.length === columnLabels.length
          ? columnLabels[index]
          : undefined);
      pending = carried && index > 0 ? undefined : labels[index];
      if (!pending && piece.text) {
        onLine.push(piece);
      }
    });
    if (
      pieces.length !== 1 ||
      (pending === 'link' && !line.text.includes(':'))
    ) {
      pending = undefined;
    }
  });
  return values;
}
