import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { addContact } from '../../../../dev/support/contacts';
import { sampleResume } from '../../../../dev/support/wordFile';
import {
  addCandidate,
  addCard,
  addOpenJob,
  foundAgency,
  serverForFile,
} from '../../testing';

const server = await serverForFile();
let maya, job, grace, amara, ravi, resume;

async function takeDeliveredEmails() {
  await server.tasks.settle();
  return server.mailbox.messages.splice(0);
}

beforeEach(async () => {
  maya = await foundAgency(server);
  job = await addOpenJob(maya);
  grace = await addContact(maya, { clientId: job.clientId });
  resume = await sampleResume('amara@example.com');
  const addCardWithResume = async fields =>
    addCard(maya, job.id, {
      ...fields,
      resumeFileId: (
        await maya.upload('uploadFile', `${fields.firstName}.docx`, resume)
      ).id,
    });
  amara = await addCardWithResume({
    firstName: 'Amara',
    email: 'amara@example.com',
    phone: '+447700900123',
    title: 'Java Engineer (amara.o@example.org)',
  });
  ravi = await addCardWithResume({ firstName: 'Ravi', lastName: 'Menon' });
  await takeDeliveredEmails();
});

const buildRequest = overrides => ({
  params: job,
  body: {
    contactIds: [grace.id],
    subject: 'Two for you',
    bodyText: 'Ring me on 0113 496 0999, not her on 07700 900123.',
    cards: [
      {
        applicationId: amara.id,
        attachResume: true,
        remark: 'See linkedin.com/in/aosei',
      },
      { applicationId: ravi.id },
    ],
    ...overrides,
  },
});
const sendShortlist = overrides =>
  maya.call('sendShortlist', buildRequest(overrides));
const listSubmissions = async () =>
  (await maya.call('getClientActivity', { params: job })).submissions;
async function listSentActivities(recordType, recordId) {
  const { items } = await maya.call('getTimeline', {
    query: { recordType, recordId },
  });
  return items.filter(({ kind }) => kind === 'sent_to_client');
}

test('one mail carries the summaries and the ticked resume, and no contact details', async () => {
  const owen = await addContact(maya, { clientId: job.clientId });
  await sendShortlist({ contactIds: [grace.id, owen.id] });

  const [mail, ...otherMails] = await takeDeliveredEmails();
  expect(otherMails).toEqual([]);
  expect(mail.recipients).toEqual([grace.email, owen.email]);
  expect(mail.text).toContain(
    [
      'Ring me on 0113 496 0999, not her on [withheld].',
      '1. Amara Osei\nJava Engineer ([withheld])\nSee [withheld]\nResume attached',
      '2. Ravi Menon',
    ].join('\n\n'),
  );
  expect(mail.text).not.toContain('@');
  expect(mail.attachments).toMatchObject([{ filename: 'Amara.docx' }]);
  expect(mail.attachments[0].content.equals(resume)).toBe(true);
});

test('a repeated request is sent, recorded and counted once', async () => {
  const headers = { 'idempotency-key': randomUUID() };
  await maya.call('sendShortlist', buildRequest(), headers);
  await maya.call('sendShortlist', buildRequest(), headers);

  expect(await takeDeliveredEmails()).toHaveLength(1);
  expect(await listSubmissions()).toHaveLength(2);
  expect(await listSentActivities('job', job.id)).toHaveLength(2);
  expect(
    await listSentActivities('candidate', amara.candidateId),
  ).toMatchObject([
    { memberId: maya.member.id, detail: { fileName: 'Amara.docx' } },
  ]);
  expect((await maya.call('listActivity')).counts).toMatchObject([
    { emailsSent: 1, resumesSent: 2 },
  ]);
});

test('a shortlist counts as sent only once the mail server takes it', async () => {
  server.mailbox.faults.set(grace.email, '550 5.7.1 Refused');
  const [first, second] = [await sendShortlist(), await sendShortlist()];
  await takeDeliveredEmails();
  await maya.call('discardEmail', { params: first.email });
  expect(await listSubmissions()).toMatchObject([
    { sentAt: null },
    { sentAt: null },
  ]);
  expect(await listSentActivities('job', job.id)).toEqual([]);

  server.mailbox.faults.clear();
  await maya.call('retryEmail', { params: second.email });
  expect(await takeDeliveredEmails()).toHaveLength(1);
  expect(await listSentActivities('job', job.id)).toHaveLength(2);
});

async function expectRejection(overrides, expectedMessage) {
  const { body } = await maya.attempt('sendShortlist', buildRequest(overrides));
  expect(body.error.message).toBe(expectedMessage);
  expect(await takeDeliveredEmails()).toEqual([]);
  expect(await listSubmissions()).toEqual([]);
}

test("rejects another client's contact", async () => {
  const client = await maya.call('createClient', { body: { name: 'Oakmere' } });
  const contact = await addContact(maya, { clientId: client.id });
  await expectRejection(
    { contactIds: [contact.id] },
    "Grace Whitlock isn't at Larkfield Pay",
  );
});

test('rejects a contact without an email address', async () => {
  const contact = await addContact(maya, {
    clientId: job.clientId,
    email: null,
    phone: '0113 496 0100',
  });
  await expectRejection(
    { contactIds: [contact.id] },
    'Grace Whitlock has no email address',
  );
});

test('rejects a removed application', async () => {
  await maya.call('removeApplication', { params: ravi });
  await expectRejection(
    {},
    'One of these candidates is no longer in this job.',
  );
});

test('a submission is retained after its application is removed', async () => {
  await sendShortlist();
  await takeDeliveredEmails();
  await maya.call('removeApplication', { params: amara });
  expect(await listSubmissions()).toHaveLength(2);
});

test('a merge transfers submissions to the surviving candidate', async () => {
  await sendShortlist();
  await takeDeliveredEmails();
  const duplicate = await addCandidate(maya);
  await maya.call('mergeCandidates', {
    params: duplicate,
    body: { otherId: amara.candidateId },
  });
  const background = await maya.call('getBackgrounds', {
    query: { candidateIds: duplicate.id },
  });
  expect(background.submissions).toMatchObject([
    { clientId: job.clientId, sentAt: expect.any(String) },
  ]);
});

test('erasing a candidate removes only their summary and resume from the email', async () => {
  const { email } = await sendShortlist();
  await takeDeliveredEmails();
  await maya.call('eraseCandidate', { params: amara.candidate });

  const storedEmail = await maya.call('getEmail', { params: email });
  expect(JSON.stringify([storedEmail, await listSubmissions()])).not.toContain(
    'Amara',
  );
  expect(storedEmail.bodyText).toContain('Ravi Menon');
  expect(storedEmail.attachmentIds).toEqual([]);
});
