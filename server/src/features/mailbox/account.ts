import { loginKey, type MailboxLogin } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { MailboxRow } from '../../db/tables/mailbox';
import { notFound } from '../../errors';
import { seal, unseal } from '../../secrets';
import type { Settings } from '../../settings';
import { LostKeyError } from './trouble';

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

export function passwordOf(settings: Settings, mailbox: MailboxRow): string {
  const purpose = mailbox.agencyId + loginKey(mailbox);
  const password = unseal(settings, purpose, mailbox.sealedPassword);
  if (password === undefined) {
    throw new LostKeyError();
  }
  return password;
}
