import { newId } from '../newId';
import type { StorageSlots } from '../platformTypes';

/** Resolves with the function that lets the lock go, or undefined if another tab holds it. */
function tryLock(name: string): Promise<(() => void) | undefined> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, { ifAvailable: true }, lock =>
        lock
          ? new Promise<void>(release => resolve(release))
          : resolve(undefined),
      )
      .catch(reject);
  });
}

const lockedSlots: StorageSlots = {
  async claim(account) {
    for (let slot = 0; ; slot += 1) {
      const release = await tryLock(account + slot);
      if (release) {
        return { name: String(slot), release };
      }
    }
  },
  async whileAbandoned(account, slot, work) {
    const release = await tryLock(account + slot);
    if (release) {
      await work().finally(release);
    }
  },
};

/** Pages on plain HTTP have no locks. Taking a live tab's commands only sends them twice, which is harmless. */
const unlockedSlots: StorageSlots = {
  claim: async () => ({ name: newId(), release: () => undefined }),
  whileAbandoned: (_account, _slot, work) => work(),
};

export const storageSlots = 'locks' in navigator ? lockedSlots : unlockedSlots;
