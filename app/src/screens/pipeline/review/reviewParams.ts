import { noFilter, sorts, type BoardFilter } from '../lanes';

/** A review goes through a lane as the board showed it, so the filter travels in its address. */
export type ReviewParams = { jobId: string; stageId: string } & Partial<
  Record<keyof BoardFilter, string>
>;

export function toReviewParams(
  jobId: string,
  stageId: string,
  { text, stale, noted, sort }: BoardFilter,
): ReviewParams {
  return {
    jobId,
    stageId,
    sort,
    ...(text && { text }),
    ...(stale && { stale: '1' }),
    ...(noted && { noted: '1' }),
  };
}

export function filterOf({
  text = '',
  stale,
  noted,
  sort,
}: ReviewParams): BoardFilter {
  return {
    text,
    stale: Boolean(stale),
    noted: Boolean(noted),
    sort: sorts.find(known => known === sort) ?? noFilter.sort,
  };
}
