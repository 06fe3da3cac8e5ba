import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type CaughtMail = ParsedMail & { recipients: string[] };

export type Mailbox = {
  smtpUrl: string;
  /** What has arrived and has not been taken. */
  messages: CaughtMail[];
  /** Waits for the next message to an address, and removes it. */
  take(address: string): Promise<CaughtMail>;
  takeCode(address: string): Promise<string>;
  stop(): Promise<void>;
};

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox(): Promise<Mailbox> {
  const messages: CaughtMail[] = [];
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(mail => {
        messages.push({
          ...mail,
          recipients: envelope.rcptTo.map(({ address }) =>
            address.toLowerCase(),
          ),
        });
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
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
    messages,
    take,
    takeCode: async address =>
      (await take(address)).subject?.match(/\d{6}/)?.[0] ?? '',
    stop: () => new Promise(resolve => smtp.close(() => resolve())),
  };
}
