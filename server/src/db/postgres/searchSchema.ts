import { sql, type Kysely } from 'kysely';

/** Our own tokens as they are. `to_tsvector` would turn c++ and c# into c. */
export const LEXEMES = `array_to_tsvector(string_to_array(tokens, ' '))`;

/** Part of a released migration, so what it creates must never change. */
export async function createSearchTables(db: Kysely<unknown>): Promise<void> {
  const statements = [
    `create table "searchDocs" (
       "docId" bigint primary key,
       "agencyNumber" bigint not null,
       type text collate "C" not null,
       "recordId" text collate "C" not null,
       "lastActivityMs" bigint not null,
       unique ("recordId", type, "agencyNumber"))`,
    `create index "searchDocs_by_activity"
     on "searchDocs" ("agencyNumber", "lastActivityMs", "docId")`,
    // Long texts are kept out of line, so that listing matches reads few pages.
    `create table "searchTokens" (
       "docId" bigint primary key,
       tokens text collate "C" not null)`,
    'alter table "searchTokens" alter tokens set storage external',
    // Every search reads the pending list, and one unlucky write has to empty it.
    `create index "searchTokens_by_lexeme" on "searchTokens"
     using gin (${LEXEMES}) with (gin_pending_list_limit = 1024)`,
    // There is only one plan, so statistics would be gathered at great cost for nothing.
    'alter index "searchTokens_by_lexeme" alter column 1 set statistics 0',
  ];
  for (const statement of statements) {
    await sql.raw(statement).execute(db);
  }
}
