import { defineRoutes } from '../api/route';
import { recordRoutes } from '../records/recordRoutes';
import {
  candidatePatchSchema,
  candidateSchema,
  newCandidateSchema,
} from './candidate';

const standard = recordRoutes(
  'candidate',
  candidateSchema,
  newCandidateSchema,
  candidatePatchSchema,
);

export const candidateRoutes = defineRoutes({
  createCandidate: standard.create,
  getCandidate: standard.get,
  updateCandidate: standard.update,
  deleteCandidate: standard.delete,
  restoreCandidate: standard.restore,
});
