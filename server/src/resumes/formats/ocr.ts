import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import Tesseract from 'tesseract.js';
import type { Line, ResumeDocument } from '../document';
import { joinPages, layOutPage } from '../layout/pages';
import type { Fragment } from '../layout/rows';
import { limits } from '../limits';
import { maxBy, median, shareOf } from '../lists';
import { longSidePixels, renderPage, toPgm } from './pageImage';
import { openPages } from './pdfium';

const pageHeight = 842;
const pointsPerPixel = pageHeight / longSidePixels;
/** Below this, out of 100, text is a photo or a smudge. */
const leastConfidence = 35;
const uprightConfidence = 55;

export async function startOcr(): Promise<Tesseract.Worker> {
  const languagePackage = createRequire(import.meta.url).resolve(
    '@tesseract.js-data/eng',
  );
  const ocr = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    langPath: join(dirname(languagePackage), '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await ocr.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.AUTO,
    user_defined_dpi: '220',
  });
  return ocr;
}

function linesOf(page: Tesseract.Page): Tesseract.Line[] {
  return (page.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines);
}

/** Tesseract also reads text that runs down the page, but the layout rules need it level. */
function legibility(page: Tesseract.Page): number {
  return shareOf(
    linesOf(page),
    ({ bbox }) => bbox.x1 - bbox.x0 > bbox.y1 - bbox.y0,
  ) > 0.5
    ? page.confidence
    : 0;
}

function toFragments(page: Tesseract.Page): Fragment[] {
  const lines = linesOf(page).filter(
    line => line.confidence >= leastConfidence || line.text.includes('@'),
  );
  const skew = median(
    lines.map(({ baseline: { x0, y0, x1, y1 } }) => (y1 - y0) / (x1 - x0 || 1)),
  );
  const usualHeight = median(lines.map(line => line.rowAttributes.rowHeight));

  return lines.flatMap(
    ({ words, baseline: { x0, y0 }, rowAttributes: { rowHeight } }) => {
      // Measured heights wobble, and the layout rules compare sizes.
      const size =
        pointsPerPixel *
        (Math.abs(rowHeight / usualHeight - 1) < 0.25
          ? usualHeight
          : rowHeight);
      const baseline = (y0 - skew * x0) * pointsPerPixel;
      const fragments: Fragment[] = [];
      for (const { text, bbox } of words.filter(
        word => word.text.length > 3 || word.confidence >= leastConfidence,
      )) {
        const left = (bbox.x0 + skew * y0) * pointsPerPixel;
        const right = (bbox.x1 + skew * y0) * pointsPerPixel;
        const run = { text: `${text} `, size, bold: false, italic: false };
        const fragment = fragments.at(-1);
        if (fragment && left - fragment.right < 1.4 * size) {
          fragment.runs.push(run);
          fragment.right = right;
        } else {
          fragments.push({ runs: [run], left, right, baseline, size });
        }
      }
      return fragments;
    },
  );
}

/** Turns a page that reads badly, in case it was scanned on its side or upside down. */
async function recognisePage(
  ocr: Tesseract.Worker,
  page: number,
): Promise<Fragment[]> {
  const attempts: Tesseract.Page[] = [];
  for (const quarterTurns of [0, 2, 1, 3]) {
    const { data } = await ocr.recognize(
      toPgm(renderPage(page, quarterTurns)),
      { rotateAuto: true },
      { blocks: true },
    );
    attempts.push(data);
    if (legibility(data) >= uprightConfidence || data.text.trim() === '') {
      break;
    }
  }
  const best = maxBy(attempts, legibility);
  return best ? toFragments(best) : [];
}

export async function readScan(
  ocr: Tesseract.Worker,
  bytes: Uint8Array,
): Promise<ResumeDocument> {
  const pages: Line[][] = [];
  for (const { page } of openPages(bytes, limits.scannedPages)) {
    pages.push(layOutPage(await recognisePage(ocr, page), pageHeight));
  }
  return { lines: joinPages(pages), links: [], scanned: true };
}
