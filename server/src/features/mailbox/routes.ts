import { mailboxSchema, type mailboxRoutes } from '@deskhand/core';
import type { MailboxRow } from '../../db/tables/mailbox';
import type { Work } from '../../db/write';
import type { Handlers, MemberContext, Result } from '../../http/handlers';
import { findMailbox, getMailbox } from './account';
import { reachBack } from './position';
import { prepareCheck, prepareConnection, revise } from './service';

type Answer = Result<'connectMailbox'>;

async function saveAndReconnect(
  { db, write, services }: MemberContext<Answer>,
  work: Work<MailboxRow | null>,
): Promise<Answer> {
  // Parsed here, or the receipt would keep the sealed password.
  const answer = await write(async tx => ({
    mailbox: mailboxSchema.nullable().parse(await work(tx)),
  }));
  services.mailboxes.reconnect(db.agency.id);
  return answer;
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
      revise((mailbox, now) => reachBack(mailbox, now, context.body.olderDays)),
    ),

  dismissOversizedMail: context =>
    saveAndReconnect(
      context,
      revise(({ missed }) => ({
        missed: missed.filter(({ reason }) => reason !== 'too_large'),
      })),
    ),

  disconnectMailbox: context =>
    saveAndReconnect(context, async tx => {
      await tx.remove('mailboxes', (await getMailbox(tx)).id);
      return null;
    }),
};
