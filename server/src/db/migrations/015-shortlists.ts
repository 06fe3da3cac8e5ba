import { createAgencyTable, type MigrationDb } from './columns';

export async function up(db: MigrationDb): Promise<void> {
  await db.schema
    .alterTable('stages')
    .addColumn('isInterview', 'bigint', column => column.notNull().defaultTo(0))
    .execute();

  await createAgencyTable(db, 'submissions', {
    columns: {
      jobId: 'text',
      candidateId: 'text',
      clientId: 'text',
      contactIds: 'text',
      memberId: 'text',
      emailId: 'text',
      resumeId: 'text?',
      resumeName: 'text?',
      sentAt: 'text?',
      version: 'integer',
      summary: 'text',
    },
    indexes: [['jobId'], ['candidateId'], ['emailId']],
  });

  await createAgencyTable(db, 'interviews', {
    columns: {
      jobId: 'text',
      candidateId: 'text',
      ownerId: 'text',
      startsAt: 'text',
      durationMinutes: 'integer',
      location: 'text',
      message: 'text',
      invitesCandidate: 'integer',
      invitesOwner: 'integer',
      contactIds: 'text',
      organizerAddress: 'text',
      sequence: 'integer',
      emailIdsByGuest: 'text',
      deletedAt: 'text?',
      version: 'integer',
      stamps: 'text',
    },
    indexes: [['startsAt', 'id'], ['jobId'], ['candidateId']],
  });
}
