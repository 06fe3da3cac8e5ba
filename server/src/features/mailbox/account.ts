import { loginKey, type MailboxLogin } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { MailboxRow } from '../../db/tables/mailbox';
import { notFound } from '../../errors';
import { seal, unseal } from '../../crypto/secrets';
import type { Settings } from '../../settings';
import { LostKeyError } from './connectionErrors';

export async function findMailbox(db: AgencyDb): Promise<MailboxRow | null> {
  const [mailbox = null] = await db.list('mailboxes');
  return mailbox;
}

export async function getMailbox(db: AgencyDb): Promise<MailboxRow> {
  const mailbox = await findMailbox(db);
  if (!mailbox) {
    throw notFound('No mailbox is connected.');
  }
  return mailbox;
}

export function sealPassword(
  settings: Settings,
  agencyId: string,
  login: MailboxLogin & { password: string },
): string {
  return seal(settings, agencyId + loginKey(login), login.password);
}

/** Returns undefined if the password was encrypted with a different key. */
export function findPassword(
  settings: Settings,
  mailbox: MailboxRow,
): string | undefined {
  const purpose = mailbox.agencyId + loginKey(mailbox);
  return unseal(settings, purpose, mailbox.sealedPassword);
}

export function decryptPassword(
  settings: Settings,
  mailbox: MailboxRow,
): string {
  const password = findPassword(settings, mailbox);
  if (password === undefined) {
    throw new LostKeyError();
  }
  return password;
}
