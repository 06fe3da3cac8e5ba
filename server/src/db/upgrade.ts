import { DEFAULT_MIGRATION_TABLE, sql } from 'kysely';
import { SetupError } from '../setupError';
import type { Database } from './database';
import { hasTable } from './listTables';
import { latestMigration, migrate, migrationNames } from './migrations';
import { assertNoPartialRestore } from './restoreMarker';
import { copyBeforeUpgrade } from './sqlite/upgradeCopy';

/** Returns undefined if no migration has been applied. */
export async function findLastMigration(
  database: Database,
  executor = database.root,
): Promise<string | undefined> {
  if (!(await hasTable(database, DEFAULT_MIGRATION_TABLE, executor))) {
    return undefined;
  }
  const { rows } = await sql<{ name: string | null }>`
    select max(name) as name from ${sql.id(DEFAULT_MIGRATION_TABLE)}`.execute(
    executor,
  );
  return rows[0]?.name ?? undefined;
}

/** Read-only. Throws for a schema from a newer release, or a partial restore. */
export async function getSchemaStatus(
  database: Database,
): Promise<'new' | 'older' | 'current'> {
  const lastMigration = await findLastMigration(database);
  if (!lastMigration) {
    return 'new';
  }
  if (!migrationNames.includes(lastMigration)) {
    throw new SetupError(
      'A newer release of Deskhand has used this database, so this one leaves it untouched. Upgrade Deskhand, or restore an earlier backup.',
    );
  }
  await assertNoPartialRestore(database);
  return lastMigration === latestMigration ? 'current' : 'older';
}

export async function upgradeDatabase(database: Database): Promise<void> {
  if ((await getSchemaStatus(database)) === 'older' && database.file) {
    await copyBeforeUpgrade(database.root, database.file);
  }
  await migrate(database);
}
