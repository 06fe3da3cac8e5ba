import { resolve } from 'node:path';
import { validate } from '@deskhand/core';
import * as z from 'zod';
import type { S3Settings } from './files/s3Requests';
import type { CertificateFiles } from './mail/inboundCertificate';

/** Something the operator has to put right before the server can run. */
export class SetupError extends Error {
  static because(sentence: string, cause: unknown): SetupError {
    const { message, code } = cause as NodeJS.ErrnoException;
    return new SetupError(`${sentence} (${message.trim() || code}).`, {
      cause,
    });
  }
}

const port = z.coerce.number('Enter a port number').int().min(0).max(65_535);
const webAddress = z
  .url({
    protocol: /^https?$/,
    error: 'Enter an address that starts with https://',
  })
  .overwrite(url => url.replace(/\/$/, ''));
const list = z.string().transform(text =>
  text
    .toLowerCase()
    .split(/[\s,;]+/)
    .filter(Boolean),
);
const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.union([z.cidrv4(), z.cidrv6()]).refine(range => !range.endsWith('/0')),
]);

export const environmentSchema = z.object({
  PORT: port.default(4280),
  BIND_ADDRESS: z.string().default('127.0.0.1'),
  PUBLIC_URL: webAddress
    .regex(/^\w+:\/\/[^/?#@]+$/, 'Leave out everything but the host and port')
    .optional(),
  TRUSTED_PROXIES: list
    .refine(
      entries => entries.every(entry => proxy.safeParse(entry).success),
      'List IP addresses, ranges such as 10.0.0.0/8, loopback or uniquelocal',
    )
    .default(['loopback']),
  DATA_DIR: z.string().default('./deskhand-data'),
  DATABASE_URL: z
    .url({
      protocol: /^postgres(ql)?$/,
      error: 'Enter an address such as postgres://user:password@host/deskhand',
    })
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
  INBOUND_TLS_CERT_FILE: z.string().optional(),
  INBOUND_TLS_KEY_FILE: z.string().optional(),
  S3_BUCKET_URL: webAddress
    .regex(/^[^?#@]+$/, "Enter only the bucket's address")
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  AGENCY_CREATORS: list
    .refine(
      entries => entries.every(entry => entry === '*' || entry.includes('@')),
      'List email addresses or @domains, or use *',
    )
    .optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(1200),
  API_URL: webAddress.optional(),
  SECRET_KEY: z.string().min(32, 'Use 32 or more random characters').optional(),
  SENTRY_DSN: webAddress.optional(),
  ALLOW_PRIVATE_HOSTS: z.stringbool('Use true or false').default(false),
});

export type Settings = {
  port: number;
  bindAddress: string;
  publicUrl: string | undefined;
  /** Whether people other than this machine's user can reach the server. */
  exposed: boolean;
  /** Whose word is taken for a visitor's address. */
  trustedProxies: string[];
  dataDir: string;
  /** Undefined for SQLite. */
  databaseUrl: string | undefined;
  smtpUrl: string | undefined;
  mailFrom: string;
  inboundPort: number;
  inboundBindAddress: string;
  inboundDomain: string;
  /** Whether mail from the internet can reach the inbound addresses. */
  inboundDomainIsSet: boolean;
  /** Undefined if inbound mail is not offered STARTTLS. */
  inboundTls: CertificateFiles | undefined;
  /** Undefined if files are kept in the data folder. */
  s3: S3Settings | undefined;
  agencyCreators: string[];
  requestsPerMinute: number;
  apiUrl: string | undefined;
  sentryDsn: string | undefined;
  /** Whether webhooks and mailboxes may be on this server's own network. */
  allowPrivateHosts: boolean;
  /** Encrypts saved passwords. Without it, a key is kept in the data folder. */
  secretKey: string | undefined;
};

const isLoopback = (address: string): boolean =>
  /^(127(\.\d+){3}|::1|localhost)$/.test(address);

type Environment = z.output<typeof environmentSchema>;

/** The values of settings that only make sense together, or nothing if none is set. */
function together<Name extends keyof Environment>(
  env: Environment,
  names: Name[],
): Record<Name, string> | undefined {
  const given = names.find(name => env[name]);
  const missing = names.filter(name => !env[name]);
  if (given && missing.length > 0) {
    throw new SetupError(
      `${given} is set, so set ${missing.join(' and ')} too.`,
    );
  }
  return given && (env as Record<Name, string>);
}

function readS3(env: Environment): S3Settings | undefined {
  const s3 = together(env, [
    'S3_BUCKET_URL',
    'S3_ACCESS_KEY_ID',
    'S3_SECRET_ACCESS_KEY',
  ]);
  return (
    s3 && {
      bucketUrl: s3.S3_BUCKET_URL,
      region: env.S3_REGION,
      accessKeyId: s3.S3_ACCESS_KEY_ID,
      secretAccessKey: s3.S3_SECRET_ACCESS_KEY,
    }
  );
}

function readInboundTls(env: Environment): CertificateFiles | undefined {
  const tls = together(env, ['INBOUND_TLS_CERT_FILE', 'INBOUND_TLS_KEY_FILE']);
  return (
    tls && {
      certFile: tls.INBOUND_TLS_CERT_FILE,
      keyFile: tls.INBOUND_TLS_KEY_FILE,
    }
  );
}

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
    trustedProxies: env.PUBLIC_URL ? env.TRUSTED_PROXIES : [],
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `Deskhand <no-reply@${inboundDomain}>`,
    inboundPort: env.INBOUND_SMTP_PORT,
    inboundBindAddress: env.INBOUND_BIND_ADDRESS,
    inboundDomain,
    inboundDomainIsSet: Boolean(env.INBOUND_DOMAIN),
    inboundTls: readInboundTls(env),
    s3: readS3(env),
    agencyCreators: env.AGENCY_CREATORS ?? ['*'],
    requestsPerMinute: env.RATE_LIMIT_PER_MINUTE,
    apiUrl: env.API_URL,
    sentryDsn: env.SENTRY_DSN,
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
