import type { Address } from 'nodemailer';
import { minuteMs } from '../../clock';
import type { Rows } from '../../db/tables';
import { transmitMessage, type SendFailure } from '../../mail/sending/transmit';
import type { Task, TaskContext } from '../../tasks/task';
import { returnAddress, senderAddress } from './addresses';
import { recordAttempt } from './attempts';

const retryDelaysMs = [
  5_000,
  30_000,
  2 * minuteMs,
  10 * minuteMs,
  30 * minuteMs,
];

/** As an object, an address is never parsed for names or for more addresses. */
const toAddressObject = (address: string): Address => ({ name: '', address });

const failPermanently = (reason: string): SendFailure[] => [
  { kind: 'permanent', reason },
];

async function deliverEmail(
  { db, services: { mailer, files, log } }: TaskContext,
  email: Rows['emails'] & { replyTo: string },
  { owedTo, invitation }: Rows['deliveries'],
): Promise<SendFailure[]> {
  if (!mailer) {
    return failPermanently(
      'No SMTP server is set. Ask whoever runs Deskhand to set one, then retry.',
    );
  }
  const stored = await db.findMany('files', email.attachmentIds);
  const attachments = await Promise.all(
    stored.map(async ({ name, mime, storageKey }) => ({
      filename: name,
      contentType: mime,
      content: await files.read(storageKey),
    })),
  ).catch((err: unknown) => log.error({ err }, 'An attachment is unreadable'));
  if (!attachments || attachments.length < email.attachmentIds.length) {
    return failPermanently('One of its attachments is no longer available.');
  }
  const message = {
    envelope: { from: email.replyTo, to: owedTo.map(toAddressObject) },
    from: { name: email.fromName, address: email.from },
    replyTo: { name: email.fromName, address: email.replyTo },
    to: email.to.map(toAddressObject),
    cc: email.cc.map(toAddressObject),
    subject: email.subject,
    text: email.bodyText,
    messageId: email.providerId ?? undefined,
    inReplyTo: email.references.at(-1),
    references: email.references,
    attachments,
    icalEvent: invitation ?? undefined,
    ...(email.automatic && {
      headers: {
        'Auto-Submitted': 'auto-generated',
        'X-Auto-Response-Suppress': 'OOF, AutoReply',
      },
    }),
  };
  return transmitMessage(mailer, message, log);
}

/** If the process dies mid-send, the message goes again under the same Message-ID: a second copy is possible, a lost one is not. */
export const sendEmailTask: Task<{ emailId: string }> = {
  kind: 'sendEmail',
  slots: 5,
  async run(context, { emailId }) {
    const { db, writeBatched, services, attempt } = context;
    const email = await db.find('emails', emailId);
    const delivery = await db.find('deliveries', emailId);
    if (email?.status !== 'queued' || !delivery) {
      return undefined;
    }
    const sentAs = {
      from: senderAddress(services.settings),
      replyTo: await returnAddress(db, services.settings),
    };
    const failures = await deliverEmail(
      context,
      { ...email, ...sentAs },
      delivery,
    );
    const againInMs = failures.some(({ kind }) => kind === 'transient')
      ? retryDelaysMs[attempt - 1]
      : undefined;
    const outcome = { number: attempt, sentAs, failures, isLast: !againInMs };
    await writeBatched(
      tx => recordAttempt(tx, delivery, outcome),
      email.authorId,
    );
    return againInMs ? { againInMs } : undefined;
  },
};
