import { createAgencyTable, type MigrationDb } from './columns';

export async function up(db: MigrationDb): Promise<void> {
  await createAgencyTable(db, 'mailboxes', {
    columns: {
      address: 'text',
      host: 'text',
      port: 'integer',
      security: 'text',
      username: 'text?',
      sealedPassword: 'text',
      folder: 'text',
      since: 'text',
      connectedAt: 'text',
      revision: 'integer',
      leaseOwnerId: 'text?',
      leaseExpiresAt: 'text',
      uidValidity: 'text',
      lastUid: 'integer',
      firstNewUid: 'integer',
      status: 'text',
      failure: 'text?',
      checkedAt: 'text',
      waiting: 'integer',
      missed: 'text',
    },
  });
}
