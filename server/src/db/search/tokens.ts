import {
  cleanText,
  SHORT_FIELDS,
  tokenizeDocument,
  type SearchDocument,
  type TokenizedValue,
  type WordField,
} from '@deskhand/core';

/**
 * The index is one column of our own tokens, each marked with where it was
 * found. A search of names or skills then never reads the far longer lists of
 * the same words in resumes, as a column filter would. No word starts with `_`.
 */
export const FIELD_MARKS: Record<WordField, string> = {
  name: '_n',
  title: '_t',
  skills: '_s',
  tags: '_g',
  location: '_l',
  company: '_c',
  emailName: '_e',
  emailDomain: '_d',
  longText: '',
};

export const MARKS = {
  /** Short fields are stored again under one mark, for terms without a field. */
  anyShortField: '_f',
  address: '_a',
  /** Every ending of a number, so that a prefix finds digits anywhere in it. */
  phoneEnding: '_p',
  owner: '_o',
  wholeTag: '_w',
};

/** Every record has it, which gives a lone NOT something to subtract from. */
export const EVERY_RECORD = '__';
const BETWEEN_VALUES = '_';

/** Neighbours written as one are kept apart, since starred terms skip them. */
export const compoundMark = (mark: string): string => `${mark}=`;

/** Any text as a single token. A prefix of the text gives a prefix of it. */
export function wholeToken(mark: string, text: string): string {
  return (
    mark +
    cleanText(text).replace(
      /[^a-z0-9.\u0080-\uffff]/g,
      character => `%${character.charCodeAt(0).toString(16)}`,
    )
  );
}

function valueTokens(mark: string, value: TokenizedValue): string {
  return [
    ...value.words.map(word => mark + word.text),
    ...value.compounds.map(word => compoundMark(mark) + word.text),
    BETWEEN_VALUES,
  ].join(' ');
}

/** What the index stores for a record. */
export function indexTokens(document: SearchDocument, ownerId: string): string {
  const { values, emails, phones } = tokenizeDocument(document);
  const fields = Object.keys(values) as WordField[];
  return [
    EVERY_RECORD,
    wholeToken(MARKS.owner, ownerId),
    ...[...document.tags, ...document.skills].map(tag =>
      wholeToken(MARKS.wholeTag, tag),
    ),
    ...emails.map(email => wholeToken(MARKS.address, email)),
    ...phones.flatMap(digits =>
      [...digits].map((_, start) => MARKS.phoneEnding + digits.slice(start)),
    ),
    ...SHORT_FIELDS.flatMap(field =>
      values[field].map(value => valueTokens(MARKS.anyShortField, value)),
    ),
    ...fields.flatMap(field =>
      values[field].map(value => valueTokens(FIELD_MARKS[field], value)),
    ),
  ].join(' ');
}
