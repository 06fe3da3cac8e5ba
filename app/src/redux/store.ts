import type { Membership } from '@deskhand/core';
import { configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import {
  persistReducer,
  persistStore,
  type PersistConfig,
} from 'redux-persist';
import type { DeviceStorage } from '../services/deviceStorage';
import { newId } from '../services/newId';
import { createAccountReducer } from './slice/accountSlice';
import { cacheSlice, type CacheState } from './slice/cacheSlice';
import { connectionSlice } from './slice/connectionSlice';
import {
  outboxSlice,
  resumeOutbox,
  sourceAssigned,
  type OutboxState,
} from './slice/outboxSlice';
import { SliceStorage } from './sliceStorage';

export type RootState = {
  account: Membership;
  cache: CacheState;
  outbox: OutboxState;
  connection: ReturnType<typeof connectionSlice.reducer>;
};

export type DeskStore = Store<RootState> & {
  /** Each resolves once that slice is on the device, and rejects if it is not. */
  saveOutbox(): Promise<void>;
  saveCache(): Promise<void>;
  close(): Promise<void>;
};

function persisted<State extends object>(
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
    // Whoever needs to know of a failure awaits `saveOutbox` or `saveCache`.
    writeFailHandler: () => undefined,
  } as unknown as PersistConfig<State>;
  return persistReducer(config, slice.reducer) as unknown as Reducer<State>;
}

/** Rejects if the outbox cannot be read. A cache that cannot be read is simply fetched again. */
export async function openStore(
  device: DeviceStorage,
  keyPrefix: string,
  membership: Membership,
): Promise<DeskStore> {
  const outbox = new SliceStorage(device, `${keyPrefix}outbox`);
  const cache = new SliceStorage(device, `${keyPrefix}cache`);
  const [storedOutbox, storedCache] = await Promise.all([
    outbox.load(),
    cache.load().catch(() => ({})),
  ]);

  const store = configureStore<RootState>({
    reducer: {
      account: createAccountReducer(membership),
      cache: persisted(cacheSlice, cache, storedCache),
      outbox: persisted(outboxSlice, outbox, resumeOutbox(storedOutbox)),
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
  store.dispatch(sourceAssigned(newId()));

  const save = (storage: SliceStorage): Promise<void> => {
    // `flush` hands the state to the engines at once; only the engine knows whether it was written.
    persistor.flush();
    return storage.save();
  };
  return {
    ...store,
    saveOutbox: () => save(outbox),
    saveCache: () => save(cache),
    async close() {
      await persistor.flush();
      persistor.pause();
      await Promise.all([outbox.close(), cache.close()]);
    },
  };
}
