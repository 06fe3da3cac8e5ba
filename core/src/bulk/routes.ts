import * as z from 'zod';
import { defineRoutes } from '../api/route';
import { candidatePatchSchema } from '../candidates/candidate';
import { templateFieldsSchema } from '../mail/template';
import { distinct, idField } from '../records/fields';
import { ownerField } from '../records/record';
import { searchCriteriaSchema } from '../search/criteria';
import { findUnfillable } from '../triggers/trigger';

/** Small enough that a teammate's move never waits long behind a batch. */
export const bulkBatchSize = 50;
/** Changing this many and undoing it stays within a member's requests for one minute. */
export const maxSelectedMatches = 25_000;

const bulkChangeSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.enum(['tag', 'untag']),
    tags: candidatePatchSchema.shape.tags.unwrap(),
  }),
  z.object({ action: z.literal('assign'), ownerId: ownerField }),
  z.object({ action: z.enum(['delete', 'restore']) }),
]);

const bulkBatchSchema = z.object({
  candidateIds: z
    .array(idField())
    .min(1, 'Choose a candidate')
    .max(bulkBatchSize, `Send up to ${bulkBatchSize} candidates at a time`),
  change: bulkChangeSchema,
});

export const maxBulkEmailRecipients = 200;

export const bulkEmailSchema = z
  .object({
    candidateIds: z
      .array(idField())
      .min(1, 'Choose a candidate')
      .max(
        maxBulkEmailRecipients,
        `Email up to ${maxBulkEmailRecipients} candidates at a time`,
      )
      .overwrite(distinct),
    /** Fills the job's and the client's placeholders. */
    jobId: idField().nullish(),
    subject: templateFieldsSchema.shape.subject,
    bodyText: templateFieldsSchema.shape.body,
  })
  .superRefine((mail, context) => {
    for (const field of ['subject', 'bodyText'] as const) {
      const name = findUnfillable(
        { subject: '', body: mail[field] },
        { hasJob: Boolean(mail.jobId) },
      );
      if (name) {
        context.addIssue({
          code: 'custom',
          path: [field],
          message: name.startsWith('contact.')
            ? `Remove {{${name}}}, which is for contacts`
            : `Choose a job, or remove {{${name}}}`,
        });
      }
    }
  });

export type BulkChange = z.infer<typeof bulkChangeSchema>;
export type BulkBatch = z.infer<typeof bulkBatchSchema>;

export const bulkRoutes = defineRoutes({
  listMatchingCandidates: {
    summary: `The ids of the first ${maxSelectedMatches} candidates that a search finds`,
    method: 'GET',
    path: '/search/candidate-ids',
    access: 'member',
    query: searchCriteriaSchema.omit({ type: true }),
    response: z.object({ candidateIds: z.array(z.string()) }),
  },
  emailCandidates: {
    summary:
      'Send each candidate their own copy of a message, with its placeholders filled',
    method: 'POST',
    path: '/candidate-emails',
    access: 'member',
    body: bulkEmailSchema,
    response: z.object({
      queued: z.number(),
      skipped: z.array(
        z.object({
          candidateId: z.string(),
          name: z.string().nullable(),
          reason: z.string(),
        }),
      ),
    }),
  },
  changeCandidates: {
    summary: 'Tag, untag, assign, delete or restore a batch of candidates',
    method: 'POST',
    path: '/candidate-batches',
    access: 'member',
    body: bulkBatchSchema,
    response: z.object({
      changed: z.number(),
      /** The batches that take this one back. */
      undo: z.array(bulkBatchSchema),
    }),
  },
});
