import { EventEmitter, once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type CaughtMail = ParsedMail & {
  recipients: string[];
  returnPath: string;
};

/** A reply to RCPT, such as "550 No such user", or a way to fail around the message's data. */
type Fault =
  | `${number} ${string}`
  | 'drop before data'
  | 'drop after data'
  | 'refuse data'
  | 'hang';

export type Mailbox = {
  smtpUrl: string;
  /** What goes wrong with mail to each address. */
  faults: Map<string, Fault>;
  /** What has arrived and has not been taken. */
  messages: CaughtMail[];
  /** Waits for the next message to an address, and removes it. */
  take(address: string): Promise<CaughtMail>;
  takeCode(address: string): Promise<string>;
  /** Drops every connection. */
  hangUp(): void;
  stop(): Promise<void>;
};

const refusal = (reply: string): Error =>
  Object.assign(new Error(reply.slice(4)), {
    responseCode: parseInt(reply, 10),
  });

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox(): Promise<Mailbox> {
  const messages: CaughtMail[] = [];
  const faults = new Map<string, Fault>();
  const sockets = new Map<number | undefined, Socket>();
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, { remotePort }, done) {
      const fault = faults.get(address) ?? '';
      if (fault === 'drop before data') {
        sockets.get(remotePort)?.destroy();
      } else {
        done(/^\d/.test(fault) ? refusal(fault) : undefined);
      }
    },
    onData(stream, { envelope, remotePort }, done) {
      const fault = faults.get(envelope.rcptTo[0]?.address ?? '');
      simpleParser(stream).then(mail => {
        if (fault === 'refuse data') {
          return done(refusal('554 5.7.1 Message looks like spam'));
        }
        messages.push({
          ...mail,
          returnPath: envelope.mailFrom ? envelope.mailFrom.address : '',
          recipients: envelope.rcptTo.map(({ address }) =>
            address.toLowerCase(),
          ),
        });
        arrivals.emit('mail');
        if (fault === 'drop after data') {
          sockets.get(remotePort)?.destroy();
        } else if (fault !== 'hang') {
          done();
        }
      }, done);
    },
  });
  // A killed client causes ECONNRESET, which would otherwise be an uncaught exception.
  smtp.on('error', () => {});
  smtp.server.on('connection', socket =>
    sockets.set(socket.remotePort, socket),
  );
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  async function take(address: string): Promise<CaughtMail> {
    const signal = AbortSignal.timeout(30_000);
    for (;;) {
      const mail = messages.find(({ recipients }) =>
        recipients.includes(address.toLowerCase()),
      );
      if (mail) {
        messages.splice(messages.indexOf(mail), 1);
        return mail;
      }
      await once(arrivals, 'mail', { signal });
    }
  }

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    faults,
    messages,
    take,
    hangUp: () => sockets.forEach(socket => socket.destroy()),
    takeCode: async address =>
      (await take(address)).subject?.match(/\d{6}/)?.[0] ?? '',
    stop: () => new Promise(resolve => smtp.close(() => resolve())),
  };
}
