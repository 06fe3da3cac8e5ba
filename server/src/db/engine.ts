import type { Kysely, RawBuilder } from 'kysely';
import type { AgencyDb } from './agencyDb';
import type { Unscoped } from './database';
import type { Scope } from './search/matches';
import type { Pattern } from './search/pattern';
import type { Fragment } from './statement';
import type { WriteTx } from './writeTx';

/** Undecoded column values. The encoding is the same on both engines. */
export type RawRow = Record<string, string | number | null>;

/** The full-text index, and the SQL that differs in reading `searchDocs` beside it. */
export type SearchEngine = {
  createTables(db: Kysely<unknown>): Promise<void>;
  writeTokens(tx: WriteTx, docId: bigint, tokens: string): Promise<unknown>;
  removeTokens(tx: WriteTx, docId: bigint): Promise<unknown>;
  /** Does a bounded amount of the index maintenance that would otherwise stall a later write. */
  mergeIndex(tx: WriteTx): Promise<unknown>;
  /** Selects the `docId` of each of the agency's documents that fits. */
  selectMatches(db: AgencyDb, pattern: Pattern, type: Scope['type']): Fragment;
  /** Selects one JSON array of `docId - ?` over the rows of `select`, smallest first. */
  gatherAscending(select: string): string;
  /** The same, in the order of the rows. */
  gatherInOrder(select: string): string;
  /** `searchDocs where` the id is `?` plus one of the JSON array `?`. */
  docsAtOffsets: string;
  /** `searchDocs`, to be read along its activity index. */
  docsByActivity: string;
};

/** All that differs between SQLite and PostgreSQL. */
export type Engine = {
  name: 'SQLite' | 'PostgreSQL';
  search: SearchEngine;
  /** The column type of text that compares and sorts byte by byte. */
  textType: RawBuilder<unknown>;
  /** The hidden column that locates a row of any table. */
  rowAddress: RawBuilder<unknown>;
  /** Ends a select so that it locks its rows and skips rows that another transaction has locked. */
  skipLockedClause: RawBuilder<unknown>;
  /** Each table, once for every other table that it points into. */
  tableLinks: RawBuilder<{ name: string; target: string | null }>;
  /** Selects an agency's rows in the order of `ids`, with one primary-key lookup for each id. */
  selectByIds(table: string, agencyId: string, ids: string[]): Fragment;
  isRepeatedKey(error: unknown): boolean;
  /** Waits for other transactions that have locked the name, and holds it until this one ends. */
  lock(trx: Unscoped, name: string): Promise<unknown>;
  /** Runs reads that all see the database as it was at one moment. */
  readSteadily<Result>(
    root: Unscoped,
    read: (trx: Unscoped) => Promise<Result>,
  ): Promise<Result>;
  /** Yields every row of `table` in batches. `trx` must come from `readSteadily`. */
  readTable(trx: Unscoped, table: string): AsyncIterable<RawRow[]>;
  /** Clears what removed rows left in the database's own files, as far as the engine allows. */
  scrubStorage(root: Unscoped): Promise<void>;
};
