import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

export type FileStore = {
  /** Resolves, with the storage key, once the bytes would survive a power cut. */
  put(agencyId: string, bytes: Uint8Array): Promise<string>;
  read(storageKey: string): Promise<Buffer>;
  stream(storageKey: string): Promise<Readable>;
  remove(storageKey: string): Promise<void>;
  removeAllOf(agencyId: string): Promise<void>;
};

async function syncFolder(path: string): Promise<void> {
  // Windows cannot sync a folder, and journals new entries by itself.
  if (process.platform !== 'win32') {
    const folder = await open(path);
    await folder.sync().finally(() => folder.close());
  }
}

export function createDiskStore(root: string): FileStore {
  return {
    async put(agencyId, bytes) {
      const storageKey = `${agencyId}/${randomUUID()}`;
      const path = join(root, storageKey);
      if (await mkdir(dirname(path), { recursive: true, mode: 0o700 })) {
        await syncFolder(root);
      }
      await writeFile(path, bytes, { flush: true, mode: 0o600 });
      await syncFolder(dirname(path));
      return storageKey;
    },
    read: storageKey => readFile(join(root, storageKey)),
    stream: async storageKey =>
      (await open(join(root, storageKey))).createReadStream(),
    remove: storageKey => rm(join(root, storageKey), { force: true }),
    removeAllOf: agencyId =>
      rm(join(root, agencyId), { recursive: true, force: true }),
  };
}
