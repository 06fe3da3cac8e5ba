import {
  markMatches,
  type SearchQuery,
  type SearchRow,
  type WordField,
} from '@deskhand/core';
import { i18n } from '../../i18n';

/** Without a `field`, it is not searched and so never marked. */
type Detail<Text = string> = { text: Text; field?: WordField };

function possibleDetails(
  row: SearchRow,
  query: SearchQuery,
): Detail<string | null>[] {
  const title = { field: 'title', text: row.title } as const;
  const company = { field: 'company', text: row.company } as const;
  const location = { field: 'location', text: row.location } as const;
  const kind = { text: i18n.t(`search.kinds.${row.type}`) };
  switch (row.type) {
    case 'candidate': {
      const employerMatches = markMatches(
        query,
        'company',
        row.company ?? '',
      ).some(part => part.marked);
      const details = employerMatches
        ? [title, company, location]
        : [title, location];
      return details.some(({ text }) => text) ? details : [{ text: row.email }];
    }
    case 'contact':
      return [kind, title, company];
    case 'client':
      return [kind, { text: row.title }];
    case 'job':
      return [kind, company, location];
  }
}

/** The parts of a row's second line. */
export function rowDetails(row: SearchRow, query: SearchQuery): Detail[] {
  return possibleDetails(row, query).filter(
    (detail): detail is Detail => !!detail.text,
  );
}
