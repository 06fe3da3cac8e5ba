import { useEffect } from 'react';
import { useAppSelector, useRead } from '../../hooks';
import { selectThreads } from '../../redux/inboxSelectors';

/** Badges stop at "99+", so counting does too. */
export const maxUnreadCount = 100;

export function useUnreadCount(): number {
  const { data, reload } = useRead('listThreads', {
    query: { filter: 'unread', limit: maxUnreadCount },
  });
  const count = useAppSelector(
    state =>
      selectThreads(state).filter(thread => thread.unread && !thread.archived)
        .length,
  );
  const hasMore = Boolean(data?.nextCursor);
  useEffect(() => {
    if (hasMore && count < maxUnreadCount) {
      reload();
    }
  }, [hasMore, count, reload]);
  return Math.min(count, maxUnreadCount);
}
