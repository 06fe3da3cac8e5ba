import {
  setImmediate as nextTurn,
  setTimeout as pause,
} from 'node:timers/promises';
import type { DeviceStorage } from '../../app/src/redux/sliceStorage';

/** A device's storage, whose reads or writes can be made to fail. */
export class MemoryStorage implements DeviceStorage {
  readonly rows = new Map<string, string>();
  failing: 'reads' | 'writes' | undefined;
  readDelayMs = 0;

  async getItem(key: string): Promise<string | null> {
    return (await this.getMany([key]))[key] ?? null;
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    await pause(this.readDelayMs);
    await this.#reach('reads');
    return Object.fromEntries(
      keys.map(key => [key, this.rows.get(key) ?? null]),
    );
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.rows.keys()];
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setMany({ [key]: value });
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    await this.#reach('writes');
    for (const [key, value] of Object.entries(entries)) {
      // Phones store UTF-8, which half an emoji does not survive.
      this.rows.set(key, String(Buffer.from(value)));
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    await this.#reach('writes');
    keys.forEach(key => this.rows.delete(key));
  }

  async #reach(kind: 'reads' | 'writes'): Promise<void> {
    await nextTurn();
    if (this.failing === kind) {
      throw new Error(`The device's ${kind} are failing.`);
    }
  }
}
