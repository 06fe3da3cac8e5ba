import { useSyncEngine } from '../../context/SyncEngineContext';
import { useScreens } from '../../navigation/useScreens';
import { draftChanged } from '../../redux/slice/outboxSlice';
import { blankDraft, selectDrafts, type MailDraft } from './drafts';

/** Opens Compose on a named draft. Anything already written under that name is kept. */
export function useCompose(): (
  name: string,
  start: Partial<MailDraft>,
) => void {
  const { store } = useSyncEngine();
  const { open } = useScreens();
  return (name, start) => {
    const kept = selectDrafts(store.getState()).find(({ id }) => id === name);
    const { to, cc, replyToId } = start;
    // "Reply all", or Reply on another message, says anew who gets it.
    const addressing = replyToId && { to, cc, replyToId };
    const value = { ...blankDraft, ...start, ...kept, ...addressing };
    store.dispatch(draftChanged({ name, value }));
    open('Compose', { draft: name });
  };
}
