import { ApiError, type Problem } from '@deskhand/core';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { problemOf, UnreachableError } from '../api/answers';
import { useScreenFocused } from '../components/hooks/useScreenFocused';
import { useSyncEngine } from '../context/SyncEngineContext';
import { selectIsDraining } from '../redux/selectors';
import { useAppSelector } from './useAppSelector';

export type ReadStatus = 'loading' | 'ready' | 'offline' | 'missing' | 'failed';

export type ReadOptions = {
  /** Read again when anything in the agency changes. For answers that are not made of entities. */
  live?: boolean;
  /** Keep showing the last answer while a different request loads. */
  keepPrevious?: boolean;
};

export type Read<Data> = {
  data: Data | undefined;
  status: ReadStatus;
  problem: Problem | undefined;
  reload(): Promise<void>;
};

export type Load<Data> = (
  signal: AbortSignal,
  shown: Data | undefined,
) => Promise<Data>;

type State<Data> = Omit<Read<Data>, 'reload'> & { key: string | undefined };

const liveGapMs = 400;

function statusOf(error: unknown): ReadStatus {
  if (error instanceof UnreachableError) {
    return 'offline';
  }
  return error instanceof ApiError && error.status === 404
    ? 'missing'
    : 'failed';
}

/** Loads when `key` changes, when the screen comes back and when the connection does. No key, no load. */
export function useLoaded<Data>(
  key: string | undefined,
  load: Load<Data>,
  { live, keepPrevious }: ReadOptions = {},
): Read<Data> & { extend(load: Load<Data>): void } {
  const { store, hold } = useSyncEngine();
  const focused = useScreenFocused();
  const freshStarts = useAppSelector(state => state.connection.freshStarts);
  const [state, setState] = useState<State<Data>>({
    key: undefined,
    data: undefined,
    status: 'loading',
    problem: undefined,
  });
  const isCurrent = state.key === key;
  const running = useRef<AbortController>(undefined);
  const latest = useRef({ key, load, shown: state.data });
  useLayoutEffect(() => {
    latest.current = { key, load, shown: isCurrent ? state.data : undefined };
  });

  const run = useCallback(async (loader: Load<Data>) => {
    const { key: runKey, shown } = latest.current;
    running.current?.abort();
    if (runKey === undefined) {
      return;
    }
    const { signal } = (running.current = new AbortController());
    const result = await loader(signal, shown).then(
      data => ({ data, status: 'ready' as const, problem: undefined }),
      (error: unknown) => ({
        data: shown,
        status: statusOf(error),
        problem: problemOf(error),
      }),
    );
    if (!signal.aborted) {
      running.current = undefined;
      setState({ key: runKey, ...result });
    }
  }, []);
  const reload = useCallback(() => run(latest.current.load), [run]);

  useEffect(() => {
    if (focused) {
      reload();
    }
  }, [key, focused, freshStarts, reload]);
  useEffect(() => () => running.current?.abort(), []);
  useEffect(() => hold(state.data), [hold, state.data]);

  useEffect(() => {
    if (!live || !focused) {
      return undefined;
    }
    let seen = store.getState().cache.cursor;
    const timer = setInterval(() => {
      const { cursor } = store.getState().cache;
      // Every sent command advances the cursor, so a reload during a drain is stale at once.
      const isDraining = selectIsDraining(store.getState());
      if (cursor !== seen && !running.current && !isDraining) {
        seen = cursor;
        reload();
      }
    }, liveGapMs);
    return () => clearInterval(timer);
  }, [live, focused, store, reload]);

  return {
    data: isCurrent || keepPrevious ? state.data : undefined,
    status: isCurrent ? state.status : 'loading',
    problem: isCurrent ? state.problem : undefined,
    reload,
    extend: run,
  };
}
