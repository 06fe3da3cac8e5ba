import * as z from 'zod';
import { listOf, pageQueryFields } from '../api/lists';
import { defineRoutes } from '../api/route';
import { fileRefSchema } from '../records/fileRef';
import { line } from '../records/fields';
import { recordRoutes } from '../records/recordRoutes';
import {
  candidatePatchSchema,
  candidateSchema,
  newCandidateSchema,
  termFields,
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
  getCandidateOverview: {
    summary: 'The candidate that a duplicate warning names, even if deleted',
    method: 'GET',
    path: '/candidates/:id/overview',
    access: 'member',
    response: z.object({ candidate: candidateSchema, jobCount: z.number() }),
  },
  listTerms: {
    summary: "The agency's skills or tags that start with `q`, most used first",
    method: 'GET',
    path: '/terms',
    access: 'member',
    query: z.object({
      field: z.enum(termFields),
      q: line().optional(),
      limit: pageQueryFields.limit,
    }),
    response: listOf(z.object({ label: z.string(), uses: z.number() })),
  },
  listResumes: {
    summary: "A candidate's resumes: the current one, then earlier versions",
    method: 'GET',
    path: '/candidates/:id/resumes',
    access: 'member',
    response: listOf(fileRefSchema),
  },
  removeResume: {
    summary:
      'Take a resume off a candidate; the newest one left becomes current',
    method: 'DELETE',
    path: '/candidates/:id/resumes/:fileId',
    access: 'member',
    response: candidateSchema,
  },
});
