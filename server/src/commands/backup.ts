import { statSync } from 'node:fs';
import { countRows } from '../backup/format';
import { printProgress } from '../backup/progress';
import { describeContents } from '../backup/summary';
import { writeBackup } from '../backup/writeBackup';
import { findDatabase } from '../db/database';
import { getSchemaStatus } from '../db/upgrade';
import { openFileStore } from '../files/fileStore';
import type { Settings } from '../settings';
import { SetupError } from '../setupError';
import { createShutdownSignal } from './shutdownSignal';

function assertPathAvailable(path: string): void {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (stats && (stats.size > 0 || !stats.isFile())) {
    throw new SetupError(`${path} already exists. Name a new file.`);
  }
}

export async function runBackup(
  settings: Settings,
  path: string,
): Promise<void> {
  assertPathAvailable(path);
  const database = await findDatabase(settings);
  if (!database || (await getSchemaStatus(database)) === 'new') {
    const location = settings.databaseUrl
      ? 'at DATABASE_URL'
      : `in DATA_DIR (${settings.dataDir})`;
    throw new SetupError(`There is nothing to back up ${location}.`);
  }
  const files = openFileStore(settings);
  const { manifest, missingKeys } = await writeBackup(
    { database, files, startProgress: printProgress },
    path,
    createShutdownSignal(),
  )
    .catch(cause => {
      throw SetupError.because('No backup was made', cause);
    })
    .finally(() => database.root.destroy());

  const fileCount = countRows(manifest, 'files') - missingKeys.length;
  console.log(`Saved ${describeContents(manifest, fileCount)} to ${path}`);
  if (countRows(manifest, 'mailboxes') > 0) {
    const key = settings.secretKey ? 'SECRET_KEY' : 'secret.key from DATA_DIR';
    console.log(
      `Its mailbox passwords open only with ${key}. Keep a copy of that somewhere else.`,
    );
  }
  if (missingKeys.length > 0) {
    throw new SetupError(
      `The backup lacks files that are missing from ${files.location}: ${missingKeys.length}, such as ${missingKeys[0]}.`,
    );
  }
}
