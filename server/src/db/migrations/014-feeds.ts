import { createAgencyTable, type MigrationDb } from './columns';

async function addAdvertColumns(db: MigrationDb): Promise<void> {
  const jobs = db.schema.alterTable('jobs');
  const texts = { workplace: 'on_site', city: '', region: '', postcode: '' };
  for (const [name, blank] of Object.entries(texts)) {
    await jobs
      .addColumn(name, db.engine.textType, column =>
        column.notNull().defaultTo(blank),
      )
      .execute();
  }
  await jobs.addColumn('country', db.engine.textType).execute();
  await jobs
    .addColumn('namesClient', 'bigint', column => column.notNull().defaultTo(0))
    .execute();
}

export async function up(db: MigrationDb): Promise<void> {
  await addAdvertColumns(db);

  await createAgencyTable(db, 'feedSettings', {
    columns: {
      color: 'text',
      logoFileId: 'text?',
      intro: 'text',
      privacyUrl: 'text?',
      indeed: 'integer',
      linkedin: 'integer',
      adzuna: 'integer',
      boardEmail: 'text?',
      linkedInCompanyId: 'text?',
      version: 'integer',
    },
  });

  await createAgencyTable(db, 'publications', { columns: { at: 'text' } });
  await createAgencyTable(db, 'boardReads', { columns: { at: 'text' } });

  await createAgencyTable(db, 'webhooks', {
    columns: {
      url: 'text',
      secret: 'text',
      enabled: 'integer',
      lastTriedAt: 'text?',
      failure: 'text?',
      createdAt: 'text',
    },
  });
}
