import { readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import { writeFileAtomically } from '../../files/atomicWrite';
import { SetupError } from '../../setupError';
import type { Unscoped } from '../database';

export const upgradeCopyName = 'before-upgrade.sqlite';

/** Replaces the previous upgrade's copy, and removes partial copies. */
export async function copyBeforeUpgrade(
  root: Unscoped,
  file: string,
): Promise<void> {
  const directory = dirname(file);
  try {
    for (const name of await readdir(directory)) {
      if (name.startsWith(upgradeCopyName) && name.includes('.partial')) {
        await rm(join(directory, name));
      }
    }
    await writeFileAtomically(join(directory, upgradeCopyName), partialPath =>
      sql`vacuum into ${partialPath}`.execute(root),
    );
  } catch (cause) {
    throw SetupError.because(
      "The database can't be copied within DATA_DIR, so it has not been upgraded",
      cause,
    );
  }
}
