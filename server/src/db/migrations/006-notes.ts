import { createAgencyTable, type MigrationDb } from './columns';

export async function up(db: MigrationDb): Promise<void> {
  await createAgencyTable(db, 'notes', {
    columns: {
      recordType: 'text',
      recordId: 'text',
      recordName: 'text',
      authorId: 'text?',
      body: 'text',
      mentions: 'text',
      unreadBy: 'text',
      pinned: 'integer',
      outcome: 'text?',
      dueOn: 'text?',
      assigneeId: 'text?',
      done: 'integer',
      position: 'text',
      pending: 'integer',
      createdAt: 'text',
      editedAt: 'text?',
      deletedAt: 'text?',
      version: 'integer',
      stamps: 'text',
    },
    indexes: [
      ['recordId', 'position'],
      ['pending', 'createdAt'],
    ],
  });
}
