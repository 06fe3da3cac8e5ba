import type { leavingRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { deleteAccount } from './deleteAccount';
import { removeMember } from './removeMember';

export const offboardingHandlers: Handlers<typeof leavingRoutes> = {
  removeMember: ({ write, params, query }) =>
    write(tx => removeMember(tx, params.id, query.handOverTo)),

  async deleteAccount({ backend, caller, body }) {
    await deleteAccount(backend, caller, body);
    return {};
  },
};
