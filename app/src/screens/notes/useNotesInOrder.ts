import type { Note } from '@deskhand/core';
import { useMemo, useState } from 'react';
import { useAppSelector } from '../../hooks';
import { selectNotesOf, selectUnreadMentions } from '../../redux/noteSelectors';

/** Pinned notes, then the mentions that were waiting for me on arrival, however old, then the newest. */
export function useNotesInOrder(recordId: string): Note[] {
  const notes = useAppSelector(state => selectNotesOf(state, recordId));
  const unread = useAppSelector(selectUnreadMentions);
  const [waiting] = useState(() => new Set(unread.map(({ id }) => id)));
  return useMemo(
    () =>
      [...notes].sort(
        (a, b) =>
          Number(b.pinned) - Number(a.pinned) ||
          Number(waiting.has(b.id)) - Number(waiting.has(a.id)),
      ),
    [notes, waiting],
  );
}
