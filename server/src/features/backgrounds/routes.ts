import type { backgroundRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { getBackgrounds, listCandidateApplications } from './service';

export const backgroundHandlers: Handlers<typeof backgroundRoutes> = {
  listCandidateApplications: ({ db, params }) =>
    listCandidateApplications(db, params.id),
  getBackgrounds: ({ db, query }) => getBackgrounds(db, query.candidateIds),
};
