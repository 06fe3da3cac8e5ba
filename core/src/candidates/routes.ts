import { listOf } from '../api/lists';
import { defineRoutes } from '../api/route';
import { fileRefSchema } from '../files/fileRef';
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
  listResumes: {
    summary: "A candidate's resumes: the current one, then earlier versions",
    method: 'GET',
    path: '/candidates/:id/resumes',
    access: 'member',
    response: listOf(fileRefSchema),
  },
});
