import type { FastifyBaseLogger } from 'fastify';
import type { NodemailerError, SendMailOptions } from 'nodemailer';
import type { Mailer } from '../mailer';
import { explainReply, isUnknownAddressReply } from './smtpReplies';

export type SendFailure = {
  /** Only a `transient` one is tried again by itself. After an `unconfirmed` one, the message may have arrived. */
  kind: 'transient' | 'permanent' | 'unknownAddress' | 'unconfirmed';
  reason: string;
  /** Set when it concerns one recipient, and not the whole message. */
  address?: string;
};

function classifyError(error: NodemailerError, written: boolean): SendFailure {
  const { code, responseCode, response = '', recipient: address } = error;
  if (!responseCode) {
    if (written) {
      const reason =
        'May have been delivered: the mail server took it and never confirmed. Retry could send it twice.';
      return { kind: 'unconfirmed', reason };
    }
    return code === 'EENVELOPE'
      ? {
          kind: 'permanent',
          reason: "An address isn't one that mail can be sent to.",
        }
      : { kind: 'transient', reason: "Couldn't reach the mail server." };
  }
  const reason =
    code === 'EAUTH'
      ? "The mail server didn't accept Deskhand's password. Ask whoever runs Deskhand to check it."
      : explainReply(response);
  if (responseCode < 500) {
    return { kind: 'transient', reason, address };
  }
  const isUnknown = address && isUnknownAddressReply(response);
  return { kind: isUnknown ? 'unknownAddress' : 'permanent', reason, address };
}

/** Hands a message to the mail server once. With no failures, it has accepted every recipient. */
export async function transmitMessage(
  mailer: Mailer,
  message: SendMailOptions,
  log: FastifyBaseLogger,
): Promise<SendFailure[]> {
  let written = false;
  const errors = await mailer
    .sendMail({ ...message, onWritten: () => (written = true) })
    .then(
      ({ rejectedErrors = [] }) => rejectedErrors,
      (error: NodemailerError) => {
        if (!error.responseCode) {
          log.warn({ err: error }, 'The mail server could not be reached');
        }
        return error.rejectedErrors ?? [error];
      },
    );
  return errors.map(error => classifyError(error, written));
}
