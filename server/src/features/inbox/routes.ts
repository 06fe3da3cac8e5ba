import type { inboxRoutes } from '@deskhand/core';
import { threadShownTo } from '../../db/tables/inbox';
import type { Handlers } from '../../http/handlers';
import { linkThread, unlinkThread } from './linking';
import {
  dismissNewResume,
  listNewResumes,
  restoreNewResume,
} from './newResumes';
import { listThreads, showThread, withAttachments } from './queries';
import { showReview } from './review';
import { getEmail, markThread } from './threads';

export const inboxHandlers: Handlers<typeof inboxRoutes> = {
  listThreads: ({ db, member, query }) => listThreads(db, member, query),
  getThread: ({ db, member, params }) => showThread(db, member, params.id),
  updateThread: ({ write, member, params, body }) =>
    write(async tx =>
      threadShownTo(await markThread(tx, params.id, member.id, body), member),
    ),
  linkThread: ({ write, member, params, body }) =>
    write(async tx =>
      threadShownTo(await linkThread(tx, params.id, body), member),
    ),
  unlinkThread: ({ write, member, params, body }) =>
    write(async tx =>
      threadShownTo(await unlinkThread(tx, params.id, body), member),
    ),
  getEmail: async ({ db, params }) =>
    withAttachments(db, await getEmail(db, params.id)),
  listNewResumes: ({ db, query }) => listNewResumes(db, query),
  dismissNewResume: ({ write, params }) =>
    write(tx => dismissNewResume(tx, params.id)),
  restoreNewResume: ({ write, params, body }) =>
    write(tx => restoreNewResume(tx, params.id, body.emailId)),
  getResumeReview: ({ db, params, query }) =>
    showReview(db, params.id, query.emailId),
};
