import { isUnreadableDocument } from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import type { Task } from '../../tasks/task';
import { readInBackground } from '../files/reading';
import type { FileRow } from '../files/service';
import { addNewResume } from './newResumes';
import { alerted, refreshThread } from './threads';

const applicationWords =
  /(?<!\p{L})(cv|r[eé]sum[eé]|curriculum|lebenslauf|appl(y|ying|ication))(?!\p{L})/iu;

/** A document that cannot be read can only be judged by what it and its mail are called. */
function seemsResume(file: FileRow, subject: string): boolean {
  return isUnreadableDocument(file)
    ? applicationWords.test(`${file.name} ${subject}`)
    : file.isResume;
}

/** Lists a message's attachment under New resumes. */
export async function awaitReview(
  tx: WriteTx,
  email: Rows['emails'],
  file: FileRow,
): Promise<void> {
  await addNewResume(tx, file, email.id);
  if (!email.hasResume) {
    await tx.update('emails', email, { hasResume: true });
    // A job board's notice came in quietly, as all automatic mail does.
    const marks = email.automatic ? await alerted(tx) : {};
    await refreshThread(tx, email.threadId, marks);
  }
}

async function noteResume(
  tx: WriteTx,
  emailId: string,
  file: FileRow,
): Promise<void> {
  const email = await tx.find('emails', emailId);
  if (email && seemsResume(file, email.subject)) {
    await awaitReview(tx, email, file);
  }
}

export const readAttachmentTask: Task<{ emailId: string; fileId: string }> = {
  kind: 'readAttachment',
  // More than there are readers, so that a few scans waiting for OCR do not hold up the rest.
  slots: 6,
  run: (context, { emailId, fileId }) =>
    readInBackground(context, fileId, (tx, file) =>
      noteResume(tx, emailId, file),
    ),
};

export const inboxTasks: Task<object>[] = [readAttachmentTask];
