import type { BodyOf } from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { MemberRow } from '../../db/tables/accounts';
import type { WriteTx } from '../../db/writeTx';
import { truncateReferences } from '../../mail/references';
import { addLink } from '../inbox/links';
import { getEmail, getThread, listEmails } from '../inbox/threads';
import { getRecord } from '../records/lookup';
import { checkAttachments } from './attachments';
import { queueEmail } from './queue';
import { quoteForForward, quoteForReply } from './quotation';

type EmailRow = Rows['emails'];

async function findLatestIn(
  tx: WriteTx,
  threadId: string,
): Promise<EmailRow | undefined> {
  await getThread(tx, threadId);
  const emails = await listEmails(tx, threadId);
  return emails.findLast(
    ({ status, automaticKind }) =>
      status !== 'failed' && automaticKind !== 'bounce',
  );
}

function listReplyReferences({ references, providerId }: EmailRow): string[] {
  return truncateReferences(references.concat(providerId ?? []));
}

/** A reply shows on the same record as what it answers, even if that came from an address the record lacks. */
async function copyMainLink(
  tx: WriteTx,
  reply: EmailRow,
  parent: EmailRow,
): Promise<EmailRow> {
  const { linkedRecordType: recordType, linkedRecordId: recordId } = parent;
  return recordType && recordId
    ? addLink(tx, reply, { recordType, recordId }, 'matched')
    : reply;
}

/** Queues a message that a member typed. */
export async function composeEmail(
  tx: WriteTx,
  sender: { author: MemberRow; from: string },
  { threadId, replyToId, forwardId, about, ...typed }: BodyOf<'sendEmail'>,
): Promise<EmailRow> {
  await checkAttachments(tx, typed.attachmentIds);
  const { timeZone } = tx.agency;
  const latest = threadId ? await findLatestIn(tx, threadId) : undefined;
  const answered = replyToId ? await getEmail(tx, replyToId) : undefined;
  const forwarded = forwardId ? await getEmail(tx, forwardId) : undefined;
  const parent = answered ?? latest;
  const email = await queueEmail(tx, {
    ...typed,
    ...sender,
    // A candidate who has been merged since is found under another id.
    about: about && {
      ...about,
      recordId: (await getRecord(tx, about.recordType, about.recordId)).id,
    },
    threadId: parent?.threadId ?? threadId ?? undefined,
    references: parent && listReplyReferences(parent),
    quotation: forwarded
      ? quoteForForward(forwarded, timeZone)
      : answered && quoteForReply(answered, timeZone),
  });
  return parent ? copyMainLink(tx, email, parent) : email;
}
