import { sql, type Kysely } from 'kysely';

/** Part of a released migration, so what it creates must never change. */
export async function createSearchTables(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table searchDocs (
      docId integer primary key,
      agencyNumber integer not null,
      type text not null,
      recordId text not null,
      lastActivityMs integer not null,
      unique (agencyNumber, recordId, type)
    )`.execute(db);
  // An index ends with the rowid, so this one also orders ties by docId.
  await sql`
    create index searchDocs_by_activity
    on searchDocs (agencyNumber, lastActivityMs)`.execute(db);
  // The ascii tokenizer leaves our tokens whole in every script.
  await sql`
    create virtual table searchTokens using fts5(
      tokens,
      content = '',
      contentless_delete = 1,
      tokenize = "ascii tokenchars '+#.&_=%'"
    )`.execute(db);
}
