import { distinct } from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import type { SendFailure } from '../../mail/sending/transmit';
import { logActivity } from '../records/activityLog';
import { flagAddress } from '../inbox/bouncedAddresses';
import { confirmSubmissions } from './submissions';

type EmailRow = Rows['emails'];

type Attempt = {
  number: number;
  isLast: boolean;
  sentAs: Pick<EmailRow, 'from' | 'replyTo'>;
  failures: SendFailure[];
};

/** Each reason once, after the recipients that it concerns. */
function describeFailures({ failures, isLast }: Attempt): string {
  const lines = distinct(failures.map(({ reason }) => reason)).map(reason => {
    const addresses = failures
      .filter(failure => failure.reason === reason)
      .flatMap(({ address }) => address ?? []);
    return addresses.length > 0
      ? `${isLast ? 'Not' : 'Not yet'} delivered to ${addresses.join(', ')}. ${reason}`
      : reason;
  });
  return lines.join('\n');
}

function getStatusChanges(
  attempt: Attempt,
  someAccepted: boolean,
): Partial<EmailRow> {
  const { failures, isLast } = attempt;
  if (failures.length === 0) {
    return { status: 'sent', failure: null, reached: null };
  }
  return {
    status: isLast ? 'failed' : 'queued',
    failure: describeFailures(attempt),
    ...(someAccepted && { reached: 'some' }),
    ...(failures[0]?.kind === 'unconfirmed' && { reached: 'unknown' }),
  };
}

async function logSent(
  tx: WriteTx,
  email: EmailRow,
  jobId: string | null,
): Promise<void> {
  if (!(await tx.find('activities', email.id))) {
    await logActivity(tx, {
      id: email.id,
      kind: 'email_sent',
      recordType: email.linkedRecordType,
      recordId: email.linkedRecordId,
      jobId,
      detail: { threadId: email.threadId, subject: email.subject },
      tally: email.automatic ? null : 'emailsSent',
    });
  }
}

export async function recordAttempt(
  tx: WriteTx,
  delivery: Rows['deliveries'],
  attempt: Attempt,
): Promise<void> {
  const email = await tx.find('emails', delivery.id);
  // It was erased meanwhile, or its bounce was quicker than the mail server's answer.
  if (email?.status !== 'queued') {
    return;
  }
  const owedTo = attempt.failures.flatMap(
    ({ address }) => address ?? delivery.owedTo,
  );
  const someAccepted = owedTo.length < delivery.owedTo.length;
  await tx.update('deliveries', delivery, {
    owedTo,
    failedAttempts: attempt.number,
  });
  await tx.update('emails', email, {
    ...attempt.sentAs,
    ...getStatusChanges(attempt, someAccepted),
  });
  if (someAccepted) {
    await logSent(tx, email, delivery.jobId);
    await confirmSubmissions(tx, email.id);
  }
  for (const { kind, address, reason } of attempt.failures) {
    if (kind === 'unknownAddress' && address) {
      await flagAddress(tx, address, reason);
    }
  }
  if (attempt.isLast) {
    // With the outcome, so that a quick Retry never meets the old task.
    await tx.remove('tasks', email.id);
  }
}
