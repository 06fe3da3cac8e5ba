import * as z from 'zod';
import { listOf, nothingSchema, pageQueryFields } from '../api/lists';
import { defineRoutes } from '../api/route';
import { candidateSchema } from '../candidates/candidate';
import { idField } from '../records/fields';
import { choiceFields } from './merging';

const otherId = idField('Choose the other candidate');

const duplicatePairSchema = z.object({
  /** The one that was added first. */
  candidate: candidateSchema,
  other: candidateSchema,
  shared: z.array(z.enum(['email', 'phone', 'nameAndEmployer'])),
});

export type DuplicatePair = z.infer<typeof duplicatePairSchema>;

export const duplicateRoutes = defineRoutes({
  listDuplicates: {
    summary: 'Candidates who share an email, a phone, or a name and employer',
    method: 'GET',
    path: '/duplicates',
    access: 'member',
    query: z.object(pageQueryFields),
    response: listOf(duplicatePairSchema).extend({ total: z.number() }),
  },
  markDifferent: {
    summary: 'Say that two candidates are different people, or take that back',
    method: 'POST',
    path: '/candidates/:id/different',
    access: 'member',
    body: z.object({ otherId, different: z.boolean().default(true) }),
    response: nothingSchema,
  },
  mergeCandidates: {
    summary:
      'Merge another candidate into this one, using theirs for the fields in `take`',
    method: 'POST',
    path: '/candidates/:id/merge',
    access: 'member',
    body: z.object({
      otherId,
      take: z.array(z.enum(choiceFields)).max(choiceFields.length).default([]),
    }),
    response: candidateSchema,
  },
  getLatestMerge: {
    summary: 'The latest merge into this candidate, while it can be undone',
    method: 'GET',
    path: '/candidates/:id/merge',
    access: 'member',
    response: z.object({
      merge: z
        .object({
          otherId: z.string(),
          otherName: z.string(),
          mergedBy: z.string().nullable(),
          daysLeft: z.number(),
        })
        .nullable(),
    }),
  },
  undoMerge: {
    summary: 'Undo the latest merge into this candidate',
    method: 'POST',
    path: '/candidates/:id/undo-merge',
    access: 'member',
    body: z.object({ otherId }),
    response: z.object({ candidate: candidateSchema, other: candidateSchema }),
  },
});
