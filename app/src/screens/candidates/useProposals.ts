import {
  applyProposals,
  proposeChanges,
  type CandidateFields,
  type Proposal,
} from '@deskhand/core';
import { useState } from 'react';
import { useAppSelector } from '../../hooks';
import { selectAgency } from '../../redux/selectors';
import type { ResumeReview } from './form/useResumeReview';

type Field = Proposal['field'];

export type Proposals = {
  all: Proposal[];
  /** The edit that the ticked ones add up to. */
  patch: Partial<CandidateFields>;
  doubtAbout: ResumeReview['doubtAbout'];
  isTicked(field: Field): boolean;
  tick(field: Field, ticked: boolean): void;
};

/** What newer details would change in a record. A value that is in doubt starts unticked. */
export function useProposals(
  existing: CandidateFields | undefined,
  incoming: Parameters<typeof proposeChanges>[1],
  doubtAbout: Proposals['doubtAbout'],
): Proposals {
  const { country } = useAppSelector(selectAgency);
  const [chosen, setChosen] = useState<Partial<Record<Field, boolean>>>({});
  // Another name may well mean another person.
  const renames = (field: Field): boolean =>
    (field === 'firstName' || field === 'lastName') &&
    Boolean(existing?.[field]);
  const isTicked = (field: Field): boolean =>
    chosen[field] ?? !(doubtAbout(field) || renames(field));
  const all = existing ? proposeChanges(existing, incoming, country) : [];
  const ticked = all.filter(({ field }) => isTicked(field));
  return {
    all,
    patch: existing ? applyProposals(existing, ticked) : {},
    doubtAbout,
    isTicked,
    tick: (field, on) => setChosen({ ...chosen, [field]: on }),
  };
}
