import type { agencyRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { createAgency, joinAgency } from './service';

export const agencyHandlers: Handlers<typeof agencyRoutes> = {
  createAgency: ({ body, ...newcomer }) => createAgency(newcomer, body),
  joinAgency: ({ body, ...newcomer }) => joinAgency(newcomer, body),
};
