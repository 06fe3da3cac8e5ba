import { mergeDetails, redirectEdit } from '@deskhand/core';
import type { CandidateRow } from '../../db/tables/records';
import type { WriteTx } from '../../db/writeTx';

type Patch = Partial<CandidateRow>;

/** Adapts an edit whose author had not seen a merge, so that it takes away nothing that the merge brought. */
export async function allowForMerges(
  tx: WriteTx,
  candidate: CandidateRow,
  namedId: string,
  given: Patch,
): Promise<Patch> {
  const { country } = tx.agency;
  if (candidate.id !== namedId) {
    return redirectEdit(candidate, given, country);
  }
  const merges = await tx.list('merges', { survivorId: candidate.id });
  return merges
    .filter(({ mergedAt }) => mergedAt > tx.edit.at)
    .reduce((patch, { other }) => {
      const gains = mergeDetails(
        { ...candidate, ...patch },
        other,
        [],
        country,
      );
      const regained = Object.entries(gains).filter(
        ([field]) => field in patch,
      );
      return { ...patch, ...Object.fromEntries(regained) };
    }, given);
}
