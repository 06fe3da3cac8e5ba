import * as z from 'zod';
import { countryField } from '../accounts/agency';
import type { FieldErrors } from '../api/errors';
import { skillsField } from '../candidates/candidate';
import { clientField } from '../clients/client';
import {
  clearableText,
  currencyField,
  idField,
  line,
  orBlank,
  paragraphs,
  requiredLine,
} from '../records/fields';
import {
  newRecordFields,
  ownerField,
  recordFields,
  syncedFields,
} from '../records/record';
import { jobStatusSchema } from './status';

export const employmentTypes = [
  'full_time',
  'part_time',
  'contract',
  'temp',
] as const;
export const salaryPeriods = ['year', 'month', 'day', 'hour'] as const;
export const workplaces = ['on_site', 'hybrid', 'remote'] as const;
export const maxOpenings = 10_000;

export const jobSchema = z.object({
  ...syncedFields('job'),
  ...recordFields,
  clientId: z.string(),
  clientName: z.string(),
  title: z.string(),
  location: z.string(),
  workplace: z.enum(workplaces),
  city: z.string(),
  region: z.string(),
  postcode: z.string(),
  country: z.string().nullable(),
  employmentType: z.enum(employmentTypes),
  salaryMin: z.number().nullable(),
  salaryMax: z.number().nullable(),
  salaryPeriod: z.enum(salaryPeriods),
  currency: z.string(),
  description: z.string(),
  skills: z.array(z.string()),
  openings: z.number(),
  status: jobStatusSchema,
  publishToWebsite: z.boolean(),
  postToBoards: z.boolean(),
  /** Whether the public may know who the client is. */
  namesClient: z.boolean(),
  /** The number of cards in each stage, by the stage's id. */
  stageCounts: z.record(z.string(), z.number()),
});

export type Job = z.infer<typeof jobSchema>;

const salary = z.number().min(0).max(2_000_000_000).nullable();
const essentials = {
  title: requiredLine('Title required'),
  clientId: clientField,
};

const jobTermsSchema = z.object({
  location: clearableText(line()),
  workplace: z.enum(workplaces),
  city: clearableText(line()),
  region: clearableText(line()),
  postcode: clearableText(line(20)),
  country: orBlank(countryField),
  employmentType: z.enum(employmentTypes),
  salaryMin: salary,
  salaryMax: salary,
  salaryPeriod: z.enum(salaryPeriods),
  currency: currencyField,
  description: clearableText(paragraphs(20_000)),
  skills: skillsField,
  openings: z.number().int().min(1).max(maxOpenings),
  publishToWebsite: z.boolean(),
  postToBoards: z.boolean(),
  namesClient: z.boolean(),
});

/** What a new job holds in the fields that were left out. */
export function blankJob(
  currency: string,
): z.infer<typeof jobTermsSchema> & Pick<Job, 'status' | 'stageCounts'> {
  return {
    location: '',
    workplace: 'on_site',
    city: '',
    region: '',
    postcode: '',
    country: null,
    employmentType: 'full_time',
    salaryMin: null,
    salaryMax: null,
    salaryPeriod: 'year',
    currency,
    description: '',
    skills: [],
    openings: 1,
    status: 'draft',
    publishToWebsite: false,
    postToBoards: false,
    namesClient: false,
    stageCounts: {},
  };
}

export const jobPatchSchema = z
  .object({ ...essentials, ...jobTermsSchema.shape, ownerId: ownerField })
  .partial();

export const newJobSchema = jobPatchSchema.extend({
  ...newRecordFields,
  ...essentials,
  /** A job whose unplaced cards are copied into this one. */
  candidatesFrom: idField().optional(),
});

/** `amount` must be an integer when `period` is year or month, and may have two decimal places otherwise. */
function validateAmount(
  amount: number,
  period: Job['salaryPeriod'],
): string | undefined {
  if (period === 'year' || period === 'month') {
    return Number.isInteger(amount)
      ? undefined
      : 'Enter a whole number, or choose pay by the hour or day';
  }
  return Number(amount.toFixed(2)) === amount
    ? undefined
    : 'Keep this to two decimal places';
}

/** The rules across a job's fields. */
export function checkJob({
  salaryMin,
  salaryMax,
  salaryPeriod,
}: Pick<Job, 'salaryMin' | 'salaryMax' | 'salaryPeriod'>): FieldErrors {
  const minError = validateAmount(salaryMin ?? 0, salaryPeriod);
  const maxError =
    salaryMin !== null && salaryMax !== null && salaryMax < salaryMin
      ? "Maximum can't be below minimum"
      : validateAmount(salaryMax ?? 0, salaryPeriod);
  return {
    ...(minError && { salaryMin: minError }),
    ...(maxError && { salaryMax: maxError }),
  };
}
