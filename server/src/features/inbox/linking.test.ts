import { describe, expect, test } from 'vitest';
import { write } from '../../db/write';
import {
  addCandidate,
  addClient,
  addMail,
  deliverMail,
  foundAgency,
  resumeAttachment,
  serverForFile,
} from '../../testing';
import { purgeRecordMail } from './purge';

const server = await serverForFile();
const from = 'ida@example.com';

const threadOf = (user, { threadId: id }) =>
  user.call('getThread', { params: { id } });
const linksOf = async (user, email) =>
  (await threadOf(user, email)).thread.links.map(link => link.recordId).sort();

test('links mail on arrival by any address of a person, and keeps it when that changes', async () => {
  const maya = await foundAgency(server);
  const ida = await addCandidate(maya, { otherEmails: ['Ida@Example.com'] });
  const email = await addMail(server, maya, { from: 'IDA@example.com' });
  expect(email).toMatchObject({
    linkedRecordType: 'candidate',
    linkedRecordId: ida.id,
  });
  await maya.call('updateCandidate', {
    params: ida,
    body: { otherEmails: [], firstName: 'Ida' },
  });
  expect((await threadOf(maya, email)).thread.links).toMatchObject([
    { name: 'Ida Osei' },
  ]);
});

test('links earlier mail when its sender is saved, and shows it on their timeline', async () => {
  const maya = await foundAgency(server);
  const email = await addMail(server, maya, { from });
  const { id } = await addCandidate(maya, { email: from });
  expect(await linksOf(maya, email)).toEqual([id]);
  const { items } = await maya.call('getTimeline', {
    query: { recordType: 'candidate', recordId: id },
  });
  expect(items.map(({ kind }) => kind)).toContain('email_received');
});

test('shows the mail of someone who is both on the candidate, the contact and its client', async () => {
  const maya = await foundAgency(server);
  const candidate = await addCandidate(maya, { email: from });
  await addMail(server, maya, { from });
  const client = await addClient(maya);
  const contact = await maya.call('createContact', {
    body: { clientId: client.id, firstName: 'Ida', email: from },
  });
  for (const { id: recordId } of [candidate, contact, client]) {
    const { items } = await maya.call('listThreads', { query: { recordId } });
    expect(items).toHaveLength(1);
  }
});

test('lets the user pick between two candidates who share an address', async () => {
  const maya = await foundAgency(server);
  await addCandidate(maya, { email: from });
  const second = await addCandidate(maya, {
    email: from,
    allowDuplicate: true,
  });
  const email = await addMail(server, maya, { from });
  expect(email.linkedRecordId).toBeNull();
  expect((await threadOf(maya, email)).senderMatches).toHaveLength(2);

  const request = {
    params: { id: email.threadId },
    body: { recordType: 'candidate', recordId: second.id },
  };
  await maya.call('linkThread', request);
  expect(await linksOf(maya, email)).toEqual([second.id]);
  await maya.call('unlinkThread', request);
  expect((await threadOf(maya, email)).messages).toMatchObject([
    { linkedRecordId: null },
  ]);
});

test('hides the link to a deleted person, and restores it with the mail that came meanwhile', async () => {
  const maya = await foundAgency(server);
  const ida = await addCandidate(maya, { email: from });
  const before = await addMail(server, maya, { from });
  await maya.call('deleteCandidate', { params: ida });
  const meanwhile = await addMail(server, maya, { from });
  expect(await linksOf(maya, before)).toEqual([]);
  await maya.call('restoreCandidate', { params: ida });
  expect(await linksOf(maya, before)).toEqual([ida.id]);
  expect(await linksOf(maya, meanwhile)).toEqual([ida.id]);
});

describe("forgetting a person's mail", () => {
  const forget = ({ agency }, { id }) =>
    write(server.backend, { agencyId: agency.id, memberId: null }, tx =>
      purgeRecordMail(tx, id),
    );

  test('leaves nothing of it, and does not store it again', async () => {
    const maya = await foundAgency(server);
    const ida = await addCandidate(maya, { email: from });
    const mail = {
      from,
      subject: 'Private',
      messageId: '<1@x>',
      attachments: [await resumeAttachment('Ida Berg', [from])],
    };
    const { attachments } = await addMail(server, maya, mail);
    await forget(maya, ida);
    await deliverMail(server, maya.agency.inboundAddress, mail);

    for (const list of ['listThreads', 'listNewResumes']) {
      expect((await maya.call(list, { query: {} })).items).toEqual([]);
    }
    expect(
      (await maya.attempt('downloadFile', { params: attachments[0] })).status,
    ).toBe(404);
    expect(
      JSON.stringify((await maya.send('GET', '/activity')).body),
    ).not.toContain('Private');
  });

  test('takes only their resume out of a batch', async () => {
    const maya = await foundAgency(server);
    const email = await addMail(server, maya, {
      attachments: [
        await resumeAttachment('Ida Berg', [from]),
        await resumeAttachment('Per Lund', ['per@example.com']),
      ],
    });
    await forget(
      maya,
      await addCandidate(maya, { resumeFileId: email.attachmentIds[0] }),
    );
    expect((await threadOf(maya, email)).messages).toMatchObject([
      { linkedRecordId: null, attachments: [{ name: 'Per Lund.docx' }] },
    ]);
  });
});
