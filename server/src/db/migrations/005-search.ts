import { createSearchIndex } from '../search/schema';
import { createAgencyTable, type MigrationDb } from './columns';

export async function up(db: MigrationDb): Promise<void> {
  await createSearchIndex(db);
  await createAgencyTable(db, 'savedSearches', {
    columns: {
      memberId: 'text',
      name: 'text',
      criteria: 'text',
      version: 'integer',
    },
    references: { memberId: 'members' },
    indexes: [['memberId']],
  });
}
