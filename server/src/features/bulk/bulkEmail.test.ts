import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  addCandidate,
  addOpenJob,
  foundAgency,
  serverForFile,
} from '../../testing';

const server = await serverForFile();
let maya;

async function takeDeliveredEmails() {
  await server.tasks.settle();
  return server.mailbox.messages.splice(0);
}

beforeEach(async () => {
  maya = await foundAgency(server);
});

const buildRequest = (candidates, overrides) => ({
  body: {
    candidateIds: candidates.map(({ id }) => id),
    subject: 'A role for {{candidate.firstName}}',
    bodyText: 'Hi {{candidate.firstName}},',
    ...overrides,
  },
});

test('sends each candidate exactly one personalised email', async () => {
  const job = await addOpenJob(maya);
  const ada = await addCandidate(maya, { firstName: 'Ada' });
  const unnamed = await addCandidate(maya, { firstName: '' });
  const request = buildRequest([ada, unnamed, ada], {
    jobId: job.id,
    bodyText: 'Hi {{candidate.firstName}}, it is at {{client.name}}.',
  });
  const headers = { 'idempotency-key': randomUUID() };
  await maya.call('emailCandidates', request, headers);
  expect(await maya.call('emailCandidates', request, headers)).toEqual({
    queued: 2,
    skipped: [],
  });

  const mails = await takeDeliveredEmails();
  expect(
    mails.map(mail => [mail.text.split('\n')[0], mail.to.text]).sort(),
  ).toEqual([
    ['Hi Ada, it is at Larkfield Pay.', ada.email],
    ['Hi, it is at Larkfield Pay.', unnamed.email],
  ]);
  expect(mails.flatMap(mail => mail.recipients)).toHaveLength(2);
  expect((await maya.call('listActivity')).counts[0].emailsSent).toBe(2);
});

test('archives the threads of a bulk email', async () => {
  await maya.call('emailCandidates', buildRequest([await addCandidate(maya)]));
  await takeDeliveredEmails();
  expect((await maya.call('listThreads')).items).toEqual([]);
});

test('reports skipped candidates in the response and on their timelines', async () => {
  const candidates = [
    await addCandidate(maya),
    await addCandidate(maya, { firstName: 'Bo', doNotContact: true }),
    await addCandidate(maya, { firstName: 'Cy', email: null, phone: '0123' }),
    await addCandidate(maya, { firstName: 'Di' }),
  ];
  await maya.call('deleteCandidate', { params: candidates[3] });

  expect(
    await maya.call('emailCandidates', buildRequest(candidates)),
  ).toMatchObject({
    queued: 1,
    skipped: [
      { name: 'Di Osei', reason: 'Deleted' },
      { name: 'Bo Osei', reason: 'Marked Do not contact' },
      { name: 'Cy Osei', reason: 'No email address' },
    ],
  });
  expect(await takeDeliveredEmails()).toMatchObject([
    { recipients: [candidates[0].email] },
  ]);
  const { items } = await maya.call('getTimeline', {
    query: { recordType: 'candidate', recordId: candidates[1].id },
  });
  expect(items[0]).toMatchObject({
    kind: 'email_skipped',
    detail: { subject: 'A role for Bo', reason: 'Marked Do not contact' },
  });
});

test.each([
  ['{{job.title}}', 'Choose a job, or remove {{job.title}}'],
  ['{{candidate.nickname}}', "{{candidate.nickname}} isn't a placeholder"],
])('refuses %s before anything is sent', async (bodyText, message) => {
  const { body } = await maya.attempt(
    'emailCandidates',
    buildRequest([await addCandidate(maya)], { bodyText }),
  );
  expect(body.error.fields).toEqual({ bodyText: message });
  expect(await takeDeliveredEmails()).toEqual([]);
});
