import {
  loginKey,
  passwordRequiredMessage,
  type MailboxSetup,
} from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { MailboxRow } from '../../db/tables/mailbox';
import type { Work } from '../../db/write';
import { invalid } from '../../errors';
import {
  withFolder,
  type Account,
  type Numbering,
} from '../../mail/imap/connection';
import type { Settings } from '../../settings';
import {
  findMailbox,
  getMailbox,
  decryptPassword,
  sealPassword,
} from './account';
import { noLease } from './leases';
import { endOf, reachBack } from './position';
import {
  describeConnectionError,
  getHealthAfterError,
  healthy,
} from './connectionErrors';

/** Under the time that the app waits for an answer. */
const signInMs = 12_000;

function trySignIn(settings: Settings, account: Account): Promise<Numbering> {
  const deadline = AbortSignal.timeout(signInMs);
  return withFolder(settings, account, deadline, async folder => folder);
}

/** Also clears the lease, so that the process that applied `change` can reconnect immediately. */
export function reviseMailbox(
  change: (mailbox: MailboxRow, now: string) => Partial<MailboxRow>,
): Work<MailboxRow> {
  return async tx => {
    const mailbox = await getMailbox(tx);
    return tx.update('mailboxes', mailbox, {
      ...change(mailbox, tx.now),
      ...noLease,
      revision: tx.agency.version,
    });
  };
}

function saveAccount(
  settings: Settings,
  { password, ...config }: Account,
  folder: Numbering,
  olderDays: number,
): Work<MailboxRow> {
  return async tx => {
    const existing = await findMailbox(tx);
    // New credentials for the same folder keep the sync position, so that no message is skipped.
    const isSameMailbox =
      existing?.folder === config.folder &&
      (existing.address === config.address ||
        loginKey(existing) === loginKey(config));
    const start = isSameMailbox
      ? existing
      : { ...endOf(folder, tx.now), connectedAt: tx.now, checkedAt: tx.now };
    // Two servers may give the same UIDVALIDITY to different numberings.
    const hasLoginChanged =
      isSameMailbox && loginKey(existing) !== loginKey(config);
    if (existing) {
      await tx.remove('mailboxes', existing.id);
    }
    return tx.insert('mailboxes', {
      ...start,
      ...reachBack(start, tx.now, olderDays),
      ...(hasLoginChanged && { uidValidity: '' }),
      ...config,
      ...healthy,
      ...noLease,
      waiting: 0,
      revision: tx.agency.version,
      sealedPassword: sealPassword(settings, tx.agency.id, {
        ...config,
        password,
      }),
    });
  };
}

/** Verifies the setup against the IMAP server and returns the write that saves it. */
export async function prepareConnection(
  db: AgencyDb,
  settings: Settings,
  { password: newPassword, olderDays, ...config }: MailboxSetup,
): Promise<Work<MailboxRow>> {
  async function verifyLogin(
    getPassword: () => string,
  ): Promise<Work<MailboxRow>> {
    try {
      const account = { ...config, password: getPassword() };
      const folder = await trySignIn(settings, account);
      return saveAccount(settings, account, folder, olderDays);
    } catch (error) {
      const { field, message } = describeConnectionError(error);
      throw invalid(field, message, 'mailbox_refused');
    }
  }

  if (newPassword) {
    return verifyLogin(() => newPassword);
  }
  const existing = await findMailbox(db);
  if (!existing || loginKey(existing) !== loginKey(config)) {
    throw invalid('password', passwordRequiredMessage);
  }
  return existing.folder === config.folder
    ? reviseMailbox((mailbox, now) => ({
        address: config.address,
        ...reachBack(mailbox, now, olderDays),
      }))
    : verifyLogin(() => decryptPassword(settings, existing));
}

export async function prepareCheck(
  db: AgencyDb,
  settings: Settings,
): Promise<Work<MailboxRow>> {
  const mailbox = await getMailbox(db);
  try {
    const password = decryptPassword(settings, mailbox);
    await trySignIn(settings, { ...mailbox, password });
    return reviseMailbox(() => healthy);
  } catch (error) {
    return reviseMailbox(() => getHealthAfterError(error));
  }
}
