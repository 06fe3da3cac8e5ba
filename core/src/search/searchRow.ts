import * as z from 'zod';
import { recordName } from '../records/person';
import { recordTypeSchema } from '../records/record';
import { toSearchDocument, type SearchableRecord } from './document';
import { findMatchingLine } from './highlight';
import type { SearchQuery } from './query';
import type { SearchTier } from './tiers';

export const searchRowSchema = z.object({
  type: recordTypeSchema,
  id: z.string(),
  name: z.string(),
  /** A candidate's title, a contact's position, a client's industry or a job's client. */
  title: z.string().nullable(),
  lastActivityAt: z.string(),
  location: z.string().nullable(),
  company: z.string().nullable(),
  email: z.string().nullable(),
  skills: z.array(z.string()),
  tags: z.array(z.string()),
  /** The line of the resume or job description, when only that made it match. */
  matchingLine: z.string().nullable(),
});

export type SearchRow = z.infer<typeof searchRowSchema>;

type Match = {
  record: SearchableRecord;
  resumeText?: string | null;
  tier: SearchTier;
  lastActivityAt: string;
};

function rowTitle(record: SearchableRecord): string | null {
  switch (record.entity) {
    case 'candidate':
      return record.title;
    case 'contact':
      return record.position;
    case 'client':
      return record.industry;
    case 'job':
      return record.clientName;
  }
}

export function toSearchRow(
  query: SearchQuery,
  { record, resumeText, tier, lastActivityAt }: Match,
): SearchRow {
  const document = toSearchDocument(record, resumeText);
  return {
    type: record.entity,
    id: record.id,
    name: recordName(record),
    title: rowTitle(record),
    lastActivityAt,
    location: document.location || null,
    company: document.company,
    email: document.emails[0] ?? null,
    skills: document.skills,
    tags: document.tags,
    matchingLine:
      tier === 'longText' ? findMatchingLine(query, document) : null,
  };
}
