import { checkBackup, type CheckedBackup } from '../backup/checkBackup';
import { printProgress } from '../backup/progress';
import { restoreBackup } from '../backup/restoreBackup';
import { describeContents } from '../backup/summary';
import { holdingDataDir } from '../dataDir';
import { connectDatabase } from '../db/database';
import { checkSecretKey } from '../doctor/storage';
import { openCheckedFileStore } from '../files/checkFileStore';
import type { Settings } from '../settings';
import { SetupError } from '../setupError';

const describeBackup = ({ manifest, fileCount }: CheckedBackup): string =>
  `${describeContents(manifest, fileCount)}, as of ${manifest.createdAt}`;

export async function runRestoreCheck(path: string): Promise<void> {
  const backup = await checkBackup(path, printProgress);
  console.log(`${path} is intact. It holds ${describeBackup(backup)}.`);
}

export async function runRestore(
  settings: Settings,
  path: string,
): Promise<void> {
  const backup = await checkBackup(path, printProgress);
  await holdingDataDir(settings, async () => {
    const files = await openCheckedFileStore(settings);
    const database = await connectDatabase(settings);
    try {
      await restoreBackup(
        { database, files, startProgress: printProgress },
        backup,
      );
      console.log(`Restored ${describeBackup(backup)}.`);
      for await (const { level, text } of checkSecretKey(settings, database)) {
        if (level !== 'ok') {
          console.log(text);
        }
      }
    } catch (cause) {
      throw cause instanceof SetupError
        ? cause
        : SetupError.because(
            'The restore stopped. Fix this, then run it again',
            cause,
          );
    } finally {
      await database.root.destroy();
    }
  });
}
