import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { touchRecord } from '../search/indexing';

type ActivityRow = Rows['activities'];

export type NewActivity = Pick<
  ActivityRow,
  'kind' | 'recordType' | 'recordId'
> &
  Partial<Pick<ActivityRow, 'id' | 'jobId' | 'detail' | 'tally'>>;

const padded = (count: number, digits: number): string =>
  count.toString(36).padStart(digits, '0');

/** Offline work is dated when it was done, not when it arrived. */
export async function logActivity(
  tx: WriteTx,
  entry: NewActivity,
): Promise<ActivityRow> {
  const { at } = tx.edit;
  const earlierInWrite = tx.touched.get('activities')?.size ?? 0;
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
    position: at + padded(tx.agency.version, 7) + padded(earlierInWrite, 3),
  });
}
