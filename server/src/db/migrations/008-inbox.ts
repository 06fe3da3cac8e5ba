import { createAgencyTable, type MigrationDb } from './columns';

export async function up(db: MigrationDb): Promise<void> {
  await createAgencyTable(db, 'threads', {
    columns: {
      from: 'text',
      fromName: 'text',
      subject: 'text',
      lastAt: 'text',
      messageCount: 'integer',
      archived: 'integer',
      hasResume: 'integer',
      automatic: 'integer',
      links: 'text',
      authorIds: 'text',
      unreadBy: 'text',
      alertedAt: 'text?',
      version: 'integer',
    },
  });

  await createAgencyTable(db, 'threadListings', {
    columns: { list: 'text', threadId: 'text', lastAt: 'text' },
    references: { threadId: 'threads' },
    indexes: [['list', 'lastAt', 'id'], ['threadId']],
  });

  await createAgencyTable(db, 'emails', {
    columns: {
      threadId: 'text',
      position: 'integer',
      direction: 'text',
      status: 'text',
      failure: 'text?',
      reached: 'text?',
      authorId: 'text?',
      from: 'text',
      fromName: 'text',
      replyTo: 'text?',
      to: 'text',
      cc: 'text',
      subject: 'text',
      attachmentIds: 'text',
      hasResume: 'integer',
      hasInvitation: 'integer',
      decoded: 'text',
      automatic: 'integer',
      automaticKind: 'text?',
      linkedRecordType: 'text?',
      linkedRecordId: 'text?',
      providerId: 'text?',
      references: 'text',
      createdAt: 'text',
      version: 'integer',
      // Last, so that reading the other columns never pages through it.
      bodyText: 'text',
    },
    indexes: [['threadId', 'position'], ['from'], ['providerId'], ['status']],
  });

  await createAgencyTable(db, 'emailLinks', {
    columns: {
      emailId: 'text',
      threadId: 'text',
      recordType: 'text',
      recordId: 'text',
    },
    references: { emailId: 'emails' },
    indexes: [['threadId'], ['recordId']],
    unique: [['emailId', 'recordId']],
  });

  await createAgencyTable(db, 'threadKeys', {
    columns: { threadId: 'text' },
    indexes: [['threadId']],
  });

  await createAgencyTable(db, 'emailFingerprints', { columns: {} });

  await createAgencyTable(db, 'newResumes', {
    columns: {
      name: 'text',
      emailId: 'text?',
      createdAt: 'text',
      version: 'integer',
    },
    references: { emailId: 'emails' },
    indexes: [['createdAt', 'id'], ['emailId']],
  });
}
