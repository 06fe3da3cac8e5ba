import type { Membership } from '@deskhand/core';
import {
  outboxAdopted,
  resumeOutbox,
  sourceAssigned,
} from '../../redux/slice/outboxSlice';
import {
  removeStored,
  SliceStorage,
  type DeviceStorage,
} from '../../redux/sliceStorage';
import { openStore, type AppStore } from '../../redux/store';
import { newId } from '../newId';
import { storageSlots } from './storageSlots';

/** What to remove from the device on closing. After a lost session, unsent work stays for its author. */
export type Wipe = 'nothing' | 'records' | 'everything';

export type AccountStorage = {
  store: AppStore;
  /** Takes over the unsent work of browser tabs that were closed. */
  adoptAbandoned(): Promise<void>;
  close(wipe: Wipe): Promise<void>;
};

export async function openAccountStorage(
  device: DeviceStorage,
  serverUrl: string,
  membership: Membership,
): Promise<AccountStorage> {
  const account = `v1|${serverUrl}|${membership.agency.id}|${membership.member.id}|`;
  const getKeyPrefix = (slot: string): string => `${account}${slot}|`;
  const ownSlot = await storageSlots.claim(account);

  async function listOtherSlots(): Promise<string[]> {
    const slots = (await device.getAllKeys())
      .filter(key => key.startsWith(account))
      .map(key => key.slice(account.length, key.indexOf('|', account.length)));
    return [...new Set(slots)].filter(slot => slot !== ownSlot.name);
  }

  const store = await listOtherSlots()
    .then(others =>
      openStore(
        device,
        getKeyPrefix(ownSlot.name),
        others.map(getKeyPrefix),
        membership,
      ),
    )
    .catch((error: unknown) => {
      ownSlot.release();
      throw error;
    });
  store.dispatch(sourceAssigned(newId()));

  async function adopt(prefix: string): Promise<void> {
    const abandoned = await new SliceStorage(device, `${prefix}outbox`).load();
    store.dispatch(outboxAdopted(resumeOutbox(abandoned)));
    await Promise.all([store.saveOutbox(), store.saveCache()]);
    await removeStored(device, key => key.startsWith(prefix));
  }

  return {
    store,
    async adoptAbandoned() {
      for (const slot of await listOtherSlots()) {
        await storageSlots.whileAbandoned(account, slot, () =>
          adopt(getKeyPrefix(slot)),
        );
      }
    },
    async close(wipe) {
      const isRecords = (key: string): boolean =>
        key.startsWith(account) && !key.includes('|outbox');
      const isOwn = (key: string): boolean =>
        key.startsWith(getKeyPrefix(ownSlot.name));
      try {
        await store.close();
        if (wipe !== 'nothing') {
          await removeStored(
            device,
            key => isRecords(key) || (wipe === 'everything' && isOwn(key)),
          );
        }
      } finally {
        ownSlot.release();
      }
    },
  };
}
