import { clientHasJobs, isLive } from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { conflict } from '../../errors';
import { contacts } from '../contacts/keeper';
import { jobs } from '../jobs/keeper';
import { clients } from './keeper';

const isPresent = (record: { deletedAt: string | null }): boolean =>
  !record.deletedAt;

/** Takes its contacts and jobs along, since neither can exist without a client. */
export async function deleteClient(
  tx: WriteTx,
  clientId: string,
): Promise<Rows['clients']> {
  const itsJobs = (await tx.list('jobs', { clientId })).filter(isPresent);
  if (itsJobs.some(job => isLive(job.status))) {
    throw conflict('client_has_jobs', clientHasJobs);
  }
  for (const { id } of itsJobs) {
    await jobs.delete(tx, id, clientId);
  }
  const itsContacts = await tx.list('contacts', { clientId });
  for (const { id } of itsContacts.filter(isPresent)) {
    await contacts.delete(tx, id, clientId);
  }
  return clients.delete(tx, clientId);
}

/** Brings back what went with it. A contact or job that was deleted on its own stays deleted. */
export async function restoreClient(
  tx: WriteTx,
  clientId: string,
): Promise<Rows['clients']> {
  const client = await clients.restore(tx, clientId);
  const wentAlong = await tx.list('deletions', { withClientId: clientId });
  for (const { recordType, recordId } of wentAlong) {
    await (recordType === 'job' ? jobs : contacts).restore(tx, recordId);
  }
  return client;
}

/** For a contact or job that has just been restored, and needs its client back too. */
export async function withClientRestored<Restored extends { clientId: string }>(
  tx: WriteTx,
  record: Restored,
): Promise<Restored> {
  await restoreClient(tx, record.clientId);
  return record;
}
