import type { Rows, TableName } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { touchRecord } from './searchIndex';

type ActivityRow = Rows['activities'];

export type NewActivity = Pick<
  ActivityRow,
  'kind' | 'recordType' | 'recordId'
> &
  Partial<Pick<ActivityRow, 'id' | 'jobId' | 'detail' | 'tally'>>;

const padded = (count: number, digits: number): string =>
  count.toString(36).padStart(digits, '0');

/** Text that sorts a table's next row after all before it, also within one write. */
export function positionIn(tx: WriteTx, table: TableName): string {
  const earlierInWrite = tx.touched.get(table)?.size ?? 0;
  return padded(tx.agency.version, 7) + padded(earlierInWrite, 3);
}

/** Offline work is dated when it was done, not when it arrived. */
export async function logActivity(
  tx: WriteTx,
  entry: NewActivity,
): Promise<ActivityRow> {
  const { at } = tx.edit;
  if (entry.recordType && entry.recordId) {
    await touchRecord(tx, entry.recordType, entry.recordId, at);
  }
  return tx.insert('activities', {
    jobId: null,
    detail: {},
    tally: null,
    ...entry,
    memberId: tx.memberId,
    at,
    position: at + positionIn(tx, 'activities'),
  });
}
