import type { WriteTx } from '../../db/writeTx';
import { logActivity } from '../records/activityLog';

/** Sets `sentAt` and logs an activity for each submission of `emailId`, after SMTP acceptance. */
export async function confirmSubmissions(
  tx: WriteTx,
  emailId: string,
): Promise<void> {
  for (const submission of await tx.list('submissions', { emailId })) {
    const { candidateId, jobId, resumeName, sentAt } = submission;
    if (!sentAt) {
      await tx.update('submissions', submission, { sentAt: tx.now });
      await logActivity(tx, {
        id: submission.id,
        kind: 'sent_to_client',
        recordType: 'candidate',
        recordId: candidateId,
        jobId,
        tally: 'resumesSent',
        detail: { threadId: emailId, fileName: resumeName ?? undefined },
      });
    }
  }
}

/** Deletes the submissions and activities of a cancelled email. */
export async function deleteSubmissions(
  tx: WriteTx,
  emailId: string,
): Promise<void> {
  for (const { id } of await tx.list('submissions', { emailId })) {
    await tx.remove('submissions', id);
    await tx.remove('activities', id);
  }
}

/** Erases a candidate's submissions, and removes their summary and resume from each stored email. */
export async function eraseSubmissions(
  tx: WriteTx,
  candidateId: string,
): Promise<void> {
  for (const submission of await tx.list('submissions', { candidateId })) {
    const email = await tx.find('emails', submission.emailId);
    if (email) {
      await tx.update('emails', email, {
        bodyText: email.bodyText.replaceAll(submission.summary, '[erased]'),
        attachmentIds: email.attachmentIds.filter(
          id => id !== submission.resumeId,
        ),
      });
    }
    await tx.remove('submissions', submission.id);
  }
}
