import * as z from 'zod';
import { candidateSchema } from '../candidates/candidate';

/** A field with less confidence than this is shown in amber for review. */
export const reviewThreshold = 0.5;

const confidence = z.number().min(0).max(1);

const parsedValuesSchema = candidateSchema
  .pick({
    email: true,
    phone: true,
    title: true,
    location: true,
    employer: true,
    otherEmails: true,
    otherPhones: true,
    links: true,
    skills: true,
    languages: true,
    employments: true,
    education: true,
  })
  .extend({
    firstName: z.string().nullable(),
    lastName: z.string().nullable(),
  });

export type ParsedFieldName = keyof z.infer<typeof parsedValuesSchema>;

export const parsedResumeSchema = parsedValuesSchema.extend({
  fileId: z.string(),
  confidence,
  /** An entry for each field that was found; `source` is the line that it came from. */
  fields: z.partialRecord(
    parsedValuesSchema.keyof(),
    z.object({ confidence, source: z.string() }),
  ),
});

export type ParsedResume = z.infer<typeof parsedResumeSchema>;
