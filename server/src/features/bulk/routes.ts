import { maxSelectedMatches, type bulkRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { listSearchMatches } from '../search/service';
import { emailCandidates } from './bulkEmail';
import { changeCandidates } from './service';

export const bulkHandlers: Handlers<typeof bulkRoutes> = {
  async listMatchingCandidates({ db, query }) {
    const matches = await listSearchMatches(
      db,
      { ...query, type: 'candidates' },
      maxSelectedMatches,
    );
    return { candidateIds: matches.map(({ id }) => id) };
  },
  emailCandidates: ({ write, member, body }) =>
    write(tx => emailCandidates(tx, member, body)),
  changeCandidates: ({ write, body }) =>
    write(tx => changeCandidates(tx, body)),
};
