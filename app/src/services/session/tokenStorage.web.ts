import type { TokenStorage } from '../platformTypes';

const key = 'deskhand.session';

export const tokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(key),
  save: async token => localStorage.setItem(key, token),
  clear: async () => localStorage.removeItem(key),
};
