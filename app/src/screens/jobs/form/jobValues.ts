import {
  checkJob,
  errorsIn,
  newJobSchema,
  type FieldErrors,
  type Job,
} from '@deskhand/core';
import { parseAmount, formatAmountInput } from '../salary';

const fieldNames = [
  'title',
  'clientId',
  'location',
  'employmentType',
  'salaryMin',
  'salaryMax',
  'salaryPeriod',
  'currency',
  'openings',
  'skills',
  'description',
  'ownerId',
] as const;

export type JobFields = Pick<Job, (typeof fieldNames)[number]>;

/** A job as its form holds it, with the amounts as typed. */
export type JobValues = Omit<JobFields, 'salaryMin' | 'salaryMax'> & {
  salaryMin: string;
  salaryMax: string;
};

export function pickFields(
  fields: JobFields,
  names: readonly string[],
): Partial<JobFields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => names.includes(name)),
  );
}

export function toValues(job: JobFields): JobValues {
  return {
    ...(pickFields(job, fieldNames) as JobFields),
    salaryMin: formatAmountInput(job.salaryMin),
    salaryMax: formatAmountInput(job.salaryMax),
  };
}

export function toFields(values: JobValues): JobFields {
  return {
    ...values,
    salaryMin: parseAmount(values.salaryMin),
    salaryMax: parseAmount(values.salaryMax),
  };
}

export function checkValues(values: JobValues): FieldErrors {
  const fields = toFields(values);
  return { ...checkJob(fields), ...errorsIn(newJobSchema, fields) };
}
