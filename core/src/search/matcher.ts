import type { Span } from './clean';
import type { Condition, WordsTest } from './condition';
import { hasPackedWords } from './packedWords';
import type { SearchQuery } from './query';
import { SEARCH_TIERS, type SearchTier } from './tiers';
import type { TokenizedDocument, TokenizedValue } from './tokenize';

/** Every place in a value where the words stand, apart or written as one. */
export function findWords(test: WordsTest, value: TokenizedValue): Span[] {
  const lastIndex = test.words.length - 1;
  const standsAt = (position: number): boolean =>
    test.words.every((wanted, index) => {
      const text = value.words[position + index]?.text;
      return test.compound === null && index === lastIndex
        ? text?.startsWith(wanted)
        : text === wanted;
    });
  const spans: Span[] = [];
  value.words.forEach((word, position) => {
    const last = value.words[position + lastIndex];
    if (word.text === test.compound) {
      spans.push(word);
    } else if (last && standsAt(position)) {
      spans.push({ start: word.start, end: last.end });
    }
  });
  return spans.concat(
    value.compounds.filter(({ text }) => text === test.compound),
  );
}

/** The words of a name, alone or written as one, that start with `text`. */
export function findNameStarts(text: string, name: TokenizedValue): Span[] {
  const words = name.words.filter(word => word.text.startsWith(text));
  return words.length > 0
    ? words
    : name.compounds.filter(word => word.text.startsWith(text)).slice(0, 1);
}

export function meets(
  condition: Condition,
  document: TokenizedDocument,
): boolean {
  switch (condition.kind) {
    case 'and':
      return condition.children.every(child => meets(child, document));
    case 'or':
      return condition.children.some(child => meets(child, document));
    case 'not':
      return !meets(condition.test, document);
    case 'words':
      return condition.fields.some(field =>
        field === 'longText' && document.packedLongText
          ? hasPackedWords(condition, document.packedLongText)
          : document.values[field].some(
              value => findWords(condition, value).length > 0,
            ),
      );
    case 'nameStart':
      return document.values.name.some(
        name => findNameStarts(condition.text, name).length > 0,
      );
    case 'emailStart':
      return document.emails.some(email => email.startsWith(condition.text));
    case 'phoneDigits':
      return document.phones.some(phone => phone.includes(condition.text));
  }
}

/** The tier in which a query finds a document, or null when it does not. */
export function matchTier(
  query: SearchQuery,
  document: TokenizedDocument,
): SearchTier | null {
  if (!meets(query.tiers.longText, document)) {
    return null;
  }
  return (
    SEARCH_TIERS.find(
      tier => tier === 'longText' || meets(query.tiers[tier], document),
    ) ?? null
  );
}
