const standardFeedCount = 3;

/** How many job board feeds carry a job that is posted to boards. */
export function useBoardFeedCount(): number {
  return standardFeedCount;
}
