import type { Fragment } from '../layout/rows';
import { median, shareOf } from '../lists';
import type { Glyph } from './pdfGlyphs';

/** Gaps, as shares of the font size. */
const wordGap = 0.14;
const cellGap = 1.3;
const quadGap = 0.95;
const boxGap = 0.55;
const widestTracking = 0.9;

const trackingSample = 24;

/** Stretches of glyphs drawn forwards along one baseline. */
function splitIntoStrokes(glyphs: Glyph[]): Glyph[][] {
  const strokes: Glyph[][] = [];
  let previous: Glyph | undefined;
  for (const glyph of glyphs) {
    const { size, baseline } = glyph.drawingStyle;
    if (
      previous &&
      Math.abs(baseline - previous.drawingStyle.baseline) <
        0.45 * Math.max(size, previous.drawingStyle.size) &&
      glyph.left > previous.left - size / 2 &&
      glyph.left < previous.right + 2.5 * size
    ) {
      strokes.at(-1)?.push(glyph);
    } else {
      strokes.push([glyph]);
    }
    previous = glyph;
  }
  return strokes;
}

/** The extra space between the letters of a letter-spaced stroke. */
function measureTracking(stroke: Glyph[]): number {
  const gaps: number[] = [];
  stroke.slice(0, trackingSample).forEach((glyph, index) => {
    const gap = glyph.left - (stroke[index - 1]?.right ?? -Infinity);
    if (!glyph.spacesBefore && gap < widestTracking * glyph.drawingStyle.size) {
      gaps.push(gap);
    }
  });
  return gaps.length < 3 ? 0 : Math.max(0, median(gaps));
}

function splitStroke(stroke: Glyph[], drawsSpaces: boolean): Fragment[] {
  const tracking = measureTracking(stroke);
  const fragments: Fragment[] = [];
  for (const {
    text,
    left,
    right,
    spacesBefore,
    guessedSpace,
    drawingStyle,
  } of stroke) {
    const { size, bold, italic, baseline } = drawingStyle;
    const fragment = fragments.at(-1);
    const run = fragment?.runs.at(-1);
    const gap =
      (left - (fragment?.right ?? 0) - tracking) /
      Math.min(size, run?.size ?? size);
    const limit =
      (spacesBefore ? cellGap : drawsSpaces ? boxGap : quadGap) +
      tracking / size;
    if (!fragment || !run || gap > limit) {
      fragments.push({
        runs: [{ text, size, bold, italic }],
        left,
        right,
        baseline,
        size,
      });
      continue;
    }
    // PDFium's guesses break up letter-spaced words, but see past the overhang of italics.
    if (
      spacesBefore ||
      gap > wordGap ||
      (guessedSpace && run.italic && tracking < 0.02 * size)
    ) {
      run.text += ' '.repeat(spacesBefore || 1);
    }
    if (run.size === size && run.bold === bold && run.italic === italic) {
      run.text += text;
    } else {
      fragment.runs.push({ text, size, bold, italic });
    }
    fragment.right = Math.max(fragment.right, right);
    if (size > fragment.size && !drawingStyle.isIcon) {
      Object.assign(fragment, { size, baseline });
    }
  }
  return fragments;
}

/** Rebuilds words and cells from the gaps between glyphs. */
export function joinGlyphs(glyphs: Glyph[]): Fragment[] {
  // TeX draws no spaces. Where they are drawn, a gap without one parts two boxes, such as skill pills.
  const drawsSpaces = shareOf(glyphs, glyph => glyph.spacesBefore) > 0.03;
  return splitIntoStrokes(glyphs).flatMap(stroke =>
    splitStroke(stroke, drawsSpaces),
  );
}
