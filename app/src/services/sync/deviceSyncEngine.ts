import type { Membership } from '@deskhand/core';
import { AppState } from 'react-native';
import { createApi, type Api } from '../../api/createApi';
import { noteFailedSend } from '../crashReports';
import { deviceStorage } from '../device/deviceStorage';
import { clearNotices, followNotices } from '../notifications/followNotices';
import { loadSession } from '../session/savedSession';
import type { Wipe } from './accountStorage';
import { deviceClock } from './clock';
import { openSyncEngine, type SyncEngine } from './syncEngine';

const openSyncEngines = new Set<SyncEngine>();

/** Opens a sync engine with this device's storage, clock, notifications and crash reports. */
export async function openDeviceSyncEngine(
  api: Api,
  serverUrl: string,
  membership: Membership,
): Promise<SyncEngine> {
  const syncEngine = await openSyncEngine({
    api,
    serverUrl,
    membership,
    storage: deviceStorage,
    clock: deviceClock,
    onSendFailed: noteFailedSend,
  });
  const stopNotices = followNotices(syncEngine);
  openSyncEngines.add(syncEngine);
  return {
    ...syncEngine,
    async close(wipe) {
      openSyncEngines.delete(syncEngine);
      const noticesShown = stopNotices();
      if (wipe !== 'nothing') {
        clearNotices();
      }
      await Promise.all([syncEngine.close(wipe), noticesShown]);
    },
  };
}

async function syncHeadless(): Promise<void> {
  const { serverUrl, token, membership } = await loadSession();
  if (!token || !membership) {
    return;
  }
  let wipe: Wipe = 'nothing';
  const api = createApi({
    serverUrl,
    token,
    onSignedOut: () => (wipe = 'records'),
  });
  const syncEngine = await openDeviceSyncEngine(api, serverUrl, membership);
  // A foreground launch blocks until this engine closes, so it aborts the check.
  const opening = AppState.addEventListener('change', syncEngine.pause);
  await syncEngine.checkOnce();
  opening.remove();
  await syncEngine.close(wipe);
}

/** Polls the change feed and flushes the outbox once, while the app is in the background. */
export function checkInBackground(): Promise<void> {
  const [syncEngine] = openSyncEngines;
  return (syncEngine ? syncEngine.checkOnce() : syncHeadless()).catch(
    console.warn,
  );
}
