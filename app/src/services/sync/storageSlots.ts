import type { StorageSlots } from '../platformTypes';

/** A phone runs one copy of the app, which always has the first slot. */
export const storageSlots: StorageSlots = {
  claim: async () => ({ name: '0', release: () => undefined }),
  whileAbandoned: (_account, _slot, work) => work(),
};
