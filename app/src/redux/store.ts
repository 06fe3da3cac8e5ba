import type { Membership } from '@deskhand/core';
import { configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import {
  persistReducer,
  persistStore,
  type PersistConfig,
} from 'redux-persist';
import { createAccountReducer } from './slice/accountSlice';
import { cacheSlice, resumesLoaded, type CacheState } from './slice/cacheSlice';
import { connectionSlice } from './slice/connectionSlice';
import {
  outboxSlice,
  resumeOutbox,
  type OutboxState,
} from './slice/outboxSlice';
import { SliceStorage, type DeviceStorage } from './sliceStorage';

export type RootState = {
  account: Membership;
  cache: CacheState;
  outbox: OutboxState;
  connection: ReturnType<typeof connectionSlice.reducer>;
};

export type AppStore = Store<RootState> & {
  /** Each resolves once that slice is on the device, and rejects if it is not. */
  saveOutbox(): Promise<void>;
  saveCache(): Promise<void>;
  /** Resume text is most of the cache, so the store opens without it. The cache's first write also loads it. */
  loadResumes(): Promise<void>;
  close(): Promise<void>;
};

function createPersistedReducer<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  storage: SliceStorage,
  loaded: Partial<State>,
): Reducer<State> {
  const config = {
    key: slice.name,
    storage: storage.engine,
    getStoredState: async () => loaded,
    serialize: false,
    timeout: 0,
    throttle: 150,
  } as unknown as PersistConfig<State>;
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}

/** Loads the first of `copies` that is readable and not empty. Without one, the server's data is fetched again. */
async function loadFirstCopy(
  copies: SliceStorage[],
  fieldFilter?: (name: string) => boolean,
): Promise<object> {
  for (const copy of copies) {
    const state = await copy.load(fieldFilter).catch(() => ({}));
    if (Object.keys(state).length > 0) {
      return state;
    }
  }
  return {};
}

/** Rejects if the outbox cannot be read. A new browser tab starts from the records under `otherPrefixes`. */
export async function openStore(
  device: DeviceStorage,
  keyPrefix: string,
  otherPrefixes: string[],
  membership: Membership,
): Promise<AppStore> {
  const createStorage = (name: string, prefix = keyPrefix): SliceStorage =>
    new SliceStorage(device, prefix + name);
  const listOtherCopies = (name: string): SliceStorage[] =>
    otherPrefixes.map(prefix => createStorage(name, prefix));
  const outbox = createStorage('outbox');
  const cache = new SliceStorage(device, `${keyPrefix}cache`, loadResumes);
  const cacheCopies = [cache, ...listOtherCopies('cache')];
  let resumeLoad: Promise<void> | undefined;
  const account = createStorage('account');
  const [storedOutbox, storedCache, storedAccount] = await Promise.all([
    outbox.load(),
    loadFirstCopy(cacheCopies, name => name !== 'resumes'),
    loadFirstCopy([account, ...listOtherCopies('account')]),
  ]);

  const store = configureStore<RootState>({
    reducer: {
      account: createPersistedReducer(
        { name: 'account', reducer: createAccountReducer(membership) },
        account,
        storedAccount,
      ),
      cache: createPersistedReducer(cacheSlice, cache, storedCache),
      outbox: createPersistedReducer(
        outboxSlice,
        outbox,
        resumeOutbox(storedOutbox),
      ),
      connection: connectionSlice.reducer,
    },
    // These development checks walk every cached record on every action.
    middleware: defaults =>
      defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  const persistor = await new Promise<ReturnType<typeof persistStore>>(
    resolve => {
      const started = persistStore(store, null, () => resolve(started));
    },
  );

  function loadResumes(): Promise<void> {
    resumeLoad ??= loadFirstCopy(cacheCopies, name => name === 'resumes').then(
      ({ resumes = {} }: Partial<CacheState>) => {
        store.dispatch(resumesLoaded(resumes));
        // Replaces any queued state that lacks the resumes.
        persistor.flush();
      },
    );
    return resumeLoad;
  }

  const saveSlice = (storage: SliceStorage): Promise<void> => {
    // `persistor.flush` would give each slice a new identity, which invalidates every selector.
    const state = store.getState();
    outbox.queueWrite(state.outbox);
    cache.queueWrite(state.cache);
    account.queueWrite(state.account);
    return storage.save();
  };
  return {
    ...store,
    saveOutbox: () => saveSlice(outbox),
    saveCache: () => saveSlice(cache),
    loadResumes,
    async close() {
      await persistor.flush();
      persistor.pause();
      await Promise.all([outbox.close(), cache.close(), account.close()]);
    },
  };
}
