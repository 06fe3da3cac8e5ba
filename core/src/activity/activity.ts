import * as z from 'zod';
import { jobStatusSchema } from '../jobs/status';
import { recordTypeSchema } from '../records/record';

const activityKinds = [
  'email_sent',
  'email_received',
  'email_skipped',
  'record_created',
  'record_updated',
  'record_deleted',
  'record_restored',
  'record_merged',
  'merge_undone',
  'record_exported',
  'record_erased',
  'records_imported',
  'import_undone',
  'records_exported',
  'added_to_job',
  'removed_from_job',
  'stage_moved',
  'move_undone',
  'move_overtaken',
  'sent_to_client',
  'interview_booked',
  'interview_moved',
  'interview_cancelled',
  'note_added',
  'call_logged',
  'resume_added',
  'job_status_changed',
] as const;

/** What happened, beyond its kind. Each kind uses a few of these. */
const activityDetailSchema = z
  .object({
    changes: z.array(
      z.object({ field: z.string(), from: z.unknown(), to: z.unknown() }),
    ),
    status: jobStatusSchema,
    applicationId: z.string(),
    stageId: z.string(),
    stageName: z.string(),
    reason: z.string().nullable(),
    /** Where a card stood before a move, which is what Undo puts back. */
    previous: z.object({
      stageId: z.string(),
      movedAt: z.string(),
      movedBy: z.string().nullable(),
      moveId: z.string().nullable(),
      reason: z.string().nullable(),
      /** Set when the move filled the job. */
      jobStatus: jobStatusSchema.optional(),
    }),
    startsAt: z.string(),
    noteId: z.string(),
    outcome: z.string(),
    fileName: z.string(),
    /** What an import or export held, and how many. */
    records: z.enum([
      'candidates',
      'contacts',
      'clients',
      'jobs',
      'resumes',
      'activity',
      'agency',
    ]),
    count: z.number(),
    threadId: z.string(),
    subject: z.string(),
  })
  .partial();

export const activitySchema = z.object({
  id: z.string(),
  agencyId: z.string(),
  /** Null for what nobody on the team did, such as mail arriving. */
  memberId: z.string().nullable(),
  kind: z.enum(activityKinds),
  recordType: recordTypeSchema.nullable(),
  recordId: z.string().nullable(),
  /** Null once the record has been purged. */
  recordName: z.string().nullable(),
  jobId: z.string().nullable(),
  jobTitle: z.string().nullable(),
  detail: activityDetailSchema,
  at: z.string(),
});

export type Activity = z.infer<typeof activitySchema>;

export const tallies = [
  'emailsSent',
  'candidatesAdded',
  'stageMoves',
  'notes',
  'calls',
  'resumesSent',
  'placements',
] as const;
export type Tally = (typeof tallies)[number];

export const talliesSchema = z.object({
  emailsSent: z.number(),
  candidatesAdded: z.number(),
  stageMoves: z.number(),
  notes: z.number(),
  calls: z.number(),
  resumesSent: z.number(),
  placements: z.number(),
});
