import { icon } from '../layout/buildLine';
import { pdfium, scratch, scratchFloat, textFunctions } from './pdfium';
import {
  readFace,
  readDrawingStyle,
  type Face,
  type DrawingStyle,
} from './pdfDrawingStyles';

/** Positions are as the text is read: x grows along it and y down the page. */
export type Glyph = {
  text: string;
  left: number;
  right: number;
  spacesBefore: number;
  /** PDFium thinks that a word starts here, though no space is drawn. */
  guessedSpace: boolean;
  drawingStyle: DrawingStyle;
};

/** PDFium's marks for a drawn hyphen, and the ligatures that TeX and Calibri leave unmapped. */
const spellings = new Map([
  [0x2, '-'],
  [0xad, '-'],
  [0xfffe, '-'],
  [0x1b, 'ff'],
  [0x1c, 'fi'],
  [0x1d, 'fl'],
  [0x1e, 'ffi'],
  [0x19f, 'ti'],
  [0x1a9, 'tt'],
]);

/** Word on a Mac spells one space as tab, return, space and no-break space, and one hyphen as three kinds. */
function isSameGlyph(previous: number, code: number): boolean {
  return (
    (code === 0x20 && previous === 0xd) ||
    (code === 0xa0 && previous === 0x20) ||
    (code === 0xad && previous === 0x2d) ||
    (code === 0x2010 && previous === 0xad)
  );
}

function readExtent(
  textPage: number,
  index: number,
  quarterTurns: number,
): [number, number] {
  textFunctions.FPDFText_GetLooseCharBox(textPage, index, scratch);
  const sideways = quarterTurns % 2 === 1;
  const low = scratchFloat(sideways ? 3 : 0);
  const high = scratchFloat(sideways ? 1 : 2);
  return quarterTurns < 2 ? [low, high] : [-high, -low];
}

/** An icon comes out as a stray letter, unless it carries a label for screen readers, such as "tel:0113…". */
function markIcons(glyphs: Glyph[]): Glyph[] {
  const labels = new Map<DrawingStyle, string>();
  for (const { drawingStyle, text } of glyphs.filter(
    glyph => glyph.drawingStyle.isIcon,
  )) {
    labels.set(drawingStyle, (labels.get(drawingStyle) ?? '') + text);
  }
  return glyphs.map(glyph =>
    glyph.drawingStyle.isIcon &&
    !/^[a-z]{3,12}:./i.test(labels.get(glyph.drawingStyle) ?? '')
      ? { ...glyph, text: icon }
      : glyph,
  );
}

/** The visible characters of a page, in drawing order. */
export function readGlyphs(textPage: number, maxCharacters: number): Glyph[] {
  const count = Math.min(pdfium.FPDFText_CountChars(textPage), maxCharacters);
  const faces = new Map<number, Face>();
  const glyphs: Glyph[] = [];
  let previousObject = 0;
  let drawingStyle: DrawingStyle | null = null;
  let spacesBefore = 0;
  let guessedSpace = false;

  let code = 0;
  for (let index = 0; index < count; index++) {
    const previousCode = code;
    code = textFunctions.FPDFText_GetUnicode(textPage, index);
    if (isSameGlyph(previousCode, code)) {
      continue;
    }
    const spelling = spellings.get(code);
    if ((code <= 0x20 && !spelling) || code === 0xa0 || code > 0x10ffff) {
      if ([0x9, 0x20, 0xa0].includes(code)) {
        guessedSpace =
          textFunctions.FPDFText_IsGenerated(textPage, index) === 1;
        spacesBefore += Number(!guessedSpace);
      }
      continue;
    }
    const object = textFunctions.FPDFText_GetTextObject(textPage, index);
    if (object !== previousObject) {
      const font = textFunctions.FPDFTextObj_GetFont(object);
      const face = faces.get(font) ?? readFace(font);
      faces.set(font, face);
      drawingStyle = readDrawingStyle(textPage, index, object, face);
      previousObject = object;
    }
    if (drawingStyle) {
      const [left, right] = readExtent(
        textPage,
        index,
        drawingStyle.quarterTurns,
      );
      const text = spelling ?? String.fromCodePoint(code);
      glyphs.push({
        text,
        left,
        right,
        spacesBefore,
        guessedSpace,
        drawingStyle,
      });
      guessedSpace = false;
      spacesBefore = 0;
    }
  }
  return markIcons(glyphs);
}
