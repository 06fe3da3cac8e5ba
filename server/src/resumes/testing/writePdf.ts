import {
  PDFDocument,
  PDFString,
  StandardFonts,
  setCharacterSpacing,
  type PDFFont,
} from 'pdf-lib';
import { bodySize, type Block, type Paragraph, type Sheet } from './blocks';

const page = { width: 595, height: 842, margin: 50 };
const textWidth = page.width - 2 * page.margin;
const cellPadding = 12;

/** `y` runs down one endless page, which is cut into sheets afterwards. */
type Stamp = Pick<Paragraph, 'text' | 'link'> & {
  x: number;
  y: number;
  width: number;
  size: number;
  font: PDFFont;
  tracking: number;
};
type Area = { x: number; y: number; width: number };
type Fonts = { regular: PDFFont; bold: PDFFont };

/** Breaks at spaces, and within a word that is wider than the column. */
function wrap(text: string, fits: (row: string) => boolean): string[] {
  const rows: string[] = [];
  for (let rest = text; rest;) {
    let length = Math.min(rest.length, 150);
    while (length > 1 && !fits(rest.slice(0, length))) {
      const space = rest.lastIndexOf(' ', length - 1);
      length = space > 0 ? space : length - 1;
    }
    rows.push(rest.slice(0, length));
    rest = rest.slice(length).trimStart();
  }
  return rows.length > 0 ? rows : [''];
}

function stampParagraph(
  paragraph: Paragraph,
  area: Area,
  fonts: Fonts,
): Stamp[] {
  const { size = bodySize, tracking = 0, spaceAbove = 0, link } = paragraph;
  const font = paragraph.bold ? fonts.bold : fonts.regular;
  const measure = (text: string): number =>
    font.widthOfTextAtSize(text, size) + tracking * text.length;
  const stamp = (text: string, x: number, row = 0): Stamp => ({
    text,
    x: area.x + x,
    y: area.y + spaceAbove + (row + 1) * size * 1.25,
    width: measure(text),
    size,
    font,
    tracking,
    link,
  });
  const [main = '', aside] = paragraph.text.split('\t');
  const indent = paragraph.bullet ? 12 : 0;
  const room = area.width - indent - (aside ? measure(aside) + 16 : 0);
  return [
    ...(paragraph.bullet ? [stamp('•', 0)] : []),
    ...(aside ? [stamp(aside, area.width - measure(aside))] : []),
    ...wrap(main, row => measure(row) <= room).map((text, row) =>
      stamp(
        text,
        paragraph.centred ? (area.width - measure(text)) / 2 : indent,
        row,
      ),
    ),
  ];
}

function stampBlocks(blocks: Block[], area: Area, fonts: Fonts): Stamp[] {
  const stamps: Stamp[] = [];

  const bottom = (): number =>
    Math.max(area.y, ...stamps.map(stamp => stamp.y));
  for (const block of blocks) {
    if ('text' in block) {
      stamps.push(...stampParagraph(block, { ...area, y: bottom() }, fonts));
    } else {
      for (const row of block.rows) {
        const y = bottom() + 4;
        let x = area.x;
        row.forEach((cell, column) => {
          const width = area.width * (block.widths[column] ?? 0);
          stamps.push(
            ...stampBlocks(cell, { x, y, width: width - cellPadding }, fonts),
          );
          x += width;
        });
      }
    }
  }
  return stamps;
}

/** Draws straight across the page, so that drawing order says nothing of columns. */
export async function writePdf({
  body,
  box = [],
  header = [],
  footer = [],
}: Sheet): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const fonts = {
    regular: await pdf.embedFont(StandardFonts.Helvetica),
    bold: await pdf.embedFont(StandardFonts.HelveticaBold),
  };
  const stampAt = (blocks: Block[], y: number): Stamp[] =>
    stampBlocks(blocks, { x: page.margin, y, width: textWidth }, fonts);
  const headerStamps = stampAt(header, 20);
  const top = Math.max(page.margin, ...headerStamps.map(stamp => stamp.y + 15));
  const height = page.height - top - 70;
  const stamps = [
    ...stampAt(body, 0),
    ...stampBlocks(box, { x: 390, y: 0, width: 180 }, fonts),
  ].sort((one, other) => one.y - other.y || one.x - other.x);

  for (let offset = 0; offset <= (stamps.at(-1)?.y ?? 0); offset += height) {
    const sheet = pdf.addPage([page.width, page.height]);
    const onSheet = stamps
      .filter(({ y }) => y >= offset && y < offset + height)
      .map(stamp => ({ ...stamp, y: stamp.y - offset + top }));
    for (const { text, x, y: down, width, size, font, tracking, link } of [
      ...headerStamps,
      ...onSheet,
      ...stampAt(footer, page.height - 50),
    ]) {
      const y = page.height - down;
      sheet.pushOperators(setCharacterSpacing(tracking));
      sheet.drawText(text, { x, y, size, font });
      if (link) {
        const annotation = pdf.context.obj({
          Type: 'Annot',
          Subtype: 'Link',
          Rect: [x, y, x + width, y + size * 0.8],
          A: { S: 'URI', URI: PDFString.of(link) },
        });
        sheet.node.addAnnot(pdf.context.register(annotation));
      }
    }
  }
  return pdf.save();
}
