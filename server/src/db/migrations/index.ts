import { Migrator, type Migration } from 'kysely';
import type { Database } from '../database';
import * as accounts from './001-accounts';
import * as journal from './002-journal';
import * as records from './003-records';
import * as pipeline from './004-pipeline';
import * as search from './005-search';
import * as notes from './006-notes';
import * as files from './007-files';
import * as inbox from './008-inbox';
import * as mail from './009-mail';
import * as triggers from './010-triggers';
import * as mailbox from './011-mailbox';
import * as imports from './012-imports';
import * as duplicates from './013-duplicates';
import * as feeds from './014-feeds';
import * as shortlists from './015-shortlists';
import type { MigrationDb } from './columns';

/** Forward only. A released migration is never edited. */
const migrations: Record<string, { up(db: MigrationDb): Promise<void> }> = {
  '001-accounts': accounts,
  '002-journal': journal,
  '003-records': records,
  '004-pipeline': pipeline,
  '005-search': search,
  '006-notes': notes,
  '007-files': files,
  '008-inbox': inbox,
  '009-mail': mail,
  '010-triggers': triggers,
  '011-mailbox': mailbox,
  '012-imports': imports,
  '013-duplicates': duplicates,
  '014-feeds': feeds,
  '015-shortlists': shortlists,
};

export const migrationNames = Object.keys(migrations).sort();
export const latestMigration = migrationNames.at(-1) ?? '';

/** Processes that start together take turns, and the later ones find nothing left to do. */
export async function migrate(
  { root, engine }: Database,
  targetMigration = latestMigration,
): Promise<void> {
  const forEngine = Object.entries(migrations).map(
    ([name, { up }]): [string, Migration] => [
      name,
      { up: trx => up({ schema: trx.schema, engine, trx }) },
    ],
  );
  const migrator = new Migrator({
    db: root,
    provider: { getMigrations: async () => Object.fromEntries(forEngine) },
  });
  const { error } = await migrator.migrateTo(targetMigration);
  if (error) {
    throw error;
  }
}
