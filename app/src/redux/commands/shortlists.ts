import { i18n } from '../../i18n';
import type { Records } from '../slice/cacheSlice';
import { addUnsentEmail } from './mail';
import type { CommandRules, Made } from './rule';

function replayShortlist(view: Records, command: Made<'sendShortlist'>): void {
  const {
    id: emailId = '',
    contactIds,
    cards,
    subject,
    bodyText,
  } = command.body;
  const job = view.job[command.params.id];
  if (!job || view.email[emailId]) {
    return;
  }
  addUnsentEmail(view, {
    ...command,
    params: {},
    body: {
      id: emailId,
      to: contactIds.flatMap(id => view.contact[id]?.email ?? []),
      cc: [],
      subject,
      bodyText,
      attachmentIds: [],
      about: { recordType: 'contact', recordId: contactIds[0] ?? '' },
    },
  });
  for (const { applicationId } of cards) {
    const id = `${emailId} ${applicationId}`;
    view.submission[id] = {
      entity: 'submission',
      id,
      agencyId: command.agency.id,
      version: 0,
      jobId: job.id,
      candidateId: view.application[applicationId]?.candidateId ?? '',
      clientId: job.clientId,
      contactIds,
      memberId: command.memberId,
      emailId,
      resumeId: null,
      resumeName: null,
      sentAt: null,
    };
  }
}

export const shortlistCommands: CommandRules = {
  sendShortlist: {
    replay: replayShortlist,
    describe: (_view, { body }) =>
      i18n.t('mail.commands.send', { subject: body.subject }),
  },
  emailCandidates: {
    // No optimistic update: the server decides which candidates are skipped.
    replay: () => undefined,
    describe: (_view, { body }) =>
      i18n.t('bulk.email.title', { count: body.candidateIds.length }),
  },
};
