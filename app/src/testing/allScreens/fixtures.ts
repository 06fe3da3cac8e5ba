import { waitFor } from '@testing-library/react-native';
import {
  addCandidate,
  addCard,
  addOpenJob,
  addRecruiter,
  foundAgency,
  stageId,
  standIn,
  type User,
} from '..';
import { addContact } from '../../../../dev/support/contacts';
import { importSheet } from '../../../../dev/support/imports';
import {
  deliverMail,
  resumeAttachment,
} from '../../../../dev/support/inboundMail';
import { addTrigger } from '../../../../dev/support/triggers';
import { toDay } from '../../format';

type Ids = Record<string, string>;

export type Fixtures = { manager: User; ids: Ids };

async function createPipeline(manager: User): Promise<Ids> {
  const resume = await resumeAttachment('Amara Osei', ['amara@example.com']);
  const resumeFile = await manager.upload(
    'uploadFile',
    resume.filename,
    resume.content,
  );
  const job = await addOpenJob(manager, { description: 'Payments platform' });
  const contact = await addContact(manager, { clientId: job.clientId });
  const application = await addCard(manager, job.id, {
    email: 'amara@example.com',
    resumeFileId: resumeFile.id,
  });
  await manager.call('bookInterview', {
    body: { applicationId: application.id, startsAt: '2099-07-09T10:00:00Z' },
  });

  const placement = await addCard(manager, job.id, { firstName: 'Imran' });
  await manager.call('moveApplication', {
    params: placement,
    body: { stageId: await stageId(manager, 'Placed') },
  });

  const recruiter = await addRecruiter(standIn, manager);
  await recruiter.call('createNote', {
    body: {
      recordType: 'candidate',
      recordId: application.candidateId,
      body: 'Strong on Kafka',
      assigneeId: manager.member.id,
      dueOn: toDay(Date.now()),
    },
  });
  // Opening a record's notes marks its mentions as read, and no test opens the client's.
  await recruiter.call('createNote', {
    body: {
      recordType: 'client',
      recordId: job.clientId,
      body: 'Fee agreed @Maya Okafor',
      mentions: [manager.member.id],
    },
  });

  return {
    jobId: job.id,
    clientId: job.clientId,
    contactId: contact.id,
    candidateId: application.candidateId,
    resumeFileId: resumeFile.id,
    applicationId: application.id,
    stageId: application.stageId,
    placementId: placement.id,
  };
}

async function createInboundMail(manager: User): Promise<Ids> {
  await deliverMail(standIn, manager.agency.inboundAddress, {
    subject: 'Night shifts',
    text: 'My resume is attached.',
    attachments: [await resumeAttachment('Ida Berg', ['07700 900418'])],
  });
  const [thread] = await waitFor(async () => {
    const { items } = await manager.call('listThreads', { query: {} });
    expect(items[0]?.subject).toBe('Night shifts');
    return items;
  });
  const { messages } = await manager.call('getThread', { params: thread });
  return {
    threadId: thread.id,
    emailId: messages[0].id,
    attachmentId: messages[0].attachmentIds[0],
  };
}

async function createImport(manager: User): Promise<Ids> {
  const csv = 'First name,Last name,Email\nPer,Lund,per@example.com';
  const csvFile = await manager.upload('uploadFile', 'list.csv', csv);
  const finishedImport = await importSheet(manager, csv);
  return { csvFileId: csvFile.id, importId: finishedImport.id };
}

async function createDuplicates(manager: User): Promise<Ids> {
  const fields = {
    firstName: 'Owen',
    lastName: 'Pryce',
    email: 'owen@example.com',
  };
  const original = await addCandidate(manager, fields);
  const duplicate = await addCandidate(manager, {
    ...fields,
    allowDuplicate: true,
  });
  return { originalId: original.id, duplicateId: duplicate.id };
}

/** Creates an agency that has data for every screen. */
export async function createFixtures(): Promise<Fixtures> {
  const manager = await foundAgency(standIn);
  const recordIds = {
    ...(await createInboundMail(manager)),
    ...(await createPipeline(manager)),
    ...(await createImport(manager)),
    ...(await createDuplicates(manager)),
  };
  await manager.call('deleteCandidate', {
    params: await addCandidate(manager, {
      firstName: 'Rory',
      lastName: 'Ellwood',
    }),
  });
  const trigger = await addTrigger(
    manager,
    'stage_entered',
    await stageId(manager, 'Offer'),
  );
  return {
    manager,
    ids: {
      ...recordIds,
      triggerId: trigger.id,
      templateId: trigger.templateId,
    },
  };
}
