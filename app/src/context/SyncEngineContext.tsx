import type { Membership } from '@deskhand/core';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Provider } from 'react-redux';
import { createApi } from '../api/createApi';
import { StartUp } from '../components/states/StartUp';
import { openDeviceSyncEngine } from '../services/sync/deviceSyncEngine';
import { clearDownloads } from '../services/files/fileTransfer';
import { subscribeToDeviceState } from '../services/sync/subscribeToDeviceState';
import type { Wipe } from '../services/sync/accountStorage';
import type { SyncEngine } from '../services/sync/syncEngine';
import { useSession } from './SessionContext';

type Props = PropsWithChildren<{
  serverUrl: string;
  token: string;
  membership: Membership;
}>;

type SyncEngineContextValue = SyncEngine & {
  /** Also removes this member's records and unsent work from the device. */
  signOut(): void;
};

const SyncEngineContext = createContext<SyncEngineContextValue | null>(null);

export const SyncEngineProvider = ({
  serverUrl,
  token,
  membership,
  children,
}: Props): ReactElement => {
  const { changeSession } = useSession();
  const [syncEngine, setSyncEngine] = useState<
    SyncEngineContextValue | 'opening' | 'failed'
  >('opening');
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let current = true;
    let wipe: Wipe = 'nothing';
    const leave = (wasSignedOut: boolean): void => {
      // A late 401 from this session must not end the next one.
      if (current) {
        current = false;
        wipe = wasSignedOut ? 'records' : 'everything';
        clearDownloads().catch(console.warn);
        changeSession({
          serverUrl,
          token: null,
          membership: null,
          wasSignedOut,
        });
      }
    };
    const api = createApi({ serverUrl, token, onSignedOut: () => leave(true) });
    const signOut = (): void => {
      leave(false);
      // Offline, the token is still gone from the device, and expires on the server.
      api.call('endSession', {}).catch(() => undefined);
    };

    const opening = openDeviceSyncEngine(api, serverUrl, membership);
    opening.then(
      opened => current && setSyncEngine({ ...opened, signOut }),
      () => current && setSyncEngine('failed'),
    );
    return () => {
      current = false;
      opening.then(
        opened => opened.close(wipe).catch(console.warn),
        () => undefined,
      );
    };
  }, [serverUrl, token, membership, changeSession, attempt]);

  useEffect(
    () =>
      typeof syncEngine === 'object'
        ? subscribeToDeviceState(syncEngine)
        : undefined,
    [syncEngine],
  );

  return typeof syncEngine === 'object' ? (
    <SyncEngineContext value={syncEngine}>
      <Provider store={syncEngine.store}>{children}</Provider>
    </SyncEngineContext>
  ) : (
    <StartUp
      failed={syncEngine === 'failed'}
      onRetry={() => setAttempt(attempt + 1)}
    />
  );
};

export function useSyncEngine(): SyncEngineContextValue {
  const syncEngine = useContext(SyncEngineContext);
  if (!syncEngine) {
    throw new Error('useSyncEngine needs a SyncEngineProvider above it.');
  }
  return syncEngine;
}
