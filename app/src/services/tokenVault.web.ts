import type { TokenVault } from './platformTypes';

const key = 'deskhand.session';

export const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(key),
  save: async token => localStorage.setItem(key, token),
  clear: async () => localStorage.removeItem(key),
};
