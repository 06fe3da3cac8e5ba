import type { Line } from '../document';
import { noteBlankAbove } from '../layout/buildLine';
import { holdsSection, intoFlow } from '../layout/flows';
import { layOutTable } from '../layout/tables';
import {
  readParagraph,
  unreadElements,
  type DocxPart,
  type TextBox,
} from './docxParagraph';
import { findChild, type XmlElement } from './xml';

/** Eight points, in Word's twentieths. */
const noticeableSpacing = 160;
const narrowestColumn = 100;

/** The nearest descendants with these names, through wrappers such as content controls. */
function findWithin(element: XmlElement, ...names: string[]): XmlElement[] {
  return element.children
    .filter(child => !unreadElements.has(child.name))
    .flatMap(child =>
      names.includes(child.name) ? child : findWithin(child, ...names),
    );
}

function readTable(table: XmlElement, part: DocxPart): Line[] {
  return layOutTable(
    findWithin(table, 'tr').map(row =>
      findWithin(row, 'tc').map(cell => readBlocks(cell, part)),
    ),
  );
}

/** Boxes are stored in the order in which they were drawn, and read down one column after another. */
function readTextBoxes(boxes: TextBox[], part: DocxPart): Line[] {
  return boxes
    .toSorted((one, other) =>
      Math.abs(one.x - other.x) > narrowestColumn
        ? one.x - other.x
        : one.y - other.y,
    )
    .map(box => readBlocks(box.content, part))
    .flatMap(lines =>
      holdsSection(lines) ? intoFlow(lines, 'sidebar') : lines,
    );
}

/** The lines of a body, header, table cell or text box. */
export function readBlocks(container: XmlElement, part: DocxPart): Line[] {
  return findWithin(container, 'p', 'tbl')
    .flatMap(block => {
      if (block.name === 'tbl') {
        return readTable(block, part);
      }
      const { lines, boxes } = readParagraph(block, part);
      const isSpaced =
        Number(findChild(block, 'pPr', 'spacing')?.attributes.before) >=
        noticeableSpacing;
      return [
        ...readTextBoxes(boxes, part),
        ...(isSpaced ? [null] : []),
        ...lines,
      ];
    })
    .flatMap(noteBlankAbove);
}
