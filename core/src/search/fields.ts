/** Where a term without a field looks, besides long text. */
export const SHORT_FIELDS = [
  'name',
  'title',
  'skills',
  'tags',
  'location',
  'company',
  'emailName',
] as const;

/** The parts of a record that hold words. */
export type WordField =
  (typeof SHORT_FIELDS)[number] | 'emailDomain' | 'longText';

/** The fields a query can name, and where each looks for words. */
export const QUERY_FIELDS = {
  name: ['name'],
  title: ['title'],
  skills: ['skills'],
  tag: ['tags', 'skills'],
  location: ['location'],
  company: ['company'],
  email: ['emailName', 'emailDomain'],
  phone: [],
} satisfies Record<string, WordField[]>;

export type QueryField = keyof typeof QUERY_FIELDS;

export const FIELD_SPELLINGS = new Map<string, QueryField>([
  ...(Object.keys(QUERY_FIELDS) as QueryField[]).map(
    field => [field, field] as const,
  ),
  ['skill', 'skills'],
  ['tags', 'tag'],
  ['intitle', 'title'],
]);
