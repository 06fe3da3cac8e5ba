import { createAgencyTable, type MigrationDb } from './columns';

export async function up(db: MigrationDb): Promise<void> {
  await createAgencyTable(db, 'stages', {
    columns: {
      name: 'text',
      order: 'integer',
      isTerminal: 'integer',
      kind: 'text',
      version: 'integer',
    },
  });

  await createAgencyTable(db, 'applications', {
    columns: {
      jobId: 'text',
      candidateId: 'text',
      stageId: 'text',
      movedAt: 'text',
      movedBy: 'text?',
      moveId: 'text?',
      reason: 'text?',
      previous: 'text?',
      startDate: 'text?',
      pay: 'text?',
      fee: 'text?',
      candidate: 'text',
      deletedAt: 'text?',
      version: 'integer',
      stamps: 'text',
    },
    references: { jobId: 'jobs', candidateId: 'candidates', stageId: 'stages' },
    indexes: [['candidateId']],
    unique: [['jobId', 'candidateId']],
  });
}
