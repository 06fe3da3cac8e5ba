import type { RecordType } from '@deskhand/core';
import type { AgencyDb } from '../agencyDb';
import { engineOf, readValue, type Fragment } from '../statement';
import { docIdRange } from './docIds';
import type { Offsets } from './offsets';
import { MATCH_EVERYTHING, type Pattern } from './pattern';

/** The records that a search runs over. */
export type Scope = { type?: RecordType; jobId?: string };

const EVERY_DOC =
  'select "docId" from "searchDocs" where "docId" between ? and ?';

const CARDS_OF_JOB = `
  select "docId" from applications cross join "searchDocs"
  where "agencyId" = ? and "jobId" = ? and "deletedAt" is null
    and "agencyNumber" = ? and "recordId" = "candidateId" and type = 'candidate'`;

function matching(
  db: AgencyDb,
  pattern: Pattern,
  { type, jobId }: Scope,
): Fragment {
  const { agency } = db;
  const { first, last } = docIdRange(agency.number, type);
  const all =
    pattern === MATCH_EVERYTHING
      ? { sql: EVERY_DOC, values: [first, last] }
      : engineOf(db).search.selectMatches(db, pattern, type);
  if (!jobId) {
    return all;
  }
  // The plus stops SQLite from running the whole match again for every card.
  return {
    sql: `select "docId" from (${all.sql}) anywhere where +"docId" in (${CARDS_OF_JOB})`,
    values: [...all.values, agency.id, jobId, agency.number],
  };
}

export function countMatches(
  db: AgencyDb,
  pattern: Pattern,
  scope: Scope,
): Promise<number> {
  const { sql, values } = matching(db, pattern, scope);
  return readValue(db, `select count(*) from (${sql}) docs`, values);
}

/** The matching documents. They travel as one JSON array, which is several times faster than a row for each. */
export async function listMatches(
  db: AgencyDb,
  pattern: Pattern,
  scope: Scope,
): Promise<Offsets> {
  const { sql, values } = matching(db, pattern, scope);
  const { first } = docIdRange(db.agency.number);
  return JSON.parse(
    await readValue(db, engineOf(db).search.gatherAscending(sql), [
      first,
      ...values,
    ]),
  );
}
