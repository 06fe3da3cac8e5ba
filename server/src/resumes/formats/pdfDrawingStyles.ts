import type { TextStyle } from '../document';
import {
  pdfium,
  scratch,
  scratchBytes,
  scratchDouble,
  scratchFloat,
  scratchText,
  textFunctions,
} from './pdfium';

/** How one piece of text is drawn. */
export type DrawingStyle = TextStyle & {
  isIcon: boolean;
  /** Drawn without ink, as a scanner's OCR layer is. */
  invisible: boolean;
  /** Anticlockwise from upright. */
  quarterTurns: number;
  baseline: number;
};

export type Face = Pick<DrawingStyle, 'bold' | 'italic' | 'isIcon'>;

const smallestLegibleSize = 3;
const renderMode = { fillAndStroke: 2, invisible: 3 };

export function readFace(font: number): Face {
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
export function readDrawingStyle(
  textPage: number,
  index: number,
  object: number,
  face: Face,
): DrawingStyle | null {
  textFunctions.FPDFText_GetMatrix(textPage, index, scratch);
  const turns = Math.atan2(scratchFloat(1), scratchFloat(0)) / (Math.PI / 2);
  const scale = Math.hypot(scratchFloat(2), scratchFloat(3));
  const size =
    Math.round(
      Math.abs(textFunctions.FPDFText_GetFontSize(textPage, index)) *
        scale *
        10,
    ) / 10;
  if (
    !(size >= smallestLegibleSize) ||
    Math.abs(turns - Math.round(turns)) > 0.15
  ) {
    return null;
  }
  const quarterTurns = (Math.round(turns) + 4) % 4;
  textFunctions.FPDFText_GetCharOrigin(textPage, index, scratch, scratch + 8);
  const [x, y] = [scratchDouble(0), scratchDouble(1)];
  const mode = textFunctions.FPDFTextObj_GetTextRenderMode(object);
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
