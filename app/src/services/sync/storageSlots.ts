import type { StorageSlots } from '../platformTypes';

const lastClaims = new Map<string, Promise<void>>();

/** A phone has one slot. The app and a background check take turns with it, or each would overwrite the other's outbox. */
export const storageSlots: StorageSlots = {
  async claim(account) {
    const released = lastClaims.get(account);
    let release = (): void => undefined;
    lastClaims.set(account, new Promise(resolve => (release = resolve)));
    await released;
    return { name: '0', release };
  },
  whileAbandoned: (_account, _slot, work) => work(),
};
