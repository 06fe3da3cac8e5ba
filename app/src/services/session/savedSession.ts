import type { Membership } from '@deskhand/core';
import { deviceStorage } from '../device/deviceStorage';
import { serverAddress } from './serverAddress';
import { tokenStorage } from './tokenStorage';

export type Session = {
  serverUrl: string;
  /** Null when signed out. */
  token: string | null;
  /** Null until the user has created or joined an agency. */
  membership: Membership | null;
};

const storageKey = 'v1|session';

export async function loadSession(): Promise<Session> {
  const stored = await deviceStorage.getItem(storageKey);
  // The iOS keychain outlives an uninstall, so a token counts only beside its server's address.
  if (!stored) {
    return { serverUrl: serverAddress.builtIn, token: null, membership: null };
  }
  const { serverUrl, membership }: Omit<Session, 'token'> = JSON.parse(stored);
  if (!serverAddress.changeable && serverUrl !== serverAddress.builtIn) {
    return { serverUrl: serverAddress.builtIn, token: null, membership: null };
  }
  const token = await tokenStorage.read();
  return { serverUrl, token, membership: token ? membership : null };
}

/** The token goes only into the keychain, and last, so it is never paired with an earlier server. */
export async function saveSession({ token, ...rest }: Session): Promise<void> {
  if (!token) {
    await tokenStorage.clear();
  }
  await deviceStorage.setItem(storageKey, JSON.stringify(rest));
  if (token) {
    await tokenStorage.save(token);
  }
}
