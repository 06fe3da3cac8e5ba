import {
  errorsIn,
  imapPorts,
  passwordRequiredMessage,
  mailboxSetupSchema,
  type BodyOf,
  type FieldErrors,
  type Mailbox,
} from '@deskhand/core';

export const providers = [
  'gmail',
  'fastmail',
  'icloud',
  'yahoo',
  'other',
] as const;
export type Provider = (typeof providers)[number];

const hosts: Record<Provider, string> = {
  gmail: 'imap.gmail.com',
  fastmail: 'imap.fastmail.com',
  icloud: 'imap.mail.me.com',
  yahoo: 'imap.mail.yahoo.com',
  other: '',
};

export const getProvider = ({ host }: Mailbox): Provider =>
  providers.find(provider => hosts[provider] === host) ?? 'other';

export const olderDayOptions = ['7', '30', '90', '365'] as const;

export type SetupValues = Pick<
  Mailbox,
  'address' | 'host' | 'security' | 'username' | 'folder'
> &
  Record<'port' | 'password' | 'olderDays', string>;

export function getInitialValues(
  provider: Provider,
  saved?: Mailbox,
): SetupValues {
  return {
    address: saved?.address ?? '',
    password: '',
    host: saved?.host ?? hosts[provider],
    port: String(saved?.port ?? imapPorts.tls),
    security: saved?.security ?? 'tls',
    username: saved?.username ?? '',
    folder: saved?.folder ?? 'INBOX',
    olderDays: '0',
  };
}

export const buildRequestBody = (
  values: SetupValues,
): BodyOf<'connectMailbox'> => ({
  ...values,
  port: Number(values.port),
  olderDays: Number(values.olderDays),
});

export function validateSetup(
  values: SetupValues,
  needsPassword: boolean,
): FieldErrors {
  return {
    ...errorsIn(mailboxSetupSchema, buildRequestBody(values)),
    ...(needsPassword &&
      !values.password && { password: passwordRequiredMessage }),
  };
}
