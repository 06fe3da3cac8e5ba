import { createAgencyTable, type MigrationDb } from './columns';

export async function up(db: MigrationDb): Promise<void> {
  await createAgencyTable(db, 'nameKeys', {
    columns: { key: 'text' },
    indexes: [['key']],
  });

  await createAgencyTable(db, 'differentPeople', {
    columns: { firstId: 'text', secondId: 'text' },
    indexes: [['secondId']],
    unique: [['firstId', 'secondId']],
  });

  await createAgencyTable(db, 'redirects', {
    columns: { targetId: 'text', survivorId: 'text' },
    indexes: [['survivorId']],
  });

  await createAgencyTable(db, 'merges', {
    columns: {
      survivorId: 'text',
      mergedAt: 'text',
      mergedBy: 'text?',
      activityId: 'text',
      other: 'text',
      before: 'text',
      after: 'text',
      belongings: 'text',
      droppedCards: 'text',
      mail: 'text',
    },
    indexes: [['survivorId'], ['mergedAt']],
  });
}
