import * as docx from 'docx';
import { bodySize, type Block, type Paragraph, type Sheet } from './blocks';

const pageTwips = 9900;

function toParagraph(
  {
    text,
    size = bodySize,
    bold,
    bullet,
    centred,
    spaceAbove = 0,
    tracking,
    link,
  }: Paragraph,
  twips = pageTwips,
): docx.Paragraph {
  const runs = text.split('\t').map(
    (part, index) =>
      new docx.TextRun({
        children: index > 0 ? [new docx.Tab(), part] : [part],
        size: size * 2,
        bold,
        characterSpacing: tracking && tracking * 20,
      }),
  );
  return new docx.Paragraph({
    children: link
      ? [new docx.ExternalHyperlink({ link, children: runs })]
      : runs,
    bullet: bullet ? { level: 0 } : undefined,
    alignment: centred ? 'center' : undefined,
    spacing: { before: spaceAbove * 20 },
    tabStops: [{ type: 'right', position: twips - 250 }],
  });
}

function toElement(block: Block, twips: number): docx.Paragraph | docx.Table {
  if ('text' in block) {
    return toParagraph(block, twips);
  }
  const columnWidths = block.widths.map(share => Math.round(share * twips));
  const toCell = (blocks: Block[], column: number): docx.TableCell =>
    new docx.TableCell({
      margins: { right: 200 },
      children: blocks.map(inner =>
        toElement(inner, columnWidths[column] ?? twips),
      ),
    });
  return new docx.Table({
    layout: 'fixed',
    columnWidths,
    width: { size: twips, type: 'dxa' },
    rows: block.rows.map(
      row => new docx.TableRow({ children: row.map(toCell) }),
    ),
  });
}

export function writeDocx({
  body,
  box,
  header = [],
  footer = [],
}: Sheet): Promise<Uint8Array> {
  const style = {
    width: '190pt',
    height: '100pt',
    position: 'absolute',
    marginLeft: '320pt',
  } as const;
  const boxes = box
    ? [
        new docx.Textbox({
          style,
          children: box.map(paragraph => toParagraph(paragraph)),
        }),
      ]
    : [];
  const section = {
    properties: { page: { margin: { left: 1000, right: 1000 } } },
    headers: {
      default: new docx.Header({
        children: header.map(paragraph => toParagraph(paragraph)),
      }),
    },
    footers: {
      default: new docx.Footer({
        children: footer.map(paragraph => toParagraph(paragraph)),
      }),
    },
    children: [...boxes, ...body.map(block => toElement(block, pageTwips))],
  };
  return docx.Packer.toBuffer(new docx.Document({ sections: [section] }));
}
