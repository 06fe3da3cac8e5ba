import type { Membership } from '@deskhand/core';
import { AppState } from 'react-native';
import { createApi, type Api } from '../api/createApi';
import { noteFailedSend } from './crashReports';
import { deviceStorage } from './deviceStorage';
import { clearNotices, followNotices } from './notifications/followNotices';
import { loadSession } from './savedSession';
import type { Wipe } from './sync/accountStorage';
import { deviceClock } from './sync/clock';
import { openDesk, type Desk } from './sync/desk';

const openDesks = new Set<Desk>();

/** A desk with this device's storage, clock, notifications and crash reports. */
export async function openDeviceDesk(
  api: Api,
  serverUrl: string,
  membership: Membership,
): Promise<Desk> {
  const desk = await openDesk({
    api,
    serverUrl,
    membership,
    storage: deviceStorage,
    clock: deviceClock,
    onSendFailed: noteFailedSend,
  });
  const stopNotices = followNotices(desk);
  openDesks.add(desk);
  return {
    ...desk,
    async close(wipe) {
      openDesks.delete(desk);
      const noticesShown = stopNotices();
      if (wipe !== 'nothing') {
        clearNotices();
      }
      await Promise.all([desk.close(wipe), noticesShown]);
    },
  };
}

async function checkWithoutScreens(): Promise<void> {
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
  const desk = await openDeviceDesk(api, serverUrl, membership);
  desk.pause();
  // If the app is opened now it waits for this desk to close, so the check is cut short.
  const opening = AppState.addEventListener('change', desk.pause);
  await desk.checkOnce();
  opening.remove();
  await desk.close(wipe);
}

/** Sends what is waiting and looks for news while the app is not in front. */
export function checkInBackground(): Promise<void> {
  const [desk] = openDesks;
  return (desk ? desk.checkOnce() : checkWithoutScreens()).catch(console.warn);
}
