import * as z from 'zod';
import { emailField, line, orBlank, requiredLine } from '../records/fields';

export const imapPorts = { tls: 993, starttls: 143 } as const;
export const imapSecurities = ['tls', 'starttls'] as const;

export const passwordRequiredMessage = 'Enter the password';

const hostHelp = "Enter the server's name, such as imap.example.com";
const portHelp = 'Enter a port from 1 to 65535';

export const olderDaysField = z.number().int().min(0).max(3_650);

export const mailboxSetupSchema = z.object({
  address: emailField.toLowerCase(),
  host: line(253, hostHelp)
    .toLowerCase()
    .pipe(z.union([z.hostname(hostHelp), z.ipv6(hostHelp)], hostHelp)),
  port: z.int(portHelp).min(1, portHelp).max(65_535, portHelp),
  security: z.enum(imapSecurities).default('tls'),
  /** Where it is not the address. */
  username: orBlank(line(254)).default(null),
  password: z.string().max(1_000).optional(),
  folder: requiredLine('Enter a folder, such as INBOX').default('INBOX'),
  olderDays: olderDaysField.default(0),
});

/** It names nobody, so erasing a person leaves nothing behind here. */
const missedMessageSchema = z.object({
  uid: z.number(),
  reason: z.enum(['too_large', 'not_stored']),
  receivedAt: z.string(),
  sizeBytes: z.number(),
});

export const mailboxSchema = z.object({
  address: z.string(),
  host: z.string(),
  port: z.number(),
  security: z.enum(imapSecurities),
  username: z.string().nullable(),
  folder: z.string(),
  /** Mail received before this is left alone. */
  since: z.string(),
  status: z.enum(['connected', 'failing', 'needs_password']),
  failure: z.string().nullable(),
  checkedAt: z.string(),
  /** Messages still to be looked at. */
  waiting: z.number(),
  missed: z.array(missedMessageSchema),
});

export type MailboxSetup = z.output<typeof mailboxSetupSchema>;
export type Mailbox = z.output<typeof mailboxSchema>;
export type MissedMessage = z.output<typeof missedMessageSchema>;
export type MailboxLogin = Pick<
  Mailbox,
  'address' | 'host' | 'port' | 'security' | 'username'
>;

/** Where a password goes, and as whom. A saved one serves only the login that it was typed for. */
export function loginKey(login: MailboxLogin): string {
  const { host, port, security, username, address } = login;
  return JSON.stringify([host, port, security, username || address]);
}
