import type { candidateRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { getRecord } from '../records/lookup';
import { getOverview } from './duplicates';
import { candidates } from './repository';
import { listResumes } from './resumes';
import { createCandidate, removeResume, updateCandidate } from './service';
import { listTerms } from './terms';

export const candidateHandlers: Handlers<typeof candidateRoutes> = {
  createCandidate: ({ write, body }) => write(tx => createCandidate(tx, body)),
  getCandidate: ({ db, params }) => getRecord(db, 'candidate', params.id),
  updateCandidate: ({ write, params, body }) =>
    write(tx => updateCandidate(tx, params.id, body)),
  deleteCandidate: ({ write, params }) =>
    write(tx => candidates.delete(tx, params.id)),
  restoreCandidate: ({ write, params }) =>
    write(tx => candidates.restore(tx, params.id)),
  getCandidateOverview: ({ db, params }) => getOverview(db, params.id),
  listTerms: async ({ db, query }) => ({
    items: await listTerms(db, query),
    nextCursor: null,
  }),
  listResumes: async ({ db, params }) => ({
    items: await listResumes(db, await getRecord(db, 'candidate', params.id)),
    nextCursor: null,
  }),
  removeResume: ({ write, params }) => write(tx => removeResume(tx, params)),
};
