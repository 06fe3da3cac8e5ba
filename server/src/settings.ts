import { resolve } from 'node:path';
import { validate } from '@deskhand/core';
import { environmentSchema, type Environment } from './environmentSchema';
import type { S3Settings } from './files/s3Requests';
import type { CertificateFiles } from './mail/inboundCertificate';
import { SetupError } from './setupError';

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

/** The values of settings that only make sense together, or nothing if none is set. */
function readSettingGroup<Name extends keyof Environment>(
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
  const s3 = readSettingGroup(env, [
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
  const tls = readSettingGroup(env, [
    'INBOUND_TLS_CERT_FILE',
    'INBOUND_TLS_KEY_FILE',
  ]);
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
