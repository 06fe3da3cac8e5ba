import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  addCandidate,
  addMail,
  foundAgency,
  serverForFile,
} from '../../testing';

const MAIL_FROM = 'Fernhill <desk@fernhill.example>';
const server = await serverForFile({ MAIL_FROM, INBOUND_DOMAIN: 'in.example' });
const withoutDomain = await serverForFile({ MAIL_FROM });
const ida = 'ida@example.com';

const send = (user, fields) =>
  user.call('sendEmail', {
    body: { to: ida, subject: 'Offer', bodyText: 'Good news', ...fields },
  });

test('mail leaves under the member’s name and signature, shows on the record, and its reply comes back to the thread', async () => {
  const maya = await foundAgency(server);
  await maya.call('updateProfile', { body: { signature: 'Maya, Fernhill' } });
  const candidate = await addCandidate(maya, { email: ida });
  const file = await maya.upload(
    'uploadFile',
    'Terms é.txt',
    Buffer.from('Terms'),
  );
  const email = await send(maya, {
    cc: ['Omar@example.com', ida],
    attachmentIds: [file.id],
  });

  const mail = await server.mailbox.take(ida);
  expect(mail).toMatchObject({
    recipients: [ida, 'omar@example.com'],
    returnPath: maya.agency.inboundAddress,
    from: {
      value: [{ name: maya.member.name, address: 'desk@fernhill.example' }],
    },
    replyTo: { value: [{ address: maya.agency.inboundAddress }] },
    text: 'Good news\n\nMaya, Fernhill',
    attachments: [{ filename: 'Terms é.txt', content: Buffer.from('Terms') }],
  });
  expect(mail.headers.has('auto-submitted')).toBe(false);

  const reply = await addMail(server, maya, {
    from: ida,
    inReplyTo: mail.messageId,
  });
  expect(reply.threadId).toBe(email.threadId);
  expect((await maya.call('listActivity')).items).toContainEqual(
    expect.objectContaining({ kind: 'email_sent', recordId: candidate.id }),
  );
});

test('without an inbound domain, replies and bounces go to the sending address', async () => {
  await send(await foundAgency(withoutDomain));
  expect(await withoutDomain.mailbox.take(ida)).toMatchObject({
    returnPath: 'desk@fernhill.example',
    replyTo: { value: [{ address: 'desk@fernhill.example' }] },
  });
});

test('a reply follows and quotes its parent, and a forward starts a thread of its own', async () => {
  const maya = await foundAgency(server);
  const { id, threadId } = await addMail(server, maya, {
    from: `Ida Berg <${ida}>`,
    text: 'Nights?\nOr days?',
    messageId: '<2@x>',
    references: '<1@x>',
  });
  const followsParent = { inReplyTo: '<2@x>', references: ['<1@x>', '<2@x>'] };

  await send(maya, { threadId });
  expect(await server.mailbox.take(ida)).toMatchObject(followsParent);

  expect((await send(maya, { replyToId: id })).threadId).toBe(threadId);
  const reply = await server.mailbox.take(ida);
  expect(reply).toMatchObject(followsParent);
  expect(reply.text).toMatch(`Ida Berg <${ida}> wrote:\n> Nights?\n> Or days?`);

  expect((await send(maya, { forwardId: id })).threadId).not.toBe(threadId);
  const forward = await server.mailbox.take(ida);
  expect(forward.references).toBeUndefined();
  expect(forward.text).toMatch(/Forwarded message.*\n\nNights\?\nOr days\?/s);
});

test('a reply shows on the linked record, and our own copy coming back is dropped', async () => {
  const maya = await foundAgency(server);
  const { id, threadId } = await addMail(server, maya, { from: ida });
  const candidate = await addCandidate(maya, { sourceEmailId: id });
  expect((await send(maya, { threadId })).linkedRecordId).toBe(candidate.id);

  const { messageId } = await server.mailbox.take(ida);
  await addMail(server, maya, { from: MAIL_FROM, messageId });
  expect((await maya.call('listThreads')).items).toMatchObject([
    { messageCount: 2 },
  ]);
});

test('names and subjects stay text in the headers', async () => {
  const maya = await foundAgency(server);
  const name = 'Zoë "Z" <x@example.com>, Bcc: y@example.com';
  await maya.call('updateProfile', { body: { name } });
  await send(maya, { subject: 'Hi\r\nBcc: z@example.com', bodyText: '.\n.' });
  expect(await server.mailbox.take(ida)).toMatchObject({
    recipients: [ida],
    subject: 'Hi Bcc: z@example.com',
    from: { value: [{ name, address: 'desk@fernhill.example' }] },
    text: '.\n.\n',
  });
  await send(maya, { subject: '=?utf-8?q?Hi?=' });
  expect((await server.mailbox.take(ida)).subject).toBe('=?utf-8?q?Hi?=');
});

test('a repeated request sends one message', async () => {
  const maya = await foundAgency(server);
  const body = { id: randomUUID(), to: ida, bodyText: 'Once' };
  await Promise.all([1, 2].map(() => maya.attempt('sendEmail', { body })));
  await server.tasks.settle();
  expect(server.mailbox.messages.splice(0)).toHaveLength(1);
});

test.each([
  [{ to: [] }, { to: 'Add a recipient' }],
  [{ to: undefined }, { to: 'Add a recipient' }],
  [{ to: [ida, 'omar@'] }, { to: "“omar@” isn't a valid email address" }],
  [
    { cc: 'a@b.co\nc@d.co' },
    { cc: "“a@b.co c@d.co” isn't a valid email address" },
  ],
  [{ bodyText: ' ' }, { bodyText: 'Write a message' }],
  [
    { subject: 'On {{job.title}}' },
    { subject: 'Fill in or remove {{job.title}}' },
  ],
])('%j is refused before sending', async (fields, errors) => {
  const maya = await foundAgency(server);
  await expect(send(maya, fields)).rejects.toMatchObject({
    status: 422,
    problem: { fields: errors },
  });
});
