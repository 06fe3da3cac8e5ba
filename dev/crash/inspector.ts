import { AgencyDb } from '../../server/src/db/agencyDb';
import { connectDatabase } from '../../server/src/db/database';
import {
  openFileStore,
  type FileStore,
} from '../../server/src/files/fileStore';
import { readSettings } from '../../server/src/settings';
import type { CommandSettings, User } from '../support';

/** Read access to one agency's state: through the API, and directly in storage. */
export type Inspector = { user: User; db: AgencyDb; files: FileStore };

/**
 * Runs `inspect` on a second database connection. The connection is closed afterwards, because
 * SQLite skips WAL recovery after a crash while another connection is open.
 */
export async function inspectStorage<Result>(
  environment: CommandSettings,
  user: User,
  inspect: (inspector: Inspector) => Promise<Result>,
): Promise<Result> {
  const settings = readSettings(environment);
  const database = await connectDatabase(settings);
  try {
    const agency = await database.root
      .selectFrom('agencies')
      .selectAll()
      .where('id', '=', user.agency.id)
      .executeTakeFirstOrThrow();
    return await inspect({
      user,
      db: new AgencyDb(database, agency),
      files: openFileStore(settings),
    });
  } finally {
    await database.root.destroy();
  }
}
