import type { interviewRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { returnAddress } from '../outgoing/addresses';
import { listInterviews } from './queries';
import { bookInterview, cancelInterview, updateInterview } from './service';

export const interviewHandlers: Handlers<typeof interviewRoutes> = {
  listInterviews: ({ db, query, services }) =>
    listInterviews(db, query, services.clock.now()),
  bookInterview: ({ write, member, services, body }) =>
    write(async tx => {
      const organizerAddress = await returnAddress(tx, services.settings);
      return bookInterview(tx, { ownerId: member.id, organizerAddress }, body);
    }),
  updateInterview: ({ write, params, body }) =>
    write(tx => updateInterview(tx, params.id, body)),
  cancelInterview: ({ write, params }) =>
    write(tx => cancelInterview(tx, params.id)),
};
