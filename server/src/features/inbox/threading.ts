import { hash } from 'node:crypto';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';

type Threadable = Pick<Rows['emails'], 'providerId' | 'references' | 'from'>;

/** A longer conversation goes on in a new thread, which keeps each one quick to open. */
const maxThreadLength = 100;

const keyOf = (messageId: string): string =>
  hash('sha256', messageId, 'base64url');

/** A message's own id finds replies that overtook it, unless a careless mailer gave a stranger the same one. */
async function trustedOwnId(
  db: AgencyDb,
  { providerId, from }: Threadable,
): Promise<string[]> {
  if (!providerId) {
    return [];
  }
  const namesake = await db
    .selectFrom('emails')
    .select('from')
    .where('providerId', '=', providerId)
    .limit(1)
    .executeTakeFirst();
  return namesake && namesake.from !== from ? [] : [providerId];
}

/** By Message-ID and References, nearest parent first. Never by subject: fifty strangers all write "My resume". */
export async function findThreadId(
  db: AgencyDb,
  email: Threadable,
): Promise<string | undefined> {
  const ids = [...(await trustedOwnId(db, email)), ...email.references];
  for (const key of await db.findMany('threadKeys', ids.reverse().map(keyOf))) {
    const thread = await db.find('threads', key.threadId);
    if (thread && thread.messageCount < maxThreadLength) {
      return thread.id;
    }
  }
  return undefined;
}

export async function saveThreadKeys(
  tx: WriteTx,
  threadId: string,
  email: Threadable,
): Promise<void> {
  const ids = [...(await trustedOwnId(tx, email)), ...email.references];
  for (const id of ids.map(keyOf)) {
    const known = await tx.find('threadKeys', id);
    if (!known) {
      await tx.insert('threadKeys', { id, threadId });
    } else if (known.threadId !== threadId) {
      await tx.update('threadKeys', known, { threadId });
    }
  }
}
