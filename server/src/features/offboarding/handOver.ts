import { setImmediate as nextTurn } from 'node:timers/promises';
import { recordTypes, type RecordType } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { WriteTx } from '../../db/writeTx';
import { scheduleTask, type Task } from '../../tasks/task';
import { candidates } from '../candidates/repository';
import { clients } from '../clients/repository';
import { contacts } from '../contacts/repository';
import { jobs } from '../jobs/repository';
import { findRecord, tableOf } from '../records/lookup';
import type { RecordRepository } from '../records/recordRepository';

type HandOver = { leaverId: string; heirId: string | null };
type OwnedItem = { type: RecordType | 'followUp' | 'interview'; id: string };

const batchSize = 100;

const repositories = {
  candidate: candidates,
  contact: contacts,
  client: clients,
  job: jobs,
};

/** Deleted records are included, so that a restored one has an owner. */
async function listOwnedItems(
  db: AgencyDb,
  memberId: string,
): Promise<OwnedItem[]> {
  const followUps = await db.list('notes', {
    pending: true,
    done: false,
    assigneeId: memberId,
  });
  const holdings = followUps.map(({ id }): OwnedItem => ({
    type: 'followUp',
    id,
  }));
  for (const { id } of await db.list('interviews', { ownerId: memberId })) {
    holdings.push({ type: 'interview', id });
  }
  for (const type of recordTypes) {
    const owned = await db
      .selectFrom(tableOf(type))
      .select('id')
      .where('ownerId', '=', memberId)
      .execute();
    owned.forEach(({ id }) => holdings.push({ type, id }));
  }
  return holdings;
}

async function pass(
  tx: WriteTx,
  { type, id }: OwnedItem,
  from: string,
  to: string,
): Promise<void> {
  if (type === 'followUp') {
    const note = await tx.find('notes', id);
    if (note?.assigneeId === from) {
      await tx.update('notes', note, { assigneeId: to });
    }
  } else if (type === 'interview') {
    const interview = await tx.find('interviews', id);
    if (interview?.ownerId === from) {
      await tx.update('interviews', interview, {
        ownerId: to,
        invitesOwner: false,
      });
    }
  } else {
    const record = await findRecord(tx, type, id);
    const repository: RecordRepository<RecordType> = repositories[type];
    if (record?.ownerId === from) {
      await repository.change(tx, record, { ownerId: to });
    }
  }
}

/** A manager stands in for an heir who is not, or no longer, on the team. */
async function passBatch(
  tx: WriteTx,
  batch: OwnedItem[],
  { leaverId, heirId }: HandOver,
): Promise<void> {
  const team = await tx.list('members', { status: 'active' });
  const heir =
    team.find(({ id }) => id === heirId) ??
    team.find(({ role }) => role === 'manager');
  if (heir) {
    for (const holding of batch) {
      await pass(tx, holding, leaverId, heir.id);
    }
  }
}

export const finishHandOver: Task<HandOver> = {
  kind: 'finishHandOver',
  slots: 1,
  async run({ db, write }, parties) {
    const holdings = await listOwnedItems(db, parties.leaverId);
    while (holdings.length > 0) {
      await write(tx => passBatch(tx, holdings.splice(-batchSize), parties));
      await nextTurn();
    }
  },
};

/** Passes on a leaver's records and open follow-ups: one batch at once, and the rest in the background. */
export async function handOver(tx: WriteTx, parties: HandOver): Promise<void> {
  const holdings = await listOwnedItems(tx, parties.leaverId);
  await passBatch(tx, holdings.slice(0, batchSize), parties);
  if (holdings.length > batchSize) {
    await scheduleTask(tx, finishHandOver, parties);
  }
}
