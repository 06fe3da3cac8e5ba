import { createAgencyTable, table, type MigrationDb } from './columns';

export async function up(db: MigrationDb): Promise<void> {
  await createAgencyTable(db, 'activities', {
    columns: {
      memberId: 'text?',
      kind: 'text',
      recordType: 'text?',
      recordId: 'text?',
      jobId: 'text?',
      tally: 'text?',
      at: 'text',
      position: 'text',
      detail: 'text',
    },
    indexes: [
      // Without id: with it, the planner scans this index for a record's timeline to avoid a sort.
      ['position', 'memberId', 'tally'],
      ['recordId', 'position'],
      ['jobId', 'position'],
    ],
  });

  await createAgencyTable(db, 'receipts', {
    columns: { requestHash: 'text', createdAt: 'text', answer: 'text' },
  });

  await createAgencyTable(db, 'tasks', {
    columns: {
      kind: 'text',
      payload: 'text',
      runAt: 'text',
      attempts: 'integer',
    },
  });
  await db.schema
    .createIndex('tasks_by_runAt')
    .on('tasks')
    .columns(['kind', 'runAt'])
    .execute();

  await table(db, 'changes', {
    agencyId: 'text',
    version: 'integer',
    size: 'integer',
    touched: 'text',
  })
    .addPrimaryKeyConstraint('changes_key', ['agencyId', 'version'])
    .execute();
}
