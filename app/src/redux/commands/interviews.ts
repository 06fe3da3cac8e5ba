import { blankInterview } from '@deskhand/core';
import { i18n } from '../../i18n';
import type { Records } from '../slice/cacheSlice';
import { getDisplayNames } from './pipeline';
import type { CommandRules } from './rule';

function getCandidateNames(
  view: Records,
  id: string,
): ReturnType<typeof getDisplayNames> {
  const candidateId = view.interview[id]?.candidateId;
  return getDisplayNames(
    Object.values(view.application).find(
      card => card.candidateId === candidateId,
    )?.candidate,
  );
}

export const interviewCommands: CommandRules = {
  bookInterview: {
    replay(view, { body, memberId, agency }) {
      const { id = '', applicationId, ...fields } = body;
      const card = view.application[applicationId];
      if (card) {
        view.interview[id] ??= {
          ...blankInterview,
          ...fields,
          entity: 'interview',
          id,
          agencyId: agency.id,
          version: 0,
          jobId: card.jobId,
          candidateId: card.candidateId,
          ownerId: memberId,
          deletedAt: null,
        };
      }
    },
    describe: (view, { body }) =>
      i18n.t(
        'interviews.commands.book',
        getDisplayNames(view.application[body.applicationId]?.candidate),
      ),
  },
  updateInterview: {
    replay(view, { params, body }) {
      Object.assign(view.interview[params.id] ?? {}, body);
    },
    describe: (view, { params }) =>
      i18n.t('interviews.commands.change', getCandidateNames(view, params.id)),
  },
  // A rejected cancellation stays in the outbox, because the guests have not been notified.
  cancelInterview: {
    replay(view, { params }) {
      delete view.interview[params.id];
    },
    describe: () => i18n.t('interviews.commands.cancel'),
  },
};
