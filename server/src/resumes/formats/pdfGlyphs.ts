import type { TextStyle } from '../document';
import { icon } from '../layout/buildLine';
import {
  pdfium,
  scratch,
  scratchBytes,
  scratchDouble,
  scratchFloat,
  scratchText,
} from './pdfium';

/** How one piece of text is drawn. */
type Pen = TextStyle & {
  isIcon: boolean;
  /** Drawn without ink, as a scanner's OCR layer is. */
  invisible: boolean;
  /** Anticlockwise from upright. */
  quarterTurns: number;
  baseline: number;
};

/** Positions are as the text is read: x grows along it and y down the page. */
export type Glyph = {
  text: string;
  left: number;
  right: number;
  spacesBefore: number;
  /** PDFium thinks that a word starts here, though no space is drawn. */
  guessedSpace: boolean;
  pen: Pen;
};

type Face = Pick<Pen, 'bold' | 'italic' | 'isIcon'>;

const smallestLegibleSize = 3;
const renderMode = { fillAndStroke: 2, invisible: 3 };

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

function readFace(font: number): Face {
  const name = scratchText(
    pdfium.FPDFFont_GetBaseFontName(font, scratch, scratchBytes),
  );
  return {
    bold: /bold|black|heavy|demi|medi|[-_]bd|(?:cm|sf)(?:ss)?[bs]x/i.test(name),
    italic: /ital|obli|-it|(?:cm|sf)(?:ti|sl)/i.test(name),
    isIcon:
      /awesome|icons?\b|icomoon|dings|dingbat|marvosym|materialsymbols/i.test(
        name,
      ),
  };
}

/** Null for text that no reader would read: specks of keywords and slanting watermarks. */
function readPen(
  textPage: number,
  index: number,
  object: number,
  face: Face,
): Pen | null {
  pdfium.FPDFText_GetMatrix(textPage, index, scratch);
  const turns = Math.atan2(scratchFloat(1), scratchFloat(0)) / (Math.PI / 2);
  const scale = Math.hypot(scratchFloat(2), scratchFloat(3));
  const size =
    Math.round(
      Math.abs(pdfium.FPDFText_GetFontSize(textPage, index)) * scale * 10,
    ) / 10;
  if (
    !(size >= smallestLegibleSize) ||
    Math.abs(turns - Math.round(turns)) > 0.15
  ) {
    return null;
  }
  const quarterTurns = (Math.round(turns) + 4) % 4;
  pdfium.FPDFText_GetCharOrigin(textPage, index, scratch, scratch + 8);
  const [x, y] = [scratchDouble(0), scratchDouble(1)];
  const mode = pdfium.FPDFTextObj_GetTextRenderMode(object);
  return {
    size,
    bold: face.bold || mode === renderMode.fillAndStroke,
    italic: face.italic,
    isIcon: face.isIcon,
    invisible: mode === renderMode.invisible,
    quarterTurns,
    baseline: [-y, x, y, -x][quarterTurns] ?? 0,
  };
}

function readExtent(
  textPage: number,
  index: number,
  quarterTurns: number,
): [number, number] {
  pdfium.FPDFText_GetLooseCharBox(textPage, index, scratch);
  const sideways = quarterTurns % 2 === 1;
  const low = scratchFloat(sideways ? 3 : 0);
  const high = scratchFloat(sideways ? 1 : 2);
  return quarterTurns < 2 ? [low, high] : [-high, -low];
}

/** An icon comes out as a stray letter, unless it carries a label for screen readers, such as "tel:0113…". */
function markIcons(glyphs: Glyph[]): Glyph[] {
  const labels = new Map<Pen, string>();
  for (const { pen, text } of glyphs.filter(glyph => glyph.pen.isIcon)) {
    labels.set(pen, (labels.get(pen) ?? '') + text);
  }
  return glyphs.map(glyph =>
    glyph.pen.isIcon && !/^[a-z]{3,12}:./i.test(labels.get(glyph.pen) ?? '')
      ? { ...glyph, text: icon }
      : glyph,
  );
}

/** The visible characters of a page, in drawing order. */
export function readGlyphs(textPage: number, maxCharacters: number): Glyph[] {
  const count = Math.min(pdfium.FPDFText_CountChars(textPage), maxCharacters);
  const faces = new Map<number, Face>();
  const glyphs: Glyph[] = [];
  let penObject = 0;
  let pen: Pen | null = null;
  let spacesBefore = 0;
  let guessedSpace = false;

  for (let index = 0; index < count; index++) {
    const code = pdfium.FPDFText_GetUnicode(textPage, index);
    const spelling = spellings.get(code);
    if ((code <= 0x20 && !spelling) || code === 0xa0 || code > 0x10ffff) {
      if ([0x9, 0x20, 0xa0].includes(code)) {
        guessedSpace = pdfium.FPDFText_IsGenerated(textPage, index) === 1;
        spacesBefore += Number(!guessedSpace);
      }
      continue;
    }
    const object = pdfium.FPDFText_GetTextObject(textPage, index);
    if (object !== penObject) {
      const font = pdfium.FPDFTextObj_GetFont(object);
      const face = faces.get(font) ?? readFace(font);
      faces.set(font, face);
      pen = readPen(textPage, index, object, face);
      penObject = object;
    }
    if (pen) {
      const [left, right] = readExtent(textPage, index, pen.quarterTurns);
      const text = spelling ?? String.fromCodePoint(code);
      glyphs.push({
        text,
        left,
        right,
        spacesBefore,
        guessedSpace,
        pen,
      });
      guessedSpace = false;
      spacesBefore = 0;
    }
  }
  return markIcons(glyphs);
}
