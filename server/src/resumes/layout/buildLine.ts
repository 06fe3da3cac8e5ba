import type { Cell, Line, Run, TextStyle } from '../document';
import { maxBy } from '../lists';
import { isAscii } from '../text';

/** Stands for any glyph of an icon font. */
export const icon = '\ue000';

const pictures =
  /(?![©®™])[\p{Co}\p{Extended_Pictographic}\u2500-\u27bf\u2b00-\u2bff‣⁃⌂]/gu;
const unseen = /(?!\t)[\p{Cc}\p{Cf}\p{Cs}\ufffd]|\ufe0f/gu;
/** "?" is what remains of a bullet that the file's encoding could not store. */
const bulletMark = /^\s*(?:[•·∙⋅\ue000]|[-–—*>»→+o§?](?=\s+\D)|[-*](?=\p{L}))/u;
const spacedLetters = /(?<!\S)(?:[\p{L}&'’.-] {1,4}){3,}\p{L}(?!\S)/gu;
const cellBreak = /\t|\ue000| {3}|_{4}|\.{5}/;
const tokens = /[\s\ue000]+|_{4,}|\.{5,}|(?:(?!_{4}|\.{5})[^\s\ue000]){1,500}/g;
const sizeJump = 1.3;

function clean(text: string): string {
  return isAscii(text)
    ? text
    : text
        .replace(/[™®]/g, '')
        .replace(pictures, icon)
        .normalize('NFKC')
        .replace(/[\r\n]/g, ' ')
        .replace(unseen, '')
        .replace(/[‐‑−]/g, '-');
}

/** "A N N  L E E" becomes "ANN LEE": the narrowest gap is the one between letters. */
function closeUpLetters(spaced: string): string {
  const letterGap = maxBy(spaced.match(/ +/g) ?? [], gap => -gap.length);
  return spaced
    .replace(/ +/g, gap => (gap === letterGap ? '' : ' '))
    .replace(/(\p{Ll}{2})(\p{Lu})/gu, '$1 $2');
}

/** Each word takes the style of its first character, however many runs it is stored in. */
function splitIntoCells(text: string, runs: Run[], start: number): Run[][] {
  const [only] = runs;
  if (
    only &&
    runs.every(run => isSameStyle(run, only)) &&
    !cellBreak.test(text.slice(start))
  ) {
    return [[{ ...only, text: text.slice(start) }]];
  }
  const cells: Run[][] = [];
  let runIndex = -1;
  let runEnd = 0;
  let previous: Run | undefined;
  for (const { 0: token, index } of text.slice(start).matchAll(tokens)) {
    while (runEnd <= start + index) {
      runEnd += runs[++runIndex]?.text.length ?? Infinity;
    }
    const style = runs[runIndex];
    if (!style || cellBreak.test(token)) {
      previous = undefined;
    } else if (
      previous &&
      (isSameStyle(previous, style) || !/[\p{L}\d]/u.test(token))
    ) {
      previous.text += token;
    } else if (token.trim()) {
      if (
        !previous ||
        Math.max(previous.size / style.size, style.size / previous.size) >
          sizeJump
      ) {
        cells.push([]);
      }
      previous = { ...style, text: token };
      cells.at(-1)?.push(previous);
    }
  }
  return cells;
}

export function isSameStyle(one: TextStyle, other: TextStyle): boolean {
  return (
    Math.abs(one.size - other.size) < 0.3 &&
    one.bold === other.bold &&
    one.italic === other.italic
  );
}

function toCell(runs: Run[]): Cell[] {
  const tidy = (text: string): string =>
    text.replace(/\s+/g, ' ').replace(':-', ':').trim();
  const [first] = runs;
  const text = tidy(runs.map(run => run.text).join(''));
  return first && /[\p{L}\d]/u.test(text)
    ? [{ ...first, text, lead: runs.length > 1 ? tidy(first.text) : undefined }]
    : [];
}

/** Turns any format's runs into a line of clean cells; null when nothing legible is left. */
export function buildLine(rawRuns: Run[]): Line | null {
  const runs = rawRuns.map(run => ({
    ...run,
    text: clean(run.text).replace(spacedLetters, closeUpLetters),
  }));
  const text = runs.map(run => run.text).join('');
  const bullet = bulletMark.exec(text)?.[0] ?? '';
  const cells = splitIntoCells(text, runs, bullet.length).flatMap(toCell);
  const [first] = cells;
  if (!first) {
    return null;
  }
  const { size, bold, italic } = first;
  return {
    size,
    bold,
    italic,
    cells,
    text: joinCells(cells),
    bullet: bullet !== '',
    spaceAbove: false,
    page: 1,
    flow: 'body',
  };
}

const joinCells = (cells: Cell[]): string =>
  cells.map(cell => cell.text).join('\t');

export function withCells(line: Line, cells: Cell[]): Line {
  const { size, bold, italic } = cells[0] ?? line;
  return { ...line, size, bold, italic, cells, text: joinCells(cells) };
}

/** For `flatMap`: drops blank lines and marks the lines that followed them. */
export function noteBlankAbove(
  line: Line | null,
  index: number,
  lines: (Line | null)[],
): Line[] {
  return line
    ? [lines[index - 1] === null ? { ...line, spaceAbove: true } : line]
    : [];
}
