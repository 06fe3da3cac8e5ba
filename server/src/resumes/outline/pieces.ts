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

const separators =
  /[|•·∙⋅¦]|; | [—/~*]+ |(?<=[^\s:]) (?=(?:e-?mail|tel|telephone|phone|mobile|mob|cell|fax|nationality|dob|age|location)\.? ?:)/i;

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

/** Without a colon, "Manager" is somebody's title and "E" somebody's initial. */
function readBareLabel({ text, label, line }: Piece): LabelKind | undefined {
  if (label) {
    return text ? undefined : label;
  }
  const kind = line.cells.some(cell => trimSeparators(cell.text) === text)
    ? findLabelKind(text)
    : undefined;
  const isTitle = kind === 'otherPerson' && /^\S+$|manager/i.test(text);
  return isTitle || (text.length === 1 && line.cells.length === 1)
    ? undefined
    : kind;
}

/** A label may stand before its value, in the cell before it, on the line above, or at the head of its column. */
export function splitIntoPieces(lines: SectionLine[]): Piece[][] {
  let pending: LabelKind | undefined;
  let columnLabels: (LabelKind | undefined)[] = [];

  return lines.map((line, lineIndex) => {
    const pieces = splitLine(line, lineIndex);
    const labels = pieces.map(readBareLabel);
    if (
      new Set(labels).size > 1 &&
      !/\d\d|@/.test(line.text) &&
      labels.every((label, index) => label ?? index > 1) &&
      line.cells.length === labels.length
    ) {
      columnLabels = labels;
      pending = undefined;
      return [];
    }
    if (line.isHeading || line.bullet) {
      columnLabels = [];
    }
    if (line.isHeading) {
      pending = undefined;
      return [];
    }
    const values = pieces.flatMap((piece, index) => {
      // A lone "Email" may be a link, with no value after it.
      const carried =
        pending === 'email' && !piece.text.includes('@') ? undefined : pending;
      const label =
        piece.label ??
        carried ??
        (pieces.length === columnLabels.length
          ? columnLabels[index]
          : undefined);

      const announces = carried && index > 0 ? undefined : labels[index];
      pending = announces;
      return announces || !piece.text ? [] : [{ ...piece, label }];
    });
    if (pieces.length > 1 || (pending === 'link' && !pieces[0]?.label)) {
      pending = undefined;
    }
    return values;
  });
}
