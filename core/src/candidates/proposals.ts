import { distinct } from '../records/fields';
import { candidateLimits, type CandidateFields } from './candidate';
import { furtherOf, heldIn, keyOf, type Entry } from './entries';

const replacedFields = [
  'firstName',
  'lastName',
  'title',
  'employer',
  'location',
  'email',
  'phone',
] as const;

const extendedFields = [
  'skills',
  'employments',
  'education',
  'languages',
  'links',
  'otherEmails',
  'otherPhones',
] as const;

type ExtendedField = (typeof extendedFields)[number];

/** One change that newer details suggest for a known candidate. Lists are only ever added to. */
export type Proposal =
  | { field: (typeof replacedFields)[number]; to: string }
  | { field: ExtendedField; added: Entry[] };

type Field = Proposal['field'];

/** What `incoming` says that the existing record does not. */
export function proposeChanges(
  existing: CandidateFields,
  incoming: { [Name in Field]: CandidateFields[Name] | null },
  country: string | null,
): Proposal[] {
  function newIn<Value extends Entry>(field: Field, values: Value[]): Value[] {
    const key = (entry: Entry): string => keyOf(field, entry, country);
    const known = new Set(['', ...heldIn(existing, field).map(key)]);
    return values.filter(value => !known.has(key(value)));
  }
  return [
    ...replacedFields.flatMap(field =>
      newIn(field, [incoming[field]?.trim() ?? '']).map(to => ({ field, to })),
    ),
    ...extendedFields.flatMap(field => {
      const room = candidateLimits[field] - existing[field].length;
      const added = newIn<Entry>(field, incoming[field] ?? []).slice(0, room);
      return added.length > 0 ? { field, added } : [];
    }),
  ];
}

/** The edit that makes the accepted changes. A replaced email or phone is kept as a further one. */
export function applyProposals(
  existing: CandidateFields,
  accepted: Proposal[],
): Partial<CandidateFields> {
  const patch: Partial<CandidateFields> = {};
  for (const proposal of accepted) {
    if ('added' in proposal) {
      const { field, added } = proposal;
      const held = patch[field] ?? existing[field];
      const newestFirst = field === 'employments' || field === 'education';
      Object.assign(patch, {
        [field]: newestFirst ? [...added, ...held] : [...held, ...added],
      });
      continue;
    }
    const { field, to } = proposal;
    patch[field] = to;
    if ((field === 'email' || field === 'phone') && existing[field]) {
      const further = furtherOf[field];
      patch[further] = distinct([existing[field], ...existing[further]]);
    }
  }
  return patch;
}
