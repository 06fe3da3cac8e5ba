import { choiceFields, type Candidate, type ChoiceField } from '@deskhand/core';

export const sides = ['survivor', 'other'] as const;

export type Pair = Record<(typeof sides)[number], Candidate>;

/** The fields where each has a value of their own. */
export function listClashes({ survivor, other }: Pair): ChoiceField[] {
  return choiceFields.filter(
    field =>
      survivor[field] && other[field] && survivor[field] !== other[field],
  );
}
