import { cleanText, type Span } from './clean';

/** A word, placed in the cleaned text. */
export type Word = Span & { text: string; afterSpace: boolean };

const MAX_JOINED_WORDS = 3;

export const WORD_CHARACTER = '[\\p{L}\\p{N}\\p{M}]';
/** R&D and FP&A. */
export const AMPERSAND_WORD = `\\p{L}{1,2}(?:&\\p{L}{1,2}(?!${WORD_CHARACTER}|[+#]))+`;
/** Kana and Han characters. These scripts have no spaces, so each character is a token and a word matches as a phrase. */
const CJK_CHARACTER =
  '[\\u3041-\\u3096\\u30a1-\\u30fa\\u30fc\\u3400-\\u4dbf\\u4e00-\\u9fff]';

const WORD = new RegExp(
  [
    `${CJK_CHARACTER}\\p{M}*`,
    '\\.net(?!\\p{L})',
    '\\p{L}[+#]+',
    AMPERSAND_WORD,
    `(?:(?!${CJK_CHARACTER})${WORD_CHARACTER})+`,
    '&+',
  ].join('|'),
  'gu',
);

/** The one tokenizer, for records and queries alike. */
export function splitWords(text: string): Word[] {
  const cleaned = cleanText(text);
  const words: Word[] = [];
  let end = 0;
  for (let match = WORD.exec(cleaned); match; match = WORD.exec(cleaned)) {
    const start = match.index;
    const afterSpace = cleaned.slice(end, start).includes(' ');
    end = WORD.lastIndex;
    words.push({
      text: cleaned[start] === '&' ? 'and' : match[0],
      start,
      end,
      afterSpace,
    });
  }
  return words;
}

/** Closes the gap between two words. ASP.NET loses its dot, like Node.js. */
export function joinWords(left: string, right: string): string {
  return left + (right === '.net' ? 'net' : right);
}

/** Every two and three neighbouring words, written as one. */
export function listCompounds(words: Word[], acrossSpaces: boolean): Word[] {
  const compounds: Word[] = [];
  words.forEach((first, index) => {
    let text = first.text;
    for (let step = 1; step < MAX_JOINED_WORDS; step++) {
      const next = words[index + step];
      if (!next || (next.afterSpace && !acrossSpaces)) {
        break;
      }
      text = joinWords(text, next.text);
      compounds.push({ ...first, text, end: next.end });
    }
  });
  return compounds;
}
