import * as z from 'zod';
import { syncedFields } from '../records/record';

/** A candidate submitted to a client for a job. Retained after the application is removed, as evidence in fee disputes. */
export const submissionSchema = z.object({
  ...syncedFields('submission'),
  jobId: z.string(),
  candidateId: z.string(),
  clientId: z.string(),
  contactIds: z.array(z.string()),
  memberId: z.string(),
  /** The shortlist's mail, and its thread. */
  emailId: z.string(),
  /** The version of the resume that went with it, if one did. */
  resumeId: z.string().nullable(),
  resumeName: z.string().nullable(),
  /** Null until the SMTP server accepts the email. */
  sentAt: z.string().nullable(),
});

export type Submission = z.infer<typeof submissionSchema>;
