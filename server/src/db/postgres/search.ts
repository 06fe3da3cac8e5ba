import type { SearchEngine } from '../engine';
import { docIdRange, IDS_PER_AGENCY, IDS_PER_TYPE } from '../search/docIds';
import { run } from '../statement';
import {
  dependsOnOrder,
  shortenTokens,
  toTextTest,
  toTsquery,
} from './searchQuery';
import { createSearchTables, LEXEMES } from './searchSchema';

/** What a tsvector can hold. Short fields come first, so only the end of a huge text is left out. */
const MAX_BYTES = 1_000_000;

// These narrow a search inside the index. No other token has a capital.
const agencyToken = (docId: bigint): string => `A${docId / IDS_PER_AGENCY}`;
const typeToken = (docId: bigint): string => `T${docId / IDS_PER_TYPE}`;

function storedTokens(docId: bigint, tokens: string): string {
  const all = [agencyToken(docId), typeToken(docId), shortenTokens(tokens)];
  return Buffer.from(all.join(' ')).toString('utf8', 0, MAX_BYTES).trimEnd();
}

const gather = (select: string, order = ''): string =>
  `select array_to_json(array(select "docId" - ? from (${select}) docs ${order}))::text`;

export const textSearch: SearchEngine = {
  createTables: createSearchTables,
  writeTokens: (tx, docId, tokens) =>
    run(
      tx,
      `insert into "searchTokens" ("docId", tokens) values (?, ?)
       on conflict ("docId") do update set tokens = excluded.tokens`,
      [docId, storedTokens(docId, tokens)],
    ),
  removeTokens: (tx, docId) =>
    run(tx, 'delete from "searchTokens" where "docId" = ?', [docId]),
  // Autovacuum merges GIN's pending list in the background.
  mergeIndex: async () => {},
  selectMatches({ agency }, pattern, type) {
    const { first } = docIdRange(agency.number, type);
    const tsquery = `'${type ? typeToken(first) : agencyToken(first)}' & ${toTsquery(pattern)}`;
    // The offset keeps outer conditions out. With them, the planner could pass over
    // the index and build each row's tsvector, or fetch a text once for every test.
    const indexed = `from "searchTokens" where ${LEXEMES} @@ ?::tsquery offset 0`;
    if (!dependsOnOrder(pattern)) {
      return { sql: `select "docId" ${indexed}`, values: [tsquery] };
    }
    const test = toTextTest(pattern);
    return {
      sql: `select "docId" from (select "docId", ' ' || tokens || ' ' as spaced ${indexed}) likely
        where ${test.sql}`,
      values: [tsquery, ...test.values],
    };
  },
  gatherAscending: select => gather(select, 'order by 1'),
  gatherInOrder: gather,
  docsAtOffsets: `"searchDocs" where "docId" = any(array(
    select ? + value::bigint from json_array_elements_text(?)))`,
  docsByActivity: '"searchDocs"',
};
