import { resolve } from 'node:path';
import { validate } from '@deskhand/core';
import { z } from 'zod';

/** Something the operator has to put right before the server can run. */
export class SetupError extends Error {}

const port = z.coerce.number('Enter a port number').int().min(0).max(65_535);
const webAddress = z
  .url({
    protocol: /^https?$/,
    error: 'Enter an address that starts with https://',
  })
  .overwrite(url => url.replace(/\/$/, ''));

const environmentSchema = z.object({
  PORT: port.default(4280),
  BIND_ADDRESS: z.string().default('127.0.0.1'),
  PUBLIC_URL: webAddress.optional(),
  DATA_DIR: z.string().default('./deskhand-data'),
  DATABASE_URL: z
    .undefined('PostgreSQL is not supported yet; leave this unset')
    .optional(),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: 'Enter an address such as smtp://127.0.0.1:1025',
    })
    .optional(),
  MAIL_FROM: z
    .string()
    .includes('@', "Enter the sender's email address")
    .optional(),
  INBOUND_SMTP_PORT: port.default(2525),
  INBOUND_BIND_ADDRESS: z.string().default('127.0.0.1'),
  INBOUND_DOMAIN: z.hostname('Enter a domain name').toLowerCase().optional(),
  AGENCY_CREATORS: z
    .string()
    .transform(list =>
      list
        .toLowerCase()
        .split(/[\s,;]+/)
        .filter(Boolean),
    )
    .refine(
      entries => entries.every(entry => entry === '*' || entry.includes('@')),
      'List email addresses or @domains, or use *',
    )
    .optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(1200),
  API_URL: webAddress.optional(),
  SECRET_KEY: z.string().min(32, 'Use 32 or more random characters').optional(),
  ALLOW_PRIVATE_HOSTS: z.stringbool('Use true or false').default(false),
});

export type Settings = {
  port: number;
  bindAddress: string;
  publicUrl: string | undefined;
  /** Whether people other than this machine's user can reach the server. */
  exposed: boolean;
  dataDir: string;
  smtpUrl: string | undefined;
  mailFrom: string;
  inboundPort: number;
  inboundBindAddress: string;
  inboundDomain: string;
  /** Whether mail from the internet can reach the inbound addresses. */
  inboundDomainIsSet: boolean;
  agencyCreators: string[];
  requestsPerMinute: number;
  apiUrl: string | undefined;
  /** Whether webhooks and mailboxes may be on this server's own network. */
  allowPrivateHosts: boolean;
  /** Encrypts saved passwords. Without it, a key is kept in the data folder. */
  secretKey: string | undefined;
};

const isLoopback = (address: string): boolean =>
  /^(127(\.\d+){3}|::1|localhost)$/.test(address);

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const checked = validate(environmentSchema, Object.fromEntries(given));
  if (!checked.ok) {
    const lines = Object.entries(checked.fields).map(
      ([name, message]) => `The setting ${name} is wrong. ${message}.`,
    );
    throw new SetupError(lines.join('\n'));
  }
  const env = checked.value;
  const exposed = Boolean(env.PUBLIC_URL) || !isLoopback(env.BIND_ADDRESS);
  const missing = (['SMTP_URL', 'AGENCY_CREATORS'] as const).filter(
    name => !env[name],
  );
  if (exposed && missing.length > 0) {
    throw new SetupError(
      `Other people can reach this server, so set ${missing.join(' and ')}. ` +
        'Sign-in codes must go by mail, and strangers could otherwise create an agency and send mail through it.',
    );
  }
  const inboundDomain = env.INBOUND_DOMAIN ?? 'deskhand.localhost';
  return {
    port: env.PORT,
    bindAddress: env.BIND_ADDRESS,
    publicUrl: env.PUBLIC_URL,
    exposed,
    dataDir: resolve(env.DATA_DIR),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `Deskhand <no-reply@${inboundDomain}>`,
    inboundPort: env.INBOUND_SMTP_PORT,
    inboundBindAddress: env.INBOUND_BIND_ADDRESS,
    inboundDomain,
    inboundDomainIsSet: Boolean(env.INBOUND_DOMAIN),
    agencyCreators: env.AGENCY_CREATORS ?? ['*'],
    requestsPerMinute: env.RATE_LIMIT_PER_MINUTE,
    apiUrl: env.API_URL,
    allowPrivateHosts: env.ALLOW_PRIVATE_HOSTS,
    secretKey: env.SECRET_KEY,
  };
}

export function mayCreateAgency(
  { agencyCreators }: Settings,
  email: string,
): boolean {
  return agencyCreators.some(
    entry =>
      entry === '*' ||
      entry === email ||
      (entry.startsWith('@') && email.endsWith(entry)),
  );
}
