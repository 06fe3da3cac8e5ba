import type { SearchEngine } from '../engine';
import { docIdRange } from '../search/docIds';
import type { Pattern } from '../search/pattern';
import { EVERY_RECORD } from '../search/tokens';
import { run } from '../statement';
import { createSearchTables } from './searchSchema';

/**
 * FTS5's parser has a stack of 100. A bracket takes one place when it opens an
 * expression and three when it follows an operator, and a query can nest 64.
 */
function deepestFirst(parts: Pattern[]): string[] {
  const depth = (part: string): number => part.indexOf('"');
  return [...new Set(parts.map(compile))].sort((a, b) => depth(b) - depth(a));
}

function anyOf(parts: Pattern[]): string {
  return `(${deepestFirst(parts).join(' OR ')})`;
}

function compile(pattern: Pattern): string {
  switch (pattern.kind) {
    case 'phrase':
      // Tokens hold no quote marks, so nothing typed can become FTS5 syntax.
      return `"${pattern.tokens.join(' ')}"${pattern.isPrefix ? '*' : ''}`;
    case 'any':
      return anyOf(pattern.parts);
    case 'all': {
      const wanted =
        deepestFirst(pattern.wanted).join(' AND ') || `"${EVERY_RECORD}"`;
      // FTS5's NOT only subtracts, so it goes after everything that is wanted.
      return pattern.unwanted.length > 0
        ? `${wanted} NOT ${anyOf(pattern.unwanted)}`
        : wanted;
    }
  }
}

const gather = (select: string): string =>
  `select json_group_array(docId - ?) from (${select})`;

export const fts5: SearchEngine = {
  createTables: createSearchTables,
  // A plain insert would keep the old tokens beside the new ones.
  writeTokens: (tx, docId, tokens) =>
    run(
      tx,
      'insert or replace into searchTokens (rowid, tokens) values (?, ?)',
      [docId, tokens],
    ),
  removeTokens: (tx, docId) =>
    run(tx, 'delete from searchTokens where rowid = ?', [docId]),
  // FTS5's automerge writes hundreds of pages at once. This writes about 40.
  mergeIndex: tx =>
    run(
      tx,
      "insert into searchTokens (searchTokens, rank) values ('merge', 40)",
    ),
  selectMatches({ agency }, pattern, type) {
    const { first, last } = docIdRange(agency.number, type);
    return {
      sql: 'select rowid as docId from searchTokens(?) where rowid between ? and ?',
      values: [compile(pattern), first, last],
    };
  },
  // A scan by rowid is already in that order.
  gatherAscending: gather,
  gatherInOrder: gather,
  docsAtOffsets:
    'searchDocs not indexed where docId in (select ? + value from json_each(?))',
  docsByActivity: 'searchDocs indexed by searchDocs_by_activity',
};
