import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer, type SMTPServerEnvelope } from 'smtp-server';
import type { Backend } from '../../backend';
import { receiveMail } from './receiving';
import { followCertificate } from '../../mail/inboundCertificate';
import {
  createIntake,
  SmtpError,
  createTransientError,
} from '../../mail/intake';
import { storePostmasterMail } from '../../mail/postmaster';
import { limits } from '../../mail/reading/limits';
import { findRecipient, type Recipient } from '../../mail/recipients';

export type InboundListener = { port: number; stop(): Promise<void> };

const emptyReturnPath = Buffer.from('Return-Path: <>\r\n');

export async function startInboundMail(
  backend: Backend,
): Promise<InboundListener> {
  const { settings, log } = backend;
  const intake = createIntake();

  async function getRecipient(address: string): Promise<Recipient> {
    const recipient = await findRecipient(backend, address);
    if (!recipient) {
      throw new SmtpError(550, 'No such recipient here');
    }
    return recipient;
  }

  /** If one recipient fails, the sender repeats the message for all, and the others drop their second copy. */
  async function deliver(
    { mailFrom, rcptTo }: SMTPServerEnvelope,
    chunks: Buffer[],
  ): Promise<void> {
    // An empty envelope sender marks automatic mail. Written as mailboxes write it, it stays with the bytes.
    const hasSender = mailFrom && mailFrom.address;
    const raw = Buffer.concat(
      hasSender ? chunks : [emptyReturnPath, ...chunks],
    );
    for (const { address } of rcptTo) {
      const recipient = await getRecipient(address);
      await (recipient === 'postmaster'
        ? storePostmasterMail(backend, raw)
        : receiveMail(backend, recipient, raw));
    }
  }

  /** A fault of ours must never read as a final refusal. */
  function toSmtpError(err: unknown): SmtpError {
    if (err instanceof SmtpError) {
      return err;
    }
    log.error({ err }, 'Inbound mail could not be stored');
    return createTransientError();
  }

  const certificate =
    settings.inboundTls && followCertificate(settings.inboundTls, log);
  const smtp: SMTPServer = new SMTPServer({
    ...certificate?.first,
    name: settings.inboundDomain,
    // The library's built-in certificate is public, so its STARTTLS would only pretend.
    disabledCommands: certificate ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    lenientAddressParsing: true,
    size: limits.messageBytes,
    maxClients: 1_000,
    maxRecipients: 100,
    closeTimeout: 1_000,
    onConnect(_session, done) {
      certificate?.ifRenewed(pair => smtp.updateSecureContext(pair));
      done();
    },
    onRcptTo({ address }, _session, done) {
      getRecipient(address).then(
        () => done(),
        error => done(toSmtpError(error)),
      );
    },
    onData(stream, { envelope }, done) {
      intake
        .take(stream, chunks => deliver(envelope, chunks))
        .then(
          () => done(null, 'Stored'),
          error =>
            done(stream.errored ? createTransientError() : toSmtpError(error)),
        );
    },
  });
  smtp.on('error', err => log.debug({ err }, 'An SMTP connection failed'));
  await once(
    smtp.listen(settings.inboundPort, settings.inboundBindAddress),
    'listening',
  );

  return {
    port: (smtp.server.address() as AddressInfo).port,
    async stop() {
      await new Promise<void>(resolve => smtp.close(resolve));
      await intake.settle();
    },
  };
}
