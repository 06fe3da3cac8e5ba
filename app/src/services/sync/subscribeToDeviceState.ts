import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { SyncEngine } from './syncEngine';

// Left on, NetInfo polls a Google address on iOS. The sync engine probes our own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Pauses or resumes `syncEngine` on app state and network changes. Returns an unsubscribe function. */
export function subscribeToDeviceState(syncEngine: SyncEngine): () => void {
  if (AppState.currentState !== 'background') {
    syncEngine.resume();
  }
  const appState = AppState.addEventListener('change', state =>
    state === 'background' ? syncEngine.pause() : syncEngine.resume(),
  );
  let network: string | undefined;
  const stopNetInfo = NetInfo.addEventListener(({ type, isConnected }) => {
    const changed =
      network !== undefined && network !== `${type} ${isConnected}`;
    network = `${type} ${isConnected}`;
    if (changed && AppState.currentState !== 'background') {
      syncEngine.resume();
    }
  });
  return () => {
    appState.remove();
    stopNetInfo();
  };
}
