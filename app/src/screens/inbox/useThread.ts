import { type AnswerOf, type EmailMessage, type Thread } from '@deskhand/core';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { toCachedEmails } from '../../api/toCachedEmails';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useAppSelector, useRead, type Read } from '../../hooks';
import { selectRecords } from '../../redux/selectors';
import { recordViewed } from '../../redux/slice/cacheSlice';
import { selectEmailsIn } from '../../redux/inboxSelectors';

type OpenThread = {
  thread: Thread | undefined;
  emails: EmailMessage[];
  read: Read<AnswerOf<'getThread'>>;
};

/** A thread, live and kept for offline use. The device keeps the start of each message; the rest lasts while it is open. */
export function useThread(id: string): OpenThread {
  const { store, receive } = useSyncEngine();
  const thread = useAppSelector(state => selectRecords(state).thread[id]);
  const onlyOnDevice = thread?.version === 0;
  const read = useRead(
    'getThread',
    onlyOnDevice ? undefined : { params: { id } },
  );
  const kept = useAppSelector(state => selectEmailsIn(state, id));
  const { data, status, reload } = read;

  useLayoutEffect(() => {
    store.dispatch(recordViewed({ type: 'thread', id }));
    receive(data && toCachedEmails(data));
  }, [store, receive, id, data]);

  const isStale = status === 'ready' && thread?.lastAt !== data?.thread.lastAt;
  useEffect(() => {
    if (isStale) {
      reload();
    }
  }, [isStale, reload]);

  const emails = useMemo(
    () =>
      kept.map(email => {
        const full = data?.messages.find(message => message.id === email.id);
        return full
          ? { ...email, bodyText: full.bodyText, shortened: false }
          : email;
      }),
    [kept, data],
  );
  return { thread: status === 'missing' ? undefined : thread, emails, read };
}
