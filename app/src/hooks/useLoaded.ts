import { ApiError, type Problem } from '@deskhand/core';
import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { problemOf, UnreachableError } from '../api/answers';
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
  currentData: Data | undefined,
) => Promise<Data>;

type State<Data> = Omit<Read<Data>, 'reload'> & { key: string | undefined };

const livePollIntervalMs = 400;

function getErrorStatus(error: unknown): ReadStatus {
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
  const freshStarts = useAppSelector(state => state.connection.freshStarts);
  const [state, setState] = useState<State<Data>>({
    key: undefined,
    data: undefined,
    status: 'loading',
    problem: undefined,
  });
  const isCurrent = state.key === key;
  const abortControllerRef = useRef<AbortController>(undefined);
  const latest = useRef({ key, load, currentData: state.data });
  useLayoutEffect(() => {
    latest.current = {
      key,
      load,
      currentData: isCurrent ? state.data : undefined,
    };
  });

  const run = useCallback(async (loader: Load<Data>) => {
    const { key: runKey, currentData } = latest.current;
    abortControllerRef.current?.abort();
    if (runKey === undefined) {
      return;
    }
    const { signal } = (abortControllerRef.current = new AbortController());
    const result = await loader(signal, currentData).then(
      data => ({ data, status: 'ready' as const, problem: undefined }),
      (error: unknown) => ({
        data: currentData,
        status: getErrorStatus(error),
        problem: problemOf(error),
      }),
    );
    if (!signal.aborted) {
      abortControllerRef.current = undefined;
      setState({ key: runKey, ...result });
    }
  }, []);
  const reload = useCallback(() => run(latest.current.load), [run]);

  // `useFocusEffect` keeps focus out of state, so that covering a screen does not render it.
  useFocusEffect(
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a new `key` or `freshStarts` must reload
    useCallback(() => void reload(), [key, freshStarts, reload]),
  );
  useEffect(() => () => abortControllerRef.current?.abort(), []);
  useEffect(() => hold(state.data), [hold, state.data]);

  useFocusEffect(
    useCallback(() => {
      if (!live) {
        return undefined;
      }
      let lastCursor = store.getState().cache.cursor;
      const timer = setInterval(() => {
        const { cursor } = store.getState().cache;
        // Every sent command advances the cursor, so a reload during a drain is stale at once.
        const isDraining = selectIsDraining(store.getState());
        if (
          cursor !== lastCursor &&
          !abortControllerRef.current &&
          !isDraining
        ) {
          lastCursor = cursor;
          reload();
        }
      }, livePollIntervalMs);
      return () => clearInterval(timer);
    }, [live, store, reload]),
  );

  return {
    data: isCurrent || keepPrevious ? state.data : undefined,
    status: isCurrent ? state.status : 'loading',
    problem: isCurrent ? state.problem : undefined,
    reload,
    extend: run,
  };
}
