import { accessSync, constants, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { Settings } from './settings';
import { SetupError } from './setupError';

export const filesDirIn = (dataDir: string): string => join(dataDir, 'files');

export function prepareDataDir(dataDir: string): void {
  try {
    mkdirSync(filesDirIn(dataDir), { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
  } catch (cause) {
    throw SetupError.because("Deskhand can't write to DATA_DIR", cause);
  }
}

function takeLock(dataDir: string): Sqlite.Database {
  try {
    // Node has no file locks, so this borrows SQLite's, which end with the process however it dies.
    const lock = new Sqlite(join(dataDir, 'deskhand.lock'), { timeout: 1_000 });
    return lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (cause) {
    throw (cause as NodeJS.ErrnoException).code === 'SQLITE_BUSY'
      ? new SetupError(
          `Another Deskhand is using this DATA_DIR (${dataDir}). Stop it first.`,
        )
      : SetupError.because("Deskhand can't write to DATA_DIR", cause);
  }
}

/** Runs `work` as the only server or restore on this SQLite folder. A second would not hear of its changes. */
export async function holdingDataDir<Result>(
  { dataDir, databaseUrl }: Settings,
  work: () => Promise<Result>,
): Promise<Result> {
  prepareDataDir(dataDir);
  if (databaseUrl) {
    return work();
  }
  const lock = takeLock(dataDir);
  return work().finally(() => lock.close());
}
