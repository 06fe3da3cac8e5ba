import { sql } from 'kysely';
import { createAgencyTable, type MigrationDb } from './columns';

export async function up(db: MigrationDb): Promise<void> {
  await createAgencyTable(db, 'files', {
    columns: {
      version: 'integer',
      name: 'text',
      mime: 'text',
      size: 'integer',
      storageKey: 'text',
      parsed: 'integer',
      unreadable: 'integer',
      isResume: 'integer',
      candidateId: 'text?',
      sender: 'text?',
      uploadedBy: 'text?',
      createdAt: 'text',
    },
    indexes: [['candidateId']],
  });

  await createAgencyTable(db, 'fileTexts', {
    columns: { text: 'text', resume: 'text' },
  });

  await createAgencyTable(db, 'terms', {
    columns: { label: 'text', uses: 'integer' },
  });

  await db.schema
    .createIndex('candidates_by_resumeFileId')
    .on('candidates')
    .columns(['agencyId', 'resumeFileId'])
    .where(sql.ref('resumeFileId'), 'is not', null)
    .execute();
}
