import {
  blankCandidate,
  candidateLimits,
  type CandidateFields,
} from '../candidates/candidate';
import { heldIn, keyOf, type Entry } from '../candidates/entries';
import type { Application } from '../pipeline/application';
import { sameValue } from '../sync/settleEdit';

/** The fields that hold one value, so that a merge has to choose. */
export const choiceFields = [
  'firstName',
  'lastName',
  'email',
  'phone',
  'title',
  'employer',
  'location',
  'resumeFileId',
  'payNow',
  'payWanted',
  'noticePeriod',
  'availableFrom',
  'rightToWork',
  'source',
  'ownerId',
] as const;

const listFields = [
  'otherEmails',
  'otherPhones',
  'skills',
  'tags',
  'languages',
  'links',
  'employments',
  'education',
] as const;

export type ChoiceField = (typeof choiceFields)[number];
type ListField = (typeof listFields)[number];
type Details = CandidateFields & { ownerId: string };
type Country = string | null;

/** Tells whether an entry, however it is spelt, is missing from these. */
function notAmong(
  entries: Entry[],
  field: ListField,
  country: Country,
): (entry: Entry) => boolean {
  const keys = new Set(entries.map(entry => keyOf(field, entry, country)));
  return entry => entry !== '' && !keys.has(keyOf(field, entry, country));
}

/** The changes that give a candidate these values and lists. */
function changesTo(
  candidate: Details,
  values: Partial<Details>,
  listOf: (field: ListField) => Entry[],
  country: Country,
): Partial<Details> {
  const { email, phone } = { ...candidate, ...values };
  const main: Partial<Record<ListField, string | null>> = {
    otherEmails: email,
    otherPhones: phone,
  };
  const lists = listFields.map(field => [
    field,
    listOf(field)
      .filter(notAmong([main[field] ?? ''], field, country))
      .slice(0, candidateLimits[field]),
  ]);
  return Object.fromEntries(
    [...Object.entries(values), ...lists].filter(
      ([field, value]) => !sameValue(value, candidate[field as keyof Details]),
    ),
  );
}

/** What the survivor gains from the other: the fields to `take`, those it lacks, and every list's entries. */
export function mergeDetails(
  survivor: Details,
  other: Details,
  take: readonly ChoiceField[],
  country: Country,
): Partial<Details> {
  const taken = choiceFields
    .filter(field => other[field] && (take.includes(field) || !survivor[field]))
    .map(field => [field, other[field]]);
  const doNotContact = survivor.doNotContact || other.doNotContact;
  return changesTo(
    survivor,
    { ...Object.fromEntries(taken), doNotContact },
    field => {
      const own = heldIn(survivor, field);
      return own.concat(
        heldIn(other, field).filter(notAmong(own, field, country)),
      );
    },
    country,
  );
}

/** An edit made to a merged-away record. Its author never saw the survivor's values, so it removes none. */
export function redirectEdit(
  survivor: Details,
  edit: Partial<Details>,
  country: Country,
): Partial<Details> {
  const edited = { ...blankCandidate, ownerId: survivor.ownerId, ...edit };
  return mergeDetails(survivor, edited, choiceFields, country);
}

/** Takes back what a merge changed from `before` to `after`, except where it has been edited since. */
export function unmergeDetails(
  now: Details,
  { before, after }: { before: Details; after: Details },
  country: Country,
): Partial<Details> {
  const untouched = [...choiceFields, 'doNotContact' as const]
    .filter(field => now[field] === after[field])
    .map(field => [field, before[field]]);
  return changesTo(
    now,
    Object.fromEntries(untouched),
    field => {
      const gained = heldIn(after, field).filter(
        notAmong(heldIn(before, field), field, country),
      );
      return heldIn(now, field).filter(notAmong(gained, field, country));
    },
    country,
  );
}

/** The values of either record that the merged one does not hold, each with what it holds instead. */
export function listUnkept(
  records: Details[],
  merged: Details,
): { field: string; from: Entry[]; to: unknown }[] {
  const valuesOf = (record: Details, field: ChoiceField | ListField): Entry[] =>
    [record[field] ?? ''].flat().filter(Boolean);
  const spelling = (entry: Entry): string =>
    JSON.stringify(entry).toLowerCase();
  return [...choiceFields, ...listFields].flatMap(field => {
    const held = field === 'ownerId' ? [merged.ownerId] : heldIn(merged, field);
    const kept = new Set(held.map(spelling));
    const from = records
      .flatMap(record => valuesOf(record, field))
      .filter(entry => !kept.has(spelling(entry)));
    return from.length > 0 ? { field, from, to: merged[field] } : [];
  });
}

/** Of two cards in one job, the one to keep and then the other. Being added to the job is not a move. */
export function byLaterMove<
  Card extends Pick<Application, 'moveId' | 'movedAt'>,
>(own: Card, other: Card): [Card, Card] {
  const rank = (card: Card): string => `${card.moveId ? 1 : 0}${card.movedAt}`;
  return rank(other) > rank(own) ? [other, own] : [own, other];
}
