import type { Rows, TableName } from '../../db/tables';
import type { CandidateRow } from '../../db/tables/records';
import type { WriteTx } from '../../db/writeTx';
import { candidates } from '../candidates/repository';
import { refreshNotes } from '../records/recordNotes';

/** Tables whose rows move with a candidate on merge and undo, with the column that references the candidate. */
const ownerColumns = {
  applications: 'candidateId',
  files: 'candidateId',
  firings: 'candidateId',
  submissions: 'candidateId',
  interviews: 'candidateId',
  notes: 'recordId',
  activities: 'recordId',
} as const satisfies { [Name in TableName]?: keyof Rows[Name] };

type OwnedTable = keyof typeof ownerColumns;
export type OwnedRow = Rows[OwnedTable];

/** Reassigns one candidate's rows to another, and returns their ids. */
export async function transferOwnedRows(
  tx: WriteTx,
  from: CandidateRow,
  to: CandidateRow,
  goes: (row: OwnedRow) => boolean = () => true,
): Promise<string[]> {
  const ids: string[] = [];
  for (const table of Object.keys(ownerColumns) as OwnedTable[]) {
    const column = ownerColumns[table];
    for (const row of await tx.list(table, { [column]: from.id })) {
      if (goes(row)) {
        await tx.update(table, row, { [column]: to.id });
        ids.push(row.id);
      }
    }
  }
  await refreshNotes(tx, to, from);
  return ids;
}

/** Saving the count also brings the candidate's name onto cards that were transferred. */
export async function recountNotes(
  tx: WriteTx,
  candidate: CandidateRow,
): Promise<CandidateRow> {
  const notes = await tx.list('notes', { recordId: candidate.id });
  return candidates.change(tx, candidate, {
    noteCount: notes.filter(note => !note.outcome).length,
  });
}
