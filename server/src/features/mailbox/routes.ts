import { mailboxSchema, type mailboxRoutes } from '@deskhand/core';
import type { MailboxRow } from '../../db/tables/mailbox';
import type { Work } from '../../db/write';
import type { Handlers, MemberContext, Result } from '../../http/handlers';
import { findMailbox, getMailbox } from './account';
import { reachBack } from './position';
import { prepareCheck, prepareConnection, reviseMailbox } from './service';

type MailboxResponse = Result<'connectMailbox'>;

async function saveAndReconnect(
  { write, services }: MemberContext<MailboxResponse>,
  work: Work<MailboxRow | null>,
): Promise<MailboxResponse> {
  // Parsed here, or the receipt would keep the sealed password.
  const response = await write(async tx => ({
    mailbox: mailboxSchema.nullable().parse(await work(tx)),
  }));
  await services.mailboxes.refreshLeases();
  return response;
}

export const mailboxHandlers: Handlers<typeof mailboxRoutes> = {
  getMailbox: async ({ db, services }) => ({
    mailbox: await findMailbox(db),
    canForward: services.settings.inboundDomainIsSet,
  }),

  connectMailbox: async context => {
    const { db, services, body } = context;
    const work = await prepareConnection(db, services.settings, body);
    return saveAndReconnect(context, work);
  },

  checkMailbox: async context => {
    const work = await prepareCheck(context.db, context.services.settings);
    return saveAndReconnect(context, work);
  },

  fetchOlderMail: context =>
    saveAndReconnect(
      context,
      reviseMailbox((mailbox, now) =>
        reachBack(mailbox, now, context.body.olderDays),
      ),
    ),

  dismissOversizedMail: context =>
    saveAndReconnect(
      context,
      reviseMailbox(({ missed }) => ({
        missed: missed.filter(({ reason }) => reason !== 'too_large'),
      })),
    ),

  disconnectMailbox: context =>
    saveAndReconnect(context, async tx => {
      await tx.remove('mailboxes', (await getMailbox(tx)).id);
      return null;
    }),
};
