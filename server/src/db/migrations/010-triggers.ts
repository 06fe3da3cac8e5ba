import { createAgencyTable, type MigrationDb } from './columns';

export async function up(db: MigrationDb): Promise<void> {
  await createAgencyTable(db, 'triggers', {
    columns: {
      event: 'text',
      targetValue: 'text?',
      templateId: 'text',
      enabled: 'integer',
      version: 'integer',
    },
    references: { templateId: 'templates' },
  });

  await createAgencyTable(db, 'firings', {
    columns: {
      triggerId: 'text',
      event: 'text',
      cause: 'text',
      templateName: 'text',
      memberId: 'text',
      candidateId: 'text',
      jobId: 'text?',
      applicationId: 'text?',
      outcome: 'text',
      reason: 'text?',
      countedOn: 'text?',
      createdAt: 'text',
      position: 'text',
      version: 'integer',
    },
    indexes: [
      ['position', 'id'],
      ['cause'],
      ['candidateId'],
      ['memberId', 'outcome', 'countedOn'],
    ],
  });
}
