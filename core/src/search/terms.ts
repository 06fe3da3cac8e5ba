import { join, NOTHING, type Condition } from './condition';
import { QUERY_FIELDS, SHORT_FIELDS, type WordField } from './fields';
import { leadingNumber } from './lexer';
import type { TermSyntax } from './syntax';
import { joinWords, splitWords } from './words';

const MIN_PREFIX_LENGTH = 3;
const DEFAULT_FIELDS: WordField[] = [...SHORT_FIELDS, 'longText'];
const STAR_AFTER_LAST_WORD = /[\p{L}\p{N}\p{M}+#]\*[^\p{L}\p{N}]*$/u;
/** What mail programs and sentences put round an address. */
const ADDRESS_WRAPPING = /^[<[';]+|[>\]';.!?]+$/g;

export function wordsCondition(text: string, fields: WordField[]): Condition {
  const words = splitWords(text.replaceAll('*', '')).map(word => word.text);
  const last = words.at(-1);
  if (!last || fields.length === 0) {
    return NOTHING;
  }
  const isPrefix =
    STAR_AFTER_LAST_WORD.test(text) && [...last].length >= MIN_PREFIX_LENGTH;
  const compound = isPrefix ? null : words.reduce(joinWords);
  return { kind: 'words', fields, words, compound };
}

/** A number without what is dialled only from certain places. */
function significantDigits(number: string): string {
  const digits = number.replace(/\( ?0 ?\)|\D/g, '');
  const national = digits.length >= 13 ? digits.replace(/^011/, '') : digits;
  return national.replace(/^0+/, '') || number.replace(/\D/g, '');
}

/** What one term asks of a record: an address, a phone number or words. */
export function termCondition({ text, form, field }: TermSyntax): Condition {
  const fields = field ? QUERY_FIELDS[field] : DEFAULT_FIELDS;
  const isAddress = text.includes('@') && !text.includes(' ');
  if (isAddress && (!field || field === 'email')) {
    const start = text.replaceAll('*', '').replace(ADDRESS_WRAPPING, '');
    return { kind: 'emailStart', text: start };
  }
  if (leadingNumber(text, field) !== text) {
    return wordsCondition(text, fields);
  }
  const groups = form === 'quoted' ? [text] : (text.match(/\d+\*?/g) ?? []);
  return join('or', [
    !field || field === 'phone'
      ? { kind: 'phoneDigits', text: significantDigits(text) }
      : NOTHING,
    join(
      'and',
      groups.map(group => wordsCondition(group, fields)),
    ),
  ]);
}
