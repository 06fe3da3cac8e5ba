import { createAgencyTable, type MigrationDb } from './columns';

export async function up(db: MigrationDb): Promise<void> {
  await db.schema
    .alterTable('members')
    .addColumn('signature', db.engine.textType, column =>
      column.notNull().defaultTo(''),
    )
    .execute();

  await createAgencyTable(db, 'templates', {
    columns: {
      name: 'text',
      subject: 'text',
      body: 'text',
      version: 'integer',
    },
  });

  await createAgencyTable(db, 'deliveries', {
    columns: {
      owedTo: 'text',
      failedAttempts: 'integer',
      jobId: 'text?',
      invitation: 'text?',
    },
  });

  await createAgencyTable(db, 'bounces', {
    columns: { address: 'text', reason: 'text', version: 'integer' },
    unique: [['address']],
  });
}
