import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Desk } from './sync/desk';

// Left on, NetInfo polls a Google address on iOS. The desk asks our own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells the desk when the app comes and goes and when the network changes. Returns a function that stops. */
export function followDevice(desk: Desk): () => void {
  if (AppState.currentState === 'background') {
    desk.pause();
  }
  const appState = AppState.addEventListener('change', state =>
    state === 'background' ? desk.pause() : desk.resume(),
  );
  let network: string | undefined;
  const stopNetInfo = NetInfo.addEventListener(({ type, isConnected }) => {
    const changed =
      network !== undefined && network !== `${type} ${isConnected}`;
    network = `${type} ${isConnected}`;
    if (changed && AppState.currentState !== 'background') {
      desk.resume();
    }
  });
  return () => {
    appState.remove();
    stopNetInfo();
  };
}
