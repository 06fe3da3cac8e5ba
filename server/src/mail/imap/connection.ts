import { lookup } from 'node:dns/promises';
import type { Mailbox, MailboxLogin } from '@deskhand/core';
import type { ImapFlow, ImapFlowOptions } from 'imapflow';
import { minuteMs } from '../../clock';
import { guardHost, isPublicAddress } from '../../network/guardHost';
import type { Settings } from '../../settings';
import { limits } from '../reading/limits';

type Policy = Pick<Settings, 'allowPrivateHosts'>;

export type Account = MailboxLogin &
  Pick<Mailbox, 'folder'> & { password: string };
export type Numbering = { uidValidity: string; uidNext: number };

/** TLS is a must, except towards a private address that the operator has allowed. */
async function resolveRoute(
  policy: Policy,
  { host, security }: Pick<MailboxLogin, 'host' | 'security'>,
): Promise<Pick<ImapFlowOptions, 'secure' | 'doSTARTTLS' | 'tls'>> {
  const tls = guardHost(policy, host);
  if (security === 'tls') {
    return { secure: true, tls };
  }
  const found = policy.allowPrivateHosts
    ? await lookup(host, { all: true })
    : [];
  const [first] = found;
  if (!first || found.some(({ address }) => isPublicAddress(address))) {
    return { secure: false, doSTARTTLS: true, tls };
  }
  return {
    secure: false,
    tls: {
      // A second look-up could lead to a public address.
      lookup: (_host, { all }, done) =>
        done(null, all ? found : first.address, first.family),
    },
  };
}

/** Opens the folder read-only for as long as `use` takes, or until the signal aborts. */
export async function withFolder<Result>(
  policy: Policy,
  account: Account,
  signal: AbortSignal,
  use: (numbering: Numbering, imap: ImapFlow) => Promise<Result>,
): Promise<Result> {
  const route = await resolveRoute(policy, account);
  const library = await import('imapflow');
  signal.throwIfAborted();
  const imap = new library.ImapFlow({
    ...route,
    host: account.host,
    port: account.port,
    auth: { user: account.username ?? account.address, pass: account.password },
    logger: false,
    autoIdleDelay: 200,
    socketTimeout: 3 * minuteMs,
    maxResponseSize: 2 * limits.messageBytes,
  });
  const close = (): void => imap.close();
  imap.on('error', close);
  signal.addEventListener('abort', close);
  try {
    await imap.connect();
    const { uidValidity, uidNext } = await imap.mailboxOpen(account.folder, {
      readOnly: true,
    });
    if (!Number.isSafeInteger(uidNext)) {
      throw new Error('The server does not number its messages');
    }
    return await use({ uidValidity: String(uidValidity), uidNext }, imap);
  } finally {
    signal.removeEventListener('abort', close);
    close();
  }
}
