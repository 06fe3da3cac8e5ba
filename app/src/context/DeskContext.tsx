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
import { openDeviceDesk } from '../services/deviceDesk';
import { clearDownloads } from '../services/fileTransfer';
import { followDevice } from '../services/followDevice';
import type { Wipe } from '../services/sync/accountStorage';
import type { Desk } from '../services/sync/desk';
import { useSession } from './SessionContext';

type Props = PropsWithChildren<{
  serverUrl: string;
  token: string;
  membership: Membership;
}>;

type OpenDesk = Desk & {
  /** Also removes this member's records and unsent work from the device. */
  signOut(): void;
};

const DeskContext = createContext<OpenDesk | null>(null);

export const DeskProvider = ({
  serverUrl,
  token,
  membership,
  children,
}: Props): ReactElement => {
  const { changeSession } = useSession();
  const [desk, setDesk] = useState<OpenDesk | 'opening' | 'failed'>('opening');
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

    const opening = openDeviceDesk(api, serverUrl, membership);
    opening.then(
      opened => current && setDesk({ ...opened, signOut }),
      () => current && setDesk('failed'),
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
    () => (typeof desk === 'object' ? followDevice(desk) : undefined),
    [desk],
  );

  return typeof desk === 'object' ? (
    <DeskContext value={desk}>
      <Provider store={desk.store}>{children}</Provider>
    </DeskContext>
  ) : (
    <StartUp
      failed={desk === 'failed'}
      onRetry={() => setAttempt(attempt + 1)}
    />
  );
};

export function useDesk(): OpenDesk {
  const desk = useContext(DeskContext);
  if (!desk) {
    throw new Error('useDesk needs a DeskProvider above it.');
  }
  return desk;
}
