import * as z from 'zod';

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

export type Environment = z.output<typeof environmentSchema>;
