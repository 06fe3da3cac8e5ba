import type { RecordType } from '@deskhand/core';
import type { AgencyDb } from '../agencyDb';
import { docIdRange } from './docIds';
import { MATCH_EVERYTHING } from './expression';
import type { Offsets } from './offsets';
import { readValue } from './statement';

/** The records that a search runs over. */
export type Scope = { type?: RecordType; jobId?: string };

const CARDS_OF_JOB = `
  select docId from applications cross join searchDocs
  where agencyId = ? and jobId = ? and deletedAt is null
    and agencyNumber = ? and recordId = candidateId and type = 'candidate'`;

function matching(
  { agency }: AgencyDb,
  expression: string,
  { type, jobId }: Scope,
): { from: string; values: unknown[] } {
  const { first, last } = docIdRange(agency.number, type);
  const hasTokens = expression !== MATCH_EVERYTHING;
  // The plus stops SQLite from running the whole match again for every card.
  return {
    from: `${hasTokens ? 'searchTokens(?)' : 'searchDocs'}
      where rowid between ? and ?
      ${jobId ? `and +rowid in (${CARDS_OF_JOB})` : ''}`,
    values: [
      ...(hasTokens ? [expression] : []),
      first,
      last,
      ...(jobId ? [agency.id, jobId, agency.number] : []),
    ],
  };
}

export function countMatches(
  db: AgencyDb,
  expression: string,
  scope: Scope,
): Promise<number> {
  const { from, values } = matching(db, expression, scope);
  return readValue(db, `select count(*) from ${from}`, values);
}

/**
 * The matching documents, which a scan by rowid yields in order. They travel as
 * one JSON array, which is several times faster than a row for each.
 */
export async function listMatches(
  db: AgencyDb,
  expression: string,
  scope: Scope,
): Promise<Offsets> {
  const { from, values } = matching(db, expression, scope);
  const { first } = docIdRange(db.agency.number);
  return JSON.parse(
    await readValue(db, `select json_group_array(rowid - ?) from ${from}`, [
      first,
      ...values,
    ]),
  );
}
