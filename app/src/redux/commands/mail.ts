import { describePerson, withSignature } from '@deskhand/core';
import { i18n } from '../../i18n';
import type { Records } from '../slice/cacheSlice';
import type { CommandRules, Made } from './rule';

export function addUnsentEmail(
  view: Records,
  { body, at, memberId, agency }: Made<'sendEmail'>,
): void {
  const { id = '', to, cc, subject, attachmentIds } = body;
  const threadId = body.threadId ?? id;
  const { name = '', signature = '' } = view.member[memberId] ?? {};
  const shared = { agencyId: agency.id, version: 0, subject, automatic: false };
  view.email[id] ??= {
    ...shared,
    entity: 'email',
    id,
    threadId,
    direction: 'out',
    status: 'queued',
    failure: null,
    reached: null,
    authorId: memberId,
    from: '',
    fromName: name,
    replyTo: null,
    to,
    cc,
    bodyText: withSignature(body.bodyText, signature),
    attachmentIds,
    hasInvitation: false,
    decoded: 'fully',
    automaticKind: null,
    linkedRecordType: null,
    linkedRecordId: null,
    providerId: null,
    createdAt: at,
    // Far past any position that the server gives, so it stands last in its thread.
    position: Date.parse(at),
  };
  const { about } = body;
  const person = about && view[about.recordType][about.recordId];
  const links = person ? [describePerson(person)] : [];
  view.thread[threadId] ??= {
    ...shared,
    entity: 'thread',
    id: threadId,
    from: to[0] ?? '',
    fromName: links[0]?.name ?? '',
    lastAt: at,
    messageCount: 1,
    alertedAt: null,
    unread: false,
    archived: false,
    hasResume: false,
    links,
    authorIds: [memberId],
  };
}

const named = (subject: string | undefined): { subject: string } => ({
  subject: subject || i18n.t('inbox.noSubject'),
});

export const mailCommands: CommandRules = {
  sendEmail: {
    replay: addUnsentEmail,
    describe: (_view, { body }) =>
      i18n.t('mail.commands.send', named(body.subject)),
  },
  retryEmail: {
    replay(view, { params }) {
      const email = view.email[params.id];
      if (email?.status === 'failed') {
        Object.assign(email, { status: 'queued', failure: null });
      }
    },
    describe: (view, { params }) =>
      i18n.t('mail.commands.retry', named(view.email[params.id]?.subject)),
    whenRefused: () => i18n.t('mail.commands.retryRefused'),
  },
  discardEmail: {
    replay(view, { params }) {
      const email = view.email[params.id];
      // A queued message stays on show until the server has really stopped it.
      if (email?.status !== 'failed') {
        return;
      }
      if (email.reached) {
        email.status = 'sent';
      } else {
        delete view.email[params.id];
      }
    },
    describe: () => i18n.t('mail.commands.discard'),
    whenRefused: () => i18n.t('mail.commands.discardRefused'),
  },
  clearBounce: {
    replay(view, { params }) {
      delete view.bounce[params.id];
    },
    describe: () => i18n.t('mail.bounce.clear'),
    whenRefused: () => i18n.t('mail.bounce.clearRefused'),
  },
};
