import type { PersonType } from '@deskhand/core';
import type { WriteTx } from '../../db/writeTx';
import { scheduleTask } from '../../tasks/task';
import { logActivity } from '../activity/log';
import { candidates } from '../candidates/keeper';
import { contacts } from '../contacts/keeper';
import { housekeeping } from '../housekeeping';
import { forgetRecords } from './forget';
import { getHeldPerson } from './person';

/** A new task rather than a new time, which a run that is under way would overwrite as it ends. */
async function bringHousekeepingForward(tx: WriteTx): Promise<void> {
  for (const { id } of await tx.list('tasks', { kind: housekeeping.kind })) {
    await tx.remove('tasks', id);
  }
  await scheduleTask(tx, housekeeping, {});
}

/** Deletes and purges in one step. Activity keeps who did it and when, but not to whom. */
export async function erasePerson(
  tx: WriteTx,
  type: PersonType,
  id: string,
): Promise<Record<string, never>> {
  const { deletedAt } = await getHeldPerson(tx, type, id);
  if (!deletedAt) {
    await (type === 'candidate' ? candidates : contacts).delete(tx, id);
  }
  await forgetRecords(tx, type, [id]);
  await bringHousekeepingForward(tx);
  await logActivity(tx, {
    kind: 'record_deleted',
    recordType: type,
    recordId: null,
  });
  return {};
}
