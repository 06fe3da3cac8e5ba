import type { PersonType } from '@deskhand/core';
import type { WriteTx } from '../../db/writeTx';
import { scheduleTask } from '../../tasks/task';
import { logActivity } from '../records/activityLog';
import { candidates } from '../candidates/repository';
import { contacts } from '../contacts/repository';
import { purgeRecordImports } from '../imports/purge';
import { getHeldRecord, refuseIfMerged } from '../records/lookup';
import { purgeRecords } from './purgeRecords';
import { scrub } from './scrub';

/** Deletes and purges in one step. Activity keeps who did it and when, but not to whom. */
export async function erasePerson(
  tx: WriteTx,
  type: PersonType,
  id: string,
): Promise<Record<string, never>> {
  const person = await getHeldRecord(tx, type, id);
  refuseIfMerged(person, id);
  await purgeRecordImports(tx, person);
  if (!person.deletedAt) {
    await (type === 'candidate' ? candidates : contacts).delete(tx, id);
  }
  await purgeRecords(tx, type, [id]);
  await scheduleTask(tx, scrub, {});
  await logActivity(tx, {
    kind: 'record_erased',
    recordType: type,
    recordId: null,
  });
  return {};
}
