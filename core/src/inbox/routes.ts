import * as z from 'zod';
import { listOf, nothingSchema, pageQueryFields } from '../api/lists';
import { defineRoutes } from '../api/route';
import { candidateSchema } from '../candidates/candidate';
import { fileRefSchema } from '../records/fileRef';
import { jobSchema } from '../jobs/job';
import { idField } from '../records/fields';
import { parsedResumeSchema } from '../resumes/parsedResume';
import { fullEmailSchema, personTypeSchema } from './email';
import { newResumeSchema } from './newResume';
import { linkedPersonSchema, threadFilters, threadSchema } from './thread';

export const inboxRoutes = defineRoutes({
  listThreads: {
    summary:
      "The inbox, latest first; with recordId, all of one record's threads",
    method: 'GET',
    path: '/inbox/threads',
    access: 'member',
    query: z.object({
      ...pageQueryFields,
      filter: z.enum(threadFilters).default('all'),
      recordId: idField().optional(),
    }),
    response: listOf(threadSchema),
  },
  getThread: {
    summary: 'A thread with its messages, oldest first',
    method: 'GET',
    path: '/inbox/threads/:id',
    access: 'member',
    response: z.object({
      id: z.string(),
      thread: threadSchema,
      messages: z.array(fullEmailSchema),
      /** Everyone who has the sender's address. */
      senderMatches: z.array(linkedPersonSchema),
    }),
  },
  updateThread: {
    summary: 'Mark a thread read or unread for the caller, or archive it',
    method: 'PATCH',
    path: '/inbox/threads/:id',
    access: 'member',
    body: z.object({ unread: z.boolean(), archived: z.boolean() }).partial(),
    response: threadSchema,
  },
  linkThread: {
    summary: "Link the messages of a thread's sender to a candidate or contact",
    method: 'POST',
    path: '/inbox/threads/:id/link',
    access: 'member',
    body: z.object({ recordType: personTypeSchema, recordId: idField() }),
    response: threadSchema,
  },
  unlinkThread: {
    summary: "Take a thread's messages off a candidate or contact",
    method: 'POST',
    path: '/inbox/threads/:id/unlink',
    access: 'member',
    body: z.object({ recordType: personTypeSchema, recordId: idField() }),
    response: threadSchema,
  },
  getEmail: {
    summary: 'One message',
    method: 'GET',
    path: '/emails/:id',
    access: 'member',
    response: fullEmailSchema,
  },
  listNewResumes: {
    summary: 'The resumes that wait to be saved or dismissed, oldest first',
    method: 'GET',
    path: '/new-resumes',
    access: 'member',
    query: z.object(pageQueryFields),
    response: listOf(newResumeSchema).extend({ total: z.number() }),
  },
  dismissNewResume: {
    summary: 'Take a resume off the waiting list; the file stays',
    method: 'DELETE',
    path: '/new-resumes/:id',
    access: 'member',
    response: nothingSchema,
  },
  restoreNewResume: {
    summary: 'Put a dismissed resume back on the waiting list',
    method: 'POST',
    path: '/new-resumes/:id/restore',
    access: 'member',
    body: z.object({ emailId: idField().nullish() }),
    response: nothingSchema,
  },
  getResumeReview: {
    summary:
      'What is known of a resume: its fields, its mail, a likely job and a likely duplicate',
    method: 'GET',
    path: '/files/:id/review',
    access: 'member',
    query: z.object({ emailId: idField().optional() }),
    response: z.object({
      file: fileRefSchema,
      /** Null until the file has been read, and if it cannot be. */
      resume: parsedResumeSchema.nullable(),
      email: fullEmailSchema.nullable(),
      suggestedJob: jobSchema.nullable(),
      knownCandidate: candidateSchema.nullable(),
    }),
  },
});
