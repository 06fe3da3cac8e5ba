import type { Line, Link, ResumeDocument } from '../document';
import { joinPages, layOutPage } from '../layout/pages';
import { limits } from '../limits';
import { shareOf } from '../lists';
import { joinGlyphs } from './pdfFragments';
import { readGlyphs, type Glyph } from './pdfGlyphs';
import { openPages, pdfium } from './pdfium';
import { readLinks } from './pdfLinks';

/** More than the stamp that a scanning app puts on each page. */
const fewestGlyphsOnAPage = 100;

/** A font without a character map yields symbols in place of letters. */
function isLegible(glyphs: Glyph[]): boolean {
  return (
    shareOf(glyphs.slice(0, 500), glyph =>
      /[\p{L}\p{M}\d._=*-]/u.test(glyph.text),
    ) > 0.6
  );
}

/** PDFium would repair such a file, and pass off part of a resume as the whole. */
function isCutOff(bytes: Uint8Array): boolean {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  return file.lastIndexOf('%%EOF') < file.lastIndexOf('endobj');
}

function hasOnlyText(page: number): boolean {
  const textObject = 1;
  return Array.from({ length: pdfium.FPDFPage_CountObjects(page) }).every(
    (_, index) =>
      pdfium.FPDFPageObj_GetType(pdfium.FPDFPage_GetObject(page, index)) ===
      textObject,
  );
}

/** Text that runs up or down the page is laid out apart from the rest. */
function layOutGlyphs(glyphs: Glyph[]): Line[] {
  return [...new Set(glyphs.map(glyph => glyph.drawingStyle.quarterTurns))]
    .sort()
    .flatMap(turns =>
      layOutPage(
        joinGlyphs(
          glyphs.filter(glyph => glyph.drawingStyle.quarterTurns === turns),
        ),
        turns === 0 ? 0 : Infinity,
      ),
    );
}

export function readPdf(bytes: Uint8Array): ResumeDocument {
  if (isCutOff(bytes)) {
    throw new Error('The PDF is cut off.');
  }
  const pages: Glyph[][] = [];
  const links: Link[] = [];
  let charactersLeft = limits.characters;
  let hasUnreadPages = false;

  for (const handles of openPages(bytes, limits.pages)) {
    const textPage = pdfium.FPDFText_LoadPage(handles.page);
    const glyphs = readGlyphs(textPage, charactersLeft);
    links.push(...readLinks(handles, textPage));
    pdfium.FPDFText_ClosePage(textPage);
    charactersLeft -= glyphs.length;
    const isBare = glyphs.length < fewestGlyphsOnAPage;
    const isUnread = isBare
      ? charactersLeft > 0 && !hasOnlyText(handles.page)
      : !isLegible(glyphs);
    pages.push(isUnread && !isBare ? [] : glyphs);
    hasUnreadPages ||= isUnread && pages.length <= limits.scannedPages;
  }
  return {
    lines: joinPages(pages.map(layOutGlyphs)),
    links,
    hasUnreadPages,
    scanned:
      shareOf(pages[0] ?? [], glyph => glyph.drawingStyle.invisible) > 0.8,
  };
}
