import type { Note } from '@deskhand/core';
import { useEffect, useState } from 'react';
import { useScreenFocused } from '../../components/hooks/useScreenFocused';
import { useAppSelector, useQueue } from '../../hooks';
import { selectMe } from '../../redux/selectors';

/** Marks my mention as read once its note is shown. True from then on, so that the note can stay lit. */
export function useMentionSeen({ id, unreadBy }: Note): boolean {
  const queue = useQueue();
  const focused = useScreenFocused();
  const unread = useAppSelector(state => unreadBy.includes(selectMe(state).id));
  const [seen, setSeen] = useState(false);
  if (unread && focused && !seen) {
    setSeen(true);
  }
  useEffect(() => {
    if (seen) {
      queue('readMention', { params: { id } });
    }
  }, [seen, id, queue]);
  return seen;
}
