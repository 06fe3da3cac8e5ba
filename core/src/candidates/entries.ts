import { phoneKey } from '../records/phones';
import type { CandidateFields, Education, Employment } from './candidate';

export type Entry = string | Employment | Education;

type Field = Exclude<keyof CandidateFields, 'doNotContact'>;

export const furtherOf = {
  email: 'otherEmails',
  phone: 'otherPhones',
} as const;

/** A field's values. The main email or phone counts among the further ones, and they with it. */
export function heldIn(candidate: CandidateFields, field: Field): Entry[] {
  switch (field) {
    case 'email':
    case 'otherEmails':
      return [candidate.email ?? '', ...candidate.otherEmails];
    case 'phone':
    case 'otherPhones':
      return [candidate.phone ?? '', ...candidate.otherPhones];
    default:
      return [candidate[field] ?? ''].flat();
  }
}

/** Equal for two spellings of one value. A job or course is the same one whatever its dates. */
export function keyOf(
  field: Field,
  entry: Entry,
  country: string | null,
): string {
  if (typeof entry !== 'string') {
    const names =
      'employer' in entry
        ? [entry.title, entry.employer]
        : [entry.qualification, entry.institution];
    return names.join('\n').toLowerCase();
  }
  const text = entry.trim().toLowerCase();
  if (field === 'phone' || field === 'otherPhones') {
    return phoneKey(text, country) ?? text;
  }
  return field === 'links'
    ? text.replace(/^(https?:\/\/)?(www\.)?|\/$/g, '')
    : text;
}
