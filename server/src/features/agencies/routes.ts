import type { agencyRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { getAgencyChoices } from './choices';
import { getFirstSteps } from './firstSteps';
import { createAgency, joinAgency } from './service';
import { serializeMembership } from '../members/serializeMembership';

export const agencyHandlers: Handlers<typeof agencyRoutes> = {
  createAgency: ({ body, ...newcomer }) => createAgency(newcomer, body),
  joinAgency: ({ body, ...newcomer }) => joinAgency(newcomer, body),
  updateAgency: ({ write, member, services, body }) =>
    write(async tx => {
      await tx.updateAgency(body);
      return serializeMembership(services.settings, {
        member,
        agency: tx.agency,
      });
    }),
  getAgencyChoices: async () => getAgencyChoices(),
  getFirstSteps: ({ db }) => getFirstSteps(db),
};
