import type { Address } from 'nodemailer';
import { minuteMs } from '../../clock';
import type { Rows } from '../../db/tables';
import { transmit, type Setback } from '../../mail/sending/transmit';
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
const bare = (address: string): Address => ({ name: '', address });

const lasting = (reason: string): Setback[] => [{ kind: 'lasting', reason }];

async function deliver(
  { db, services: { mailer, files, log } }: TaskContext,
  email: Rows['emails'] & { replyTo: string },
  { owedTo, invitation }: Rows['deliveries'],
): Promise<Setback[]> {
  if (!mailer) {
    return lasting(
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
    return lasting('One of its attachments is no longer available.');
  }
  const message = {
    envelope: { from: email.replyTo, to: owedTo.map(bare) },
    from: { name: email.fromName, address: email.from },
    replyTo: { name: email.fromName, address: email.replyTo },
    to: email.to.map(bare),
    cc: email.cc.map(bare),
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
  return transmit(mailer, message, log);
}

/** If the process dies mid-send, the message goes again under the same Message-ID: a second copy is possible, a lost one is not. */
export const sendEmailTask: Task<{ emailId: string }> = {
  kind: 'sendEmail',
  slots: 5,
  async run(context, { emailId }) {
    const { db, write, services, attempt } = context;
    const email = await db.find('emails', emailId);
    const delivery = await db.find('deliveries', emailId);
    if (email?.status !== 'queued' || !delivery) {
      return undefined;
    }
    const sentAs = {
      from: senderAddress(services.settings),
      replyTo: await returnAddress(db, services.settings),
    };
    const setbacks = await deliver(context, { ...email, ...sentAs }, delivery);
    const againInMs = setbacks.some(({ kind }) => kind === 'passing')
      ? retryDelaysMs[attempt - 1]
      : undefined;
    const outcome = { number: attempt, sentAs, setbacks, isLast: !againInMs };
    await write(tx => recordAttempt(tx, delivery, outcome), email.authorId);
    return againInMs ? { againInMs } : undefined;
  },
};
