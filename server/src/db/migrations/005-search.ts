import { createAgencyTable, type MigrationDb } from './columns';

export async function up(db: MigrationDb): Promise<void> {
  await db.engine.search.createTables(db.trx);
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
