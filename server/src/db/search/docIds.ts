import type { RecordType } from '@deskhand/core';

// Each agency owns a range of rowids, and each type a quarter of that, so FTS5
// seeks straight to them instead of filtering everybody's matches.
export const IDS_PER_TYPE = 2n ** 30n;
export const IDS_PER_AGENCY = 4n * IDS_PER_TYPE;
const QUARTERS: Record<RecordType, bigint> = {
  candidate: 0n,
  contact: 1n,
  client: 2n,
  job: 3n,
};

/** BigInts, because a number binds as REAL and FTS5 then stops seeking. */
export type DocIdRange = { first: bigint; last: bigint };

export function docIdRange(
  agencyNumber: number,
  type?: RecordType,
): DocIdRange {
  const first =
    BigInt(agencyNumber) * IDS_PER_AGENCY +
    (type ? QUARTERS[type] * IDS_PER_TYPE : 0n);
  return { first, last: first + (type ? IDS_PER_TYPE : IDS_PER_AGENCY) - 1n };
}
