import type { Backend } from '../../backend';
import { AgencyDb } from '../../db/agencyDb';
import type { AgencyRow } from '../../db/tables/accounts';
import { write } from '../../db/write';
import type { WriteTx } from '../../db/writeTx';
import type { Author, ReadMail } from '../../mail/reading/types';
import { scheduleTask } from '../../tasks/task';
import { logActivity } from '../records/activityLog';
import {
  addFile,
  discardUnlessSaved,
  storeBytes,
  type StoredFile,
} from '../files/service';
import { failBouncedEmail } from './bounces';
import { addEmail } from './emails';
import { listPeopleAt } from './people';
import { readAttachmentTask } from './tasks';

type ReceiveOptions = {
  /** When the IMAP server received the message. Defaults to the current time. */
  receivedAt?: string;
  /** The message predates the mailbox connection, so it is stored as read. */
  isHistory?: boolean;
};

/** A colleague or a client who passes a resume on is not the applicant. */
async function findApplicant(
  db: AgencyDb,
  authors: Author[],
): Promise<Author | null> {
  for (const author of authors) {
    const { email } = author;
    const colleagues = await db.list('members', { email });
    const people = await listPeopleAt(db, email);
    if (
      colleagues.length === 0 &&
      people.every(person => person.recordType === 'candidate')
    ) {
      return author;
    }
  }
  return null;
}

/** Our own mail comes back when it is copied to an address that leads here. */
async function isOwnCopy(
  db: AgencyDb,
  { providerId, from }: ReadMail['message'],
): Promise<boolean> {
  const sent = providerId
    ? await db.list('emails', { providerId, direction: 'out' })
    : [];
  return sent.some(email => email.from === from);
}

/** Returns false for a duplicate. */
async function storeMail(
  tx: WriteTx,
  { fingerprint, message, bounce }: ReadMail,
  files: StoredFile[],
  { receivedAt, isHistory }: ReceiveOptions,
): Promise<boolean> {
  if (await tx.find('emailFingerprints', fingerprint)) {
    return false;
  }
  // Copies of sent mail are fingerprinted too, or a resync would import one after its original is erased.
  await tx.insert('emailFingerprints', { id: fingerprint });
  if (await isOwnCopy(tx, message)) {
    return false;
  }
  const attachmentIds: string[] = [];
  for (const file of files) {
    attachmentIds.push((await addFile(tx, file)).id);
  }
  const email = await addEmail(tx, {
    ...message,
    attachmentIds,
    direction: 'in',
    status: 'received',
    failure: null,
    authorId: null,
    createdAt: receivedAt,
    isHistory,
  });
  await logActivity(tx, {
    id: email.id,
    kind: 'email_received',
    recordType: email.linkedRecordType,
    recordId: email.linkedRecordId,
    detail: { threadId: email.threadId, subject: email.subject },
  });
  for (const fileId of attachmentIds) {
    await scheduleTask(tx, readAttachmentTask, { emailId: email.id, fileId });
  }
  if (bounce) {
    await failBouncedEmail(tx, bounce);
  }
  return true;
}

/** Entry point for SMTP and IMAP mail. Resolves once `raw` is durably stored or identified as a duplicate. */
export async function receiveMail(
  backend: Backend,
  agency: AgencyRow,
  raw: Buffer,
  options: ReceiveOptions = {},
): Promise<void> {
  const db = new AgencyDb(backend.database, agency);
  // After a quiet spell, the two readers then start side by side.
  backend.resumes.warm();
  const mail = await backend.mailReader.read(raw);
  const files: StoredFile[] = [];
  async function store(): Promise<boolean> {
    for (const { authors, ...file } of mail.attachments) {
      const sender = await findApplicant(db, authors);
      files.push(await storeBytes(backend, agency.id, { ...file, sender }));
    }
    const editAgeMs = options.receivedAt
      ? backend.clock.now().getTime() - Date.parse(options.receivedAt)
      : 0;
    const actor = { agencyId: agency.id, memberId: null, editAgeMs };
    return write(backend, actor, tx => storeMail(tx, mail, files, options));
  }
  await discardUnlessSaved(backend, files, store(), isNew => isNew);
}
