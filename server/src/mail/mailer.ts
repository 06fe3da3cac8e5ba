import type {
  Mail,
  SendMailOptions,
  SMTPPoolSentMessageInfo as Receipt,
} from 'nodemailer';

type Message = SendMailOptions & {
  /** Called once all of it has gone out, from when the mail server may have accepted it. */
  onWritten?(): void;
};

export type Mailer = {
  sendMail(message: Message): Promise<Receipt>;
  close(): void;
};

// Under the app's 15 s timeout, so that a dead mail server is reported as such.
const connectTimeoutMs = 6_000;

async function openPool(smtpUrl: string): Promise<Mail<Receipt>> {
  const { createTransport } = await import('nodemailer');
  const { encodeWord } = await import('nodemailer/lib/mime-funcs');
  const pool = createTransport({
    url: smtpUrl,
    pool: true,
    // Well over what background tasks have slots for, so a sign-in code never waits behind them.
    maxConnections: 20,
    maxMessages: 1_000,
    connectionTimeout: connectTimeoutMs,
    greetingTimeout: connectTimeoutMs,
    socketTimeout: 120_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  pool.use('compile', ({ data }, done) => {
    // Left as it is, text that looks MIME-encoded would be decoded by the reader.
    if (data.subject?.includes('=?')) {
      data.subject = encodeWord(data.subject, 'B', 52);
    }
    done();
  });
  return pool.use('stream', ({ data, message }, done) => {
    const { onWritten }: Message = data;
    message?.processFunc(stream => stream.once('end', () => onWritten?.()));
    done();
  });
}

/** Connects and signs in, and sends nothing. */
export async function verifyMailServer(smtpUrl: string): Promise<void> {
  const pool = await openPool(smtpUrl);
  await pool.verify().finally(() => pool.close());
}

/** Loads nodemailer with the first message, which keeps it out of the server's start. */
export function createMailer(smtpUrl: string): Mailer {
  let pool: Promise<Mail<Receipt>> | undefined;
  return {
    sendMail: async message =>
      (await (pool ??= openPool(smtpUrl))).sendMail(message),
    close: () => void pool?.then(opened => opened.close()),
  };
}
