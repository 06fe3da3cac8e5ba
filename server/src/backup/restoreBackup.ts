import pMap from 'p-map';
import { systemClock } from '../clock';
import type { Database, Unscoped } from '../db/database';
import { migrate } from '../db/migrations';
import { deleteAllRows, insertRawRows } from '../db/rawRows';
import {
  deleteRestoreMarker,
  findRestoreMarker,
  createRestoreMarker,
} from '../db/restoreMarker';
import { findLastMigration, getSchemaStatus } from '../db/upgrade';
import { write } from '../db/write';
import { failOverdueMail } from '../features/outgoing/overdue';
import { rebuildSearchIndex } from '../features/search/rebuild';
import { failOverduePausedMail } from '../features/triggers/overdue';
import type { FileStore } from '../files/fileStore';
import { randomCode } from '../crypto/randomCode';
import { SetupError } from '../setupError';
import { readArchive } from './archive';
import type { CheckedBackup } from './checkBackup';
import {
  countRows,
  parseRows,
  parseStorageKey,
  parseTableName,
} from './format';
import type { ProgressReporter } from './progress';

type RestoreTarget = {
  database: Database;
  files: FileStore;
  startProgress: ProgressReporter;
};

const emptyTargetHint =
  'Restore into a new DATA_DIR, or a new database at DATABASE_URL.';

async function assertNoAgencies(db: Unscoped): Promise<void> {
  if (
    await db.selectFrom('agencies').select('id').limit(1).executeTakeFirst()
  ) {
    throw new SetupError(
      `This database already holds data, which a restore never overwrites. ${emptyTargetHint}`,
    );
  }
}

/** Migrates the empty database to `migration`, the schema version of the backup. */
async function prepareTables(
  database: Database,
  migration: string,
): Promise<void> {
  if ((await getSchemaStatus(database)) !== 'new') {
    await assertNoAgencies(database.root);
  }
  if (((await findLastMigration(database)) ?? '') > migration) {
    throw new SetupError(
      `This database was set up by a later release than the backup. ${emptyTargetHint}`,
    );
  }
  await migrate(database, migration);
}

async function loadRows(
  { database, startProgress }: RestoreTarget,
  { path, manifest, checksum }: CheckedBackup,
): Promise<void> {
  const advanceProgress = startProgress('Restoring rows', countRows(manifest));
  await database.root.transaction().execute(async trx => {
    await database.engine.lock(trx, 'restore');
    await assertNoAgencies(trx);
    // A database without agencies can still hold users and sessions from a trial sign-in.
    for (const table of manifest.tables.toReversed()) {
      await deleteAllRows(trx, table);
    }
    for await (const entry of readArchive(path)) {
      const table = manifest.tables.find(
        ({ name }) => name === parseTableName(entry),
      );
      if (table) {
        const rows = await parseRows(entry);
        await insertRawRows(trx, table, rows);
        advanceProgress(rows.length);
      } else if (parseStorageKey(entry)) {
        break;
      }
    }
    await createRestoreMarker(trx, checksum);
  });
}

async function loadFiles(
  { files, startProgress }: RestoreTarget,
  { path, fileCount }: CheckedBackup,
): Promise<void> {
  const advanceProgress = startProgress('Restoring files', fileCount);
  await pMap(
    readArchive(path),
    async entry => {
      const storageKey = parseStorageKey(entry);
      if (storageKey) {
        await files.write(storageKey, entry.bytes);
        advanceProgress(1);
      }
    },
    { concurrency: 8 },
  );
}

/** The source kept running after the backup, so sync cursors are ahead of this data and queued mail may have been sent. */
async function invalidateStaleState(database: Database): Promise<void> {
  const agencies = await database.root
    .updateTable('agencies')
    .set({ epoch: randomCode(8) })
    .returning('id')
    .execute();
  for (const { id: agencyId } of agencies) {
    await write(
      { database, clock: systemClock },
      { agencyId, memberId: null },
      async tx => {
        await failOverdueMail(tx);
        await failOverduePausedMail(tx);
      },
    );
  }
}

/** Rows load in one transaction. The later steps are idempotent, so a rerun resumes an interrupted restore. */
export async function restoreBackup(
  target: RestoreTarget,
  backup: CheckedBackup,
): Promise<void> {
  const { database, startProgress } = target;
  if ((await findRestoreMarker(database)) !== backup.checksum) {
    await prepareTables(database, backup.manifest.migration);
    await loadRows(target, backup);
  }
  await loadFiles(target, backup);
  await migrate(database);
  await rebuildSearchIndex(
    database,
    startProgress(
      'Indexing for search',
      countRows(backup.manifest, 'searchDocs'),
    ),
  );
  await invalidateStaleState(database);
  await deleteRestoreMarker(database);
}
