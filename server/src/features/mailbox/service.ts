import { loginKey, type MailboxSetup } from '@deskhand/core';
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
import { findMailbox, getMailbox, passwordOf, sealPassword } from './account';
import { endOf, reachBack } from './position';
import { explain, healthAfter, healthy } from './trouble';

/** Under the time that the app waits for an answer. */
const signInMs = 12_000;

function trySignIn(settings: Settings, account: Account): Promise<Numbering> {
  const deadline = AbortSignal.timeout(signInMs);
  return withFolder(settings, account, deadline, async folder => folder);
}

export function revise(
  change: (mailbox: MailboxRow, now: string) => Partial<MailboxRow>,
): Work<MailboxRow> {
  return async tx => {
    const mailbox = await getMailbox(tx);
    return tx.update('mailboxes', mailbox, {
      ...change(mailbox, tx.now),
      revision: tx.agency.version,
    });
  };
}

function saveAccount(
  settings: Settings,
  { password, ...place }: Account,
  folder: Numbering,
  olderDays: number,
): Work<MailboxRow> {
  return async tx => {
    const known = await findMailbox(tx);
    // A new password or server for the same mail must not lose what came in the meantime.
    const carriesOn =
      known?.folder === place.folder &&
      (known.address === place.address || loginKey(known) === loginKey(place));
    const start = carriesOn
      ? known
      : { ...endOf(folder, tx.now), checkedAt: tx.now };
    // Two servers may give the same UIDVALIDITY to different numberings.
    const moved = carriesOn && loginKey(known) !== loginKey(place);
    if (known) {
      await tx.remove('mailboxes', known.id);
    }
    return tx.insert('mailboxes', {
      ...start,
      ...reachBack(start, tx.now, olderDays),
      ...(moved && { uidValidity: '' }),
      ...place,
      ...healthy,
      waiting: 0,
      revision: tx.agency.version,
      sealedPassword: sealPassword(settings, tx.agency.id, {
        ...place,
        password,
      }),
    });
  };
}

/** Proves the setup against the mail server, and answers with the write that saves it. */
export async function prepareConnection(
  db: AgencyDb,
  settings: Settings,
  { password: typed, olderDays, ...place }: MailboxSetup,
): Promise<Work<MailboxRow>> {
  async function prove(password: () => string): Promise<Work<MailboxRow>> {
    try {
      const account = { ...place, password: password() };
      const folder = await trySignIn(settings, account);
      return saveAccount(settings, account, folder, olderDays);
    } catch (error) {
      const { field, message } = explain(error);
      throw invalid(field, message, 'mailbox_refused');
    }
  }

  if (typed) {
    return prove(() => typed);
  }
  const known = await findMailbox(db);
  if (!known || loginKey(known) !== loginKey(place)) {
    throw invalid('password', 'Enter the password');
  }
  return known.folder === place.folder
    ? revise((mailbox, now) => ({
        address: place.address,
        ...reachBack(mailbox, now, olderDays),
      }))
    : prove(() => passwordOf(settings, known));
}

export async function prepareCheck(
  db: AgencyDb,
  settings: Settings,
): Promise<Work<MailboxRow>> {
  const mailbox = await getMailbox(db);
  try {
    const password = passwordOf(settings, mailbox);
    await trySignIn(settings, { ...mailbox, password });
    return revise(() => healthy);
  } catch (error) {
    return revise(() => healthAfter(error));
  }
}
