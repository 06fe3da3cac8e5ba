import { createAgencyTable, type MigrationDb } from './columns';

const record = {
  ownerId: 'text',
  createdAt: 'text',
  updatedAt: 'text',
  deletedAt: 'text?',
  version: 'integer',
  stamps: 'text',
} as const;

const person = {
  firstName: 'text',
  lastName: 'text',
  email: 'text?',
  phone: 'text?',
} as const;

export async function up(db: MigrationDb): Promise<void> {
  await createAgencyTable(db, 'candidates', {
    columns: {
      ...record,
      ...person,
      title: 'text?',
      location: 'text?',
      skills: 'text',
      resumeFileId: 'text?',
      otherEmails: 'text',
      otherPhones: 'text',
      links: 'text',
      employer: 'text?',
      languages: 'text',
      payNow: 'text?',
      payWanted: 'text?',
      noticePeriod: 'text?',
      availableFrom: 'text?',
      rightToWork: 'text?',
      source: 'text?',
      tags: 'text',
      doNotContact: 'integer',
      noteCount: 'integer',
      employments: 'text',
      education: 'text',
    },
    references: { ownerId: 'members' },
    indexes: [['ownerId'], ['deletedAt']],
  });

  await createAgencyTable(db, 'clients', {
    columns: { ...record, name: 'text', website: 'text?', industry: 'text?' },
    references: { ownerId: 'members' },
    indexes: [['deletedAt']],
  });

  await createAgencyTable(db, 'contacts', {
    columns: {
      ...record,
      ...person,
      clientId: 'text',
      clientName: 'text',
      position: 'text?',
    },
    references: { ownerId: 'members', clientId: 'clients' },
    indexes: [['clientId'], ['deletedAt']],
  });

  await createAgencyTable(db, 'jobs', {
    columns: {
      ...record,
      clientId: 'text',
      clientName: 'text',
      title: 'text',
      location: 'text',
      employmentType: 'text',
      salaryMin: 'real?',
      salaryMax: 'real?',
      salaryPeriod: 'text',
      currency: 'text',
      openings: 'integer',
      status: 'text',
      publishToWebsite: 'integer',
      postToBoards: 'integer',
      stageCounts: 'text',
      skills: 'text',
      description: 'text',
    },
    references: { ownerId: 'members', clientId: 'clients' },
    indexes: [
      ['deletedAt', 'createdAt'],
      ['status', 'deletedAt', 'createdAt'],
      ['clientId', 'deletedAt', 'createdAt'],
    ],
  });

  await createAgencyTable(db, 'addresses', {
    columns: { recordType: 'text', recordId: 'text', address: 'text' },
    indexes: [['address'], ['recordId']],
  });

  await createAgencyTable(db, 'deletions', {
    columns: {
      recordType: 'text',
      recordId: 'text',
      deletedAt: 'text',
      deletedBy: 'text?',
      withClientId: 'text?',
    },
    indexes: [['deletedAt', 'id'], ['recordId'], ['withClientId']],
  });

  await createAgencyTable(db, 'forgottenIds', { columns: {} });
}
