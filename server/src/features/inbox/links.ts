import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { listPeople, type PersonKey } from './people';

type EmailRow = Rows['emails'];

/** A message's Activity has the message's id, and shows on the timeline of its main link. */
async function setMainLink(
  tx: WriteTx,
  email: EmailRow,
  person: PersonKey | undefined,
): Promise<EmailRow> {
  const { recordType = null, recordId = null } = person ?? {};
  const activity = await tx.find('activities', email.id);
  if (activity) {
    await tx.update('activities', activity, { recordType, recordId });
  }
  return tx.update('emails', email, {
    linkedRecordType: recordType,
    linkedRecordId: recordId,
  });
}

/** A link that a user `chose` becomes the main one. The caller refreshes the thread. */
export async function addLink(
  tx: WriteTx,
  email: EmailRow,
  { recordType, recordId }: PersonKey,
  how: 'chosen' | 'matched',
): Promise<EmailRow> {
  const { id: emailId, threadId } = email;
  const links = await tx.list('emailLinks', { emailId });
  if (!links.some(link => link.recordId === recordId)) {
    await tx.insert('emailLinks', { emailId, threadId, recordType, recordId });
  }
  return how === 'chosen' || (await listPeople(tx, links)).length === 0
    ? setMainLink(tx, email, { recordType, recordId })
    : email;
}

/** The caller refreshes the thread. */
export async function removeLink(
  tx: WriteTx,
  { id, emailId, recordId }: Rows['emailLinks'],
): Promise<void> {
  await tx.remove('emailLinks', id);
  const email = await tx.find('emails', emailId);
  if (email?.linkedRecordId === recordId) {
    const [next] = await tx.list('emailLinks', { emailId });
    await setMainLink(tx, email, next);
  }
}
