import { createAgencyTable, table, type MigrationDb } from './columns';

export async function up(db: MigrationDb): Promise<void> {
  await table(db, 'users', { id: 'text', email: 'text', createdAt: 'text' })
    .addPrimaryKeyConstraint('users_key', ['id'])
    .addUniqueConstraint('users_email', ['email'])
    .execute();

  await table(db, 'signInCodes', {
    email: 'text',
    id: 'text',
    codeHash: 'text?',
    wrongTries: 'integer',
    createdAt: 'text',
  })
    .addPrimaryKeyConstraint('signInCodes_key', ['email', 'id'])
    .execute();
  await db.schema
    .createIndex('signInCodes_by_createdAt')
    .on('signInCodes')
    .column('createdAt')
    .execute();

  await table(db, 'sessions', {
    tokenHash: 'text',
    userId: 'text',
    email: 'text',
    agencyId: 'text?',
    memberId: 'text?',
    device: 'text?',
    createdAt: 'text',
    lastSeenAt: 'text',
  })
    .addPrimaryKeyConstraint('sessions_key', ['tokenHash'])
    .addForeignKeyConstraint('sessions_userId', ['userId'], 'users', ['id'])
    .execute();
  await db.schema
    .createIndex('sessions_by_userId')
    .on('sessions')
    .column('userId')
    .execute();
  await db.schema
    .createIndex('sessions_by_lastSeenAt')
    .on('sessions')
    .column('lastSeenAt')
    .execute();

  await table(db, 'agencies', {
    id: 'text',
    number: 'integer',
    name: 'text',
    inboundName: 'text',
    feedToken: 'text',
    country: 'text?',
    timeZone: 'text',
    currency: 'text',
    version: 'integer',
    epoch: 'text',
    createdAt: 'text',
  })
    .addPrimaryKeyConstraint('agencies_key', ['id'])
    .addUniqueConstraint('agencies_number', ['number'])
    .addUniqueConstraint('agencies_inboundName', ['inboundName'])
    .addUniqueConstraint('agencies_feedToken', ['feedToken'])
    .execute();

  await createAgencyTable(db, 'members', {
    columns: {
      authUserId: 'text?',
      name: 'text',
      email: 'text',
      role: 'text',
      status: 'text',
      inviteCode: 'text?',
      inviteExpiresAt: 'text?',
      version: 'integer',
    },
  });
  await db.schema
    .createIndex('members_by_email')
    .on('members')
    .column('email')
    .execute();
}
