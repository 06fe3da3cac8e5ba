import { cleanText, toOriginalSpans, type Span } from './clean';
import { FIELD_SPELLINGS, type QueryField } from './fields';
import { AMPERSAND_WORD, WORD_CHARACTER } from './words';

/** `number` is digits with a phone number's punctuation among them. */
export type TermForm = 'bare' | 'quoted' | 'number';

type Sign = 'and' | 'or' | 'comma' | 'not' | 'plus' | 'open' | 'close';

type Lexeme =
  | { kind: Sign }
  | { kind: 'field'; field: QueryField }
  /** `site:` and its kin, which discard the operand after them. */
  | { kind: 'webField' }
  | { kind: 'term'; form: TermForm; text: string };

/** A piece of a query, placed in the text as it was typed. */
export type Token = Lexeme & Span;

/** What was read and how long it was. Spaces and stray marks have no lexeme. */
type Reading = { length: number; lexeme?: Lexeme };

type Context = {
  previous?: Lexeme;
  /** The previous token is a field or a sign that touches what comes next. */
  attached: boolean;
  field?: QueryField;
};

const PUNCTUATION = new Map<string, Sign>([
  ['(', 'open'],
  [')', 'close'],
  [',', 'comma'],
  ['&', 'and'],
  ['|', 'or'],
]);
const OPERATOR_WORDS = new Map<string, Sign>([
  ['and', 'and'],
  ['or', 'or'],
  ['and/or', 'or'],
  ['not', 'not'],
]);

const ONLY_AN_OPERATOR_WORD = /^ *(?:and|or|not) *$/;
const HAS_WORD = new RegExp(WORD_CHARACTER, 'u');
const QUOTED = /^"([^"]*)"?/;
const FIELD = /^([a-z]+):/;
const WEB_FIELDS = ['site', 'inurl', 'filetype'];
const WEB_VALUE = /^[^ "(),|]+/;
const LEADING_SIGN = new RegExp(
  `^(?:-+|\\+)(?=["(]|[^ "(),|:&]*${WORD_CHARACTER})`,
  'u',
);
const NUMBER = new RegExp(
  '^(?:\\+ ?)?(?:(?:\\d|\\( ?\\+?\\d{1,6} ?\\))[ ./-]*)*\\d\\*?' +
    `(?![^ "(),|:&]*(?:${WORD_CHARACTER}|@))`,
  'u',
);
const ADDRESS = /^[^ "(),|:@]*@[^ "(),|:&;]*/;
const BARE = new RegExp(
  `^(?:${AMPERSAND_WORD}|${WORD_CHARACTER}+|[^ "(),|:&])+`,
  'u',
);

/** The phone number that `text` starts with, if it has enough digits for one. */
export function leadingNumber(
  text: string,
  field: QueryField | undefined,
): string | undefined {
  const number = NUMBER.exec(text)?.[0];
  const digits = number?.replace(/\D/g, '').length ?? 0;
  return digits >= (field === 'phone' ? 3 : 6) ? number : undefined;
}

function term(form: TermForm, text: string, length = text.length): Reading {
  return { length, lexeme: { kind: 'term', form, text } };
}

function readField(rest: string): Reading | undefined {
  const name = FIELD.exec(rest)?.[1] ?? '';
  const length = name.length + 1;
  const field = FIELD_SPELLINGS.get(name);
  if (field) {
    return { length, lexeme: { kind: 'field', field } };
  }
  return WEB_FIELDS.includes(name)
    ? { length, lexeme: { kind: 'webField' } }
    : undefined;
}

function readWord(text: string, { attached }: Context): Reading {
  // `location:OR` is Oregon, and the minus of `-/ java` must not reach java.
  if (attached) {
    return term('bare', text);
  }
  const kind = OPERATOR_WORDS.get(text);
  if (kind) {
    return { length: text.length, lexeme: { kind } };
  }
  return HAS_WORD.test(text) ? term('bare', text) : { length: text.length };
}

function readNext(rest: string, context: Context): Reading {
  const quoted = QUOTED.exec(rest);
  if (quoted) {
    return term('quoted', (quoted[1] ?? '').trim(), quoted[0].length);
  }
  const webValue =
    context.previous?.kind === 'webField' && WEB_VALUE.exec(rest)?.[0];
  if (webValue) {
    return readField(rest) ?? readWord(webValue, context);
  }
  const number = leadingNumber(rest, context.field);
  if (number) {
    return term('number', number);
  }
  const punctuation = PUNCTUATION.get(rest.charAt(0));
  if (punctuation) {
    return { length: 1, lexeme: { kind: punctuation } };
  }
  const sign = LEADING_SIGN.exec(rest)?.[0];
  if (sign) {
    const kind = sign === '+' ? 'plus' : 'not';
    return { length: sign.length, lexeme: { kind } };
  }
  const word = (ADDRESS.exec(rest) ?? BARE.exec(rest))?.[0];
  return readField(rest) ?? (word ? readWord(word, context) : { length: 1 });
}

/** Splits a query into terms and signs. Any text can be split. */
export function lexQuery(typed: string): Token[] {
  const cleaned = cleanText(typed);
  const isPlainWord = ONLY_AN_OPERATOR_WORD.test(cleaned);
  const tokens: Token[] = [];
  const groupFields: (QueryField | undefined)[] = [];
  let field: QueryField | undefined;
  for (let start = 0; start < cleaned.length;) {
    const previous = tokens.at(-1);
    const attached =
      isPlainWord ||
      (previous?.end === start &&
        previous.kind !== 'term' &&
        ':-+'.includes(cleaned.charAt(start - 1)));
    const { length, lexeme } = readNext(cleaned.slice(start), {
      previous,
      attached,
      field,
    });
    if (lexeme) {
      tokens.push({ ...lexeme, start, end: start + length });
      field = fieldAfter(lexeme, field, groupFields);
    }
    start += length;
  }
  return toOriginalSpans(typed, tokens);
}

/** The field that governs the next token, since `phone:` shortens a number. */
function fieldAfter(
  lexeme: Lexeme,
  field: QueryField | undefined,
  groupFields: (QueryField | undefined)[],
): QueryField | undefined {
  switch (lexeme.kind) {
    case 'field':
      return lexeme.field;
    case 'not':
    case 'plus':
      return field;
    case 'open':
      groupFields.push(field);
      return field;
    case 'close':
      groupFields.pop();
      return groupFields.at(-1);
    default:
      return groupFields.at(-1);
  }
}
