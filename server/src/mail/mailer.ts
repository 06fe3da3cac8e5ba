import { createTransport, type Transporter } from 'nodemailer';

export type Mailer = Transporter;

// Under the app's 15 s timeout, so that a dead mail server is reported as such.
const connectTimeoutMs = 6_000;

export function createMailer(smtpUrl: string): Mailer {
  return createTransport({
    url: smtpUrl,
    pool: true,
    connectionTimeout: connectTimeoutMs,
    greetingTimeout: connectTimeoutMs,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
}
