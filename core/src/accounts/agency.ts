import { z } from 'zod';
import { requiredLine } from '../records/fields';
import { isSupportedCountry } from '../records/phones';
import { memberNameField } from './member';

export const agencySchema = z.object({
  id: z.string(),
  name: z.string(),
  inboundAddress: z.string(),
  feedToken: z.string(),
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

export const newAgencySchema = z.object({
  memberName: memberNameField,
  name: requiredLine('Agency name required'),
  country: z
    .string()
    .toUpperCase()
    .refine(
      (code): boolean => isSupportedCountry(code),
      'Use a two-letter country code, such as GB',
    )
    .nullish(),
  timeZone: z
    .string()
    .max(100)
    .refine(isTimeZone, 'Use a time zone such as Europe/London')
    .nullish(),
});
