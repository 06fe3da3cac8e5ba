import { clientHasJobs, isLive } from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { conflict } from '../../errors';
import { contacts } from '../contacts/repository';
import { jobs } from '../jobs/repository';
import { clients } from './repository';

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

export async function restoreContact(
  tx: WriteTx,
  contactId: string,
): Promise<Rows['contacts']> {
  const contact = await contacts.restore(tx, contactId);
  await restoreClient(tx, contact.clientId);
  return contact;
}

export async function restoreJob(
  tx: WriteTx,
  jobId: string,
): Promise<Rows['jobs']> {
  const job = await jobs.restore(tx, jobId);
  await restoreClient(tx, job.clientId);
  return job;
}
