import type { Membership } from '@deskhand/core';
import { outboxAdopted, resumeOutbox } from '../../redux/slice/outboxSlice';
import { removeStored, SliceStorage } from '../../redux/sliceStorage';
import { openStore, type DeskStore } from '../../redux/store';
import type { DeviceStorage } from '../deviceStorage';
import { storageSlots } from './storageSlots';

/** What to remove from the device on closing. After a lost session, unsent work stays for its author. */
export type Wipe = 'nothing' | 'records' | 'everything';

export type AccountStorage = {
  store: DeskStore;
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
  const prefixOf = (slot: string): string => `${account}${slot}|`;
  const own = await storageSlots.claim(account);
  const store = await openStore(device, prefixOf(own.name), membership).catch(
    (error: unknown) => {
      own.release();
      throw error;
    },
  );

  async function adopt(prefix: string): Promise<void> {
    const abandoned = await new SliceStorage(device, `${prefix}outbox`).load();
    store.dispatch(outboxAdopted(resumeOutbox(abandoned)));
    await store.saveOutbox();
    await removeStored(device, key => key.startsWith(prefix));
  }

  return {
    store,
    async adoptAbandoned() {
      const keys = (await device.getAllKeys()).filter(key =>
        key.startsWith(account),
      );
      const slots = new Set(
        keys.map(key =>
          key.slice(account.length, key.indexOf('|', account.length)),
        ),
      );
      slots.delete(own.name);
      for (const slot of slots) {
        await storageSlots.whileAbandoned(account, slot, () =>
          adopt(prefixOf(slot)),
        );
      }
    },
    async close(wipe) {
      await store.close();
      const isCache = (key: string): boolean =>
        key.startsWith(account) && key.includes('|cache');
      const isOwn = (key: string): boolean =>
        key.startsWith(prefixOf(own.name));
      if (wipe !== 'nothing') {
        await removeStored(
          device,
          key => isCache(key) || (wipe === 'everything' && isOwn(key)),
        );
      }
      own.release();
    },
  };
}
