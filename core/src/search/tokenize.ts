import { cleanText } from './clean';
import type { SearchDocument } from './document';
import type { WordField } from './fields';
import { listCompounds, splitWords, type Word } from './words';

/** One value of a field, such as a single skill. A phrase never spans two. */
export type TokenizedValue = { words: Word[]; compounds: Word[] };

/** A document in the form that the matcher reads and the index stores. */
export type TokenizedDocument = {
  values: Record<WordField, TokenizedValue[]>;
  /** Each address, and each domain with its @. */
  emails: string[];
  /** The digits of each number. */
  phones: string[];
  /** Long text as `packWords` gives it, in place of `values.longText`. */
  packedLongText?: string;
};

export function tokenizeValue(text: string, field: WordField): TokenizedValue {
  const words = splitWords(text);
  return { words, compounds: listCompounds(words, field !== 'longText') };
}

export function tokenizeDocument(document: SearchDocument): TokenizedDocument {
  const emails = document.emails.map(email => cleanText(email).trim());
  const domains = emails.flatMap(email => email.match(/@[^@]*$/) ?? []);
  const emailNames = emails.map(email => email.replace(/@[^@]*$/, ''));
  const tokenize = (field: WordField, texts: (string | null)[]) =>
    texts.flatMap(text => (text ? tokenizeValue(text, field) : []));
  return {
    values: {
      name: tokenize('name', [document.name]),
      title: tokenize('title', [document.title]),
      skills: tokenize('skills', document.skills),
      tags: tokenize('tags', document.tags),
      location: tokenize('location', [document.location]),
      company: tokenize('company', [document.company]),
      emailName: tokenize('emailName', emailNames),
      emailDomain: tokenize('emailDomain', domains),
      longText: tokenize('longText', [document.longText]),
    },
    emails: [...emails, ...domains],
    phones: document.phones.map(phone =>
      cleanText(phone).replace(/\(0\)|\D/g, ''),
    ),
  };
}
