import { useEffect, useEffectEvent } from 'react';

/** Requests the next page of `read` whenever a page arrives, until none is left. */
export function useLoadAllPages(read: {
  items: unknown[];
  loadMore(): void;
}): void {
  const loadNextPage = useEffectEvent(read.loadMore);
  useEffect(() => loadNextPage(), [read.items]);
}
