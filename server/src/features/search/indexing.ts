import type { RecordType } from '@deskhand/core';
import type { WriteTx } from '../../db/writeTx';
import type { RecordRow } from '../records/lookup';

export async function indexRecord(
  _tx: WriteTx,
  _type: RecordType,
  _record: RecordRow,
  _before: RecordRow | undefined,
): Promise<void> {}

export async function touchRecord(
  _tx: WriteTx,
  _type: RecordType,
  _id: string,
  _at: string,
): Promise<void> {}
