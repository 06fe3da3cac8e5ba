import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { conflict } from '../../errors';
import { unflagAddresses } from '../inbox/bouncedAddresses';
import { getEmail } from '../inbox/threads';
import { cancelEmail, isInFlight, releaseEmail } from './queue';

/** Two people pressing Retry send it once. */
export async function retryEmail(
  tx: WriteTx,
  id: string,
): Promise<Rows['emails']> {
  const email = await getEmail(tx, id);
  if (email.status !== 'failed') {
    return email;
  }
  await unflagAddresses(tx, (await tx.find('deliveries', id))?.owedTo ?? []);
  return releaseEmail(tx, email);
}

export async function discardEmail(
  tx: WriteTx,
  id: string,
): Promise<Record<string, never>> {
  const email = await getEmail(tx, id);
  if (await cancelEmail(tx, id)) {
    return {};
  }
  if (!email.reached || (await isInFlight(tx, id))) {
    throw conflict('already_sent', 'Email already sent');
  }
  // Somebody may have read it, so it stays in its thread, with the note of what went wrong.
  await tx.remove('tasks', id);
  await tx.update('emails', email, { status: 'sent' });
  return {};
}

/** Cancels the waiting mail of a member who is being removed. */
export async function cancelMailOf(
  tx: WriteTx,
  authorId: string,
): Promise<void> {
  for (const { id } of await tx.list('emails', {
    status: 'queued',
    authorId,
  })) {
    await cancelEmail(tx, id);
  }
}

/** Cancels the waiting mail to a person who is being deleted, unless it also goes to somebody else. */
export async function cancelMailTo(
  tx: WriteTx,
  recordId: string,
): Promise<void> {
  const links = await tx.list('emailLinks', { recordId });
  const ids = links.map(link => link.emailId);
  for (const { id, status, to, cc } of await tx.findMany('emails', ids)) {
    if (status === 'queued' && to.length + cc.length === 1) {
      await cancelEmail(tx, id);
    }
  }
}
