import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { ByteStore } from './fileStore';
import { syncFolder, writeWhole } from './writeWhole';

export function createDiskStore(root: string): ByteStore {
  return {
    place: root,
    async write(storageKey, bytes) {
      const path = join(root, storageKey);
      const made = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      if (made) {
        await Promise.all([syncFolder(root), syncFolder(dirname(root))]);
      }
      await writeWhole(path, partialPath =>
        writeFile(partialPath, bytes, { flush: true, mode: 0o600 }),
      );
    },
    read: storageKey => readFile(join(root, storageKey)),
    stream: async storageKey =>
      (await open(join(root, storageKey))).createReadStream(),
    remove: storageKey => rm(join(root, storageKey), { force: true }),
    removeAllOf: agencyId =>
      rm(join(root, agencyId), { recursive: true, force: true }),
  };
}
