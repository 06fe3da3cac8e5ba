import { randomUUID } from 'node:crypto';
import { namesAgency } from '@deskhand/core';
import { eraseAgencyData } from '../../db/eraseAgency';
import type { WriteTx } from '../../db/writeTx';
import { invalid } from '../../errors';
import { scheduleTask, type Task } from '../../tasks/task';
import { noInvite } from '../members/invites';

export const eraseAgency: Task<object> = {
  kind: 'eraseAgency',
  slots: 1,
  async run({ db, write, services }) {
    await services.files.removeAllOf(db.agency.id);
    await eraseAgencyData(db, write);
  },
};

/** Shuts every way in and out at once. The data goes in the background, since there can be a lot. */
export async function closeAgency(
  tx: WriteTx,
  typedName: string,
): Promise<void> {
  if (!namesAgency(typedName, tx.agency)) {
    throw invalid('agencyName', "Type the agency's name to delete it");
  }
  await tx.updateAgency({ feedToken: randomUUID(), inboundName: randomUUID() });
  for (const member of await tx.list('members')) {
    await tx.update('members', member, { status: 'removed', ...noInvite });
  }
  for (const table of ['tasks', 'mailboxes'] as const) {
    for (const { id } of await tx.list(table)) {
      await tx.remove(table, id);
    }
  }
  await scheduleTask(tx, eraseAgency, {});
}
