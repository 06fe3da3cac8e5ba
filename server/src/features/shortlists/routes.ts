import { maxPageSize, type shortlistRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { listUpcomingInterviews } from '../interviews/queries';
import { getRecord } from '../records/lookup';
import { sendShortlist } from './sending';

export const shortlistHandlers: Handlers<typeof shortlistRoutes> = {
  sendShortlist: ({ write, member, params, body }) =>
    write(tx => sendShortlist(tx, member, params.id, body)),
  async getClientActivity({ db, params, services }) {
    const { id: jobId, clientId } = await getRecord(db, 'job', params.id);
    const contacts = await db.list('contacts', { clientId });
    return {
      submissions: await db.list('submissions', { jobId }),
      interviews: await listUpcomingInterviews(
        db,
        { jobId },
        services.clock.now(),
      ),
      contacts: contacts
        .filter(contact => !contact.deletedAt)
        .slice(0, maxPageSize),
    };
  },
};
