import * as z from 'zod';
import { idField, requiredLine } from '../records/fields';
import { syncedFields } from '../records/record';
import { searchCriteriaSchema } from './criteria';

export const savedSearchLimits = { perMember: 100, nameLength: 80 } as const;

export const savedSearchSchema = z.object({
  ...syncedFields('savedSearch'),
  name: z.string(),
  criteria: searchCriteriaSchema,
});

export type SavedSearch = z.infer<typeof savedSearchSchema>;

export const newSavedSearchSchema = z.object({
  id: idField().optional(),
  name: requiredLine('Name required', savedSearchLimits.nameLength),
  criteria: searchCriteriaSchema,
});
