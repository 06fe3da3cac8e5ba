import { createAgencyTable, type MigrationDb } from './columns';

export async function up(db: MigrationDb): Promise<void> {
  await createAgencyTable(db, 'imports', {
    columns: {
      type: 'text',
      fileName: 'text?',
      memberId: 'text',
      createdAt: 'text',
      status: 'text',
      failure: 'text?',
      total: 'integer',
      processed: 'integer',
      created: 'integer',
      updated: 'integer',
      skipped: 'integer',
      rejected: 'integer',
      waiting: 'integer',
      undone: 'integer',
      spared: 'integer',
      choices: 'text',
      headings: 'text',
      fileIds: 'text',
    },
    indexes: [['createdAt', 'id']],
  });

  await createAgencyTable(db, 'importBatches', {
    columns: {
      importId: 'text',
      savedAt: 'text',
      records: 'text',
      waitingFileIds: 'text',
    },
    references: { importId: 'imports' },
    indexes: [['importId', 'id']],
  });

  await createAgencyTable(db, 'rejectedRows', {
    columns: {
      importId: 'text',
      number: 'integer',
      reason: 'text',
      gist: 'text',
      cells: 'text',
    },
    references: { importId: 'imports' },
    indexes: [['importId', 'number']],
  });
}
