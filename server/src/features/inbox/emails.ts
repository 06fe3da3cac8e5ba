import { randomUUID } from 'node:crypto';
import type { Rows } from '../../db/tables';
import type { NewRow, WriteTx } from '../../db/writeTx';
import { addLink } from './links';
import { listSoleHolders } from './people';
import { findThreadId, saveThreadKeys } from './threading';
import { alerted, refreshThread } from './threads';

type NewEmail = Omit<
  NewRow<'emails'>,
  | 'threadId'
  | 'position'
  | 'createdAt'
  | 'reached'
  | 'hasResume'
  | 'hasInvitation'
  | 'automatic'
  | 'linkedRecordType'
  | 'linkedRecordId'
> & {
  threadId?: string;
  createdAt?: string;
  isHistory?: boolean;
  hasInvitation?: boolean;
};

/** Files a message of either direction in its thread, and links it to the people at the other end. */
export async function addEmail(
  tx: WriteTx,
  { createdAt = tx.now, isHistory, hasInvitation = false, ...fields }: NewEmail,
): Promise<Rows['emails']> {
  const threadId =
    fields.threadId ?? (await findThreadId(tx, fields)) ?? randomUUID();
  await saveThreadKeys(tx, threadId, fields);
  let email = await tx.insert('emails', {
    ...fields,
    threadId,
    // Historical messages get negative positions, so they sort by date before all other messages.
    position: isHistory
      ? Date.parse(createdAt) - Number.MAX_SAFE_INTEGER
      : tx.agency.version,
    createdAt,
    reached: null,
    hasResume: false,
    hasInvitation,
    automatic: fields.automaticKind !== null,
    linkedRecordType: null,
    linkedRecordId: null,
  });
  const received = email.direction === 'in';
  for (const address of received ? [email.from] : [...email.to, ...email.cc]) {
    for (const person of await listSoleHolders(tx, address)) {
      email = await addLink(tx, email, person, 'matched');
    }
  }
  const shouldAlert = received && !email.automatic && !isHistory;
  // Our own automatic mail stays out of the inbox until somebody answers it.
  const quiet = !received && email.automatic ? { archived: true } : {};
  await refreshThread(tx, threadId, shouldAlert ? await alerted(tx) : quiet);
  return email;
}
