import * as z from 'zod';
import { currencyField, requiredLine } from '../records/fields';
import { isSupportedCountry } from '../records/phones';
import { memberNameField } from './member';

export const agencySchema = z.object({
  id: z.string(),
  name: z.string(),
  inboundAddress: z.string(),
  feedToken: z.string(),
  /** Where visitors reach the server; null until its operator has said. */
  publicUrl: z.string().nullable(),
  country: z.string().nullable(),
  timeZone: z.string(),
  currency: z.string(),
  createdAt: z.string(),
});

export type Agency = z.infer<typeof agencySchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

const nameField = requiredLine('Agency name required');

export const countryField = z
  .string()
  .toUpperCase()
  .refine(
    (code): boolean => isSupportedCountry(code),
    'Use a two-letter country code, such as GB',
  );

const timeZoneField = z
  .string()
  .max(100)
  .refine(isTimeZone, 'Use a time zone such as Europe/London');

export const newAgencySchema = z.object({
  memberName: memberNameField,
  name: nameField,
  country: countryField.nullish(),
  timeZone: timeZoneField.nullish(),
});

export const agencyPatchSchema = z
  .object({
    name: nameField,
    country: countryField.nullable(),
    timeZone: timeZoneField,
    currency: currencyField,
  })
  .partial();

/** Whether what was typed confirms deleting the agency. */
export function namesAgency(
  typed: string,
  { name }: Pick<Agency, 'name'>,
): boolean {
  return typed.trim().toLowerCase() === name.toLowerCase();
}

export const firstSteps = ['candidate', 'job', 'mail', 'teammate'] as const;
