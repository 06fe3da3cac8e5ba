import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { dayMs } from '../server/src/clock';
import {
  acquireLeases,
  leaseDurationMs,
} from '../server/src/features/mailbox/leases';
import { createMailboxWatchers } from '../server/src/features/mailbox/watchers';
import { limits } from '../server/src/mail/reading/limits';
import { serverForFile } from '../server/src/testing';
import {
  addCandidate,
  foundAgency,
  freshEmail,
  resumeAttachment,
} from './support';
import { startDovecot } from './support/dovecot';
import { startTcpProxy } from './support/tcpProxy';

const dovecot = await startDovecot();
const server = await serverForFile({ ALLOW_PRIVATE_HOSTS: 'true' });
const senderAddress = 'ida@example.com';
let maya, address, proxy;

beforeEach(async () => {
  maya = await foundAgency(server);
  address = freshEmail();
  proxy = await startTcpProxy(dovecot.port);
  return async () => {
    await maya.attempt('disconnectMailbox');
    await proxy.stop();
  };
});

const connectMailbox = (fields?) =>
  maya.call('connectMailbox', {
    body: {
      address,
      host: '127.0.0.1',
      port: proxy.port,
      security: 'starttls',
      password: dovecot.password,
      ...fields,
    },
  });
const appendMessage = (subject, fields?) =>
  dovecot.appendMessage(address, {
    subject,
    messageId: `<${subject}@x>`,
    ...fields,
  });
const getDateDaysAgo = days =>
  new Date(Math.floor(Date.now() / 1_000) * 1_000 - days * dayMs);
const listThreads = async () => (await maya.call('listThreads')).items;
const getMailbox = async () => (await maya.call('getMailbox')).mailbox;

async function sendOffer() {
  await maya.call('sendEmail', {
    body: { to: senderAddress, subject: 'Offer', bodyText: 'Good news' },
  });
  return server.mailbox.take(senderAddress);
}

/** `subjects` has one entry per stored message, newest thread first. */
const expectInbox = (...subjects) =>
  expect
    .poll(async () =>
      (await listThreads()).flatMap(t => Array(t.messageCount).fill(t.subject)),
    )
    .toEqual(subjects);

test('imports only new messages by default', async () => {
  await appendMessage('Before');
  await connectMailbox();
  await appendMessage('After');
  await expectInbox('After');
  expect(await listThreads()).toMatchObject([
    { from: senderAddress, unread: true },
  ]);
});

test('parses an attached resume', async () => {
  await connectMailbox();
  const attachments = [await resumeAttachment('Ida Berg', [senderAddress])];
  await appendMessage('Application', { attachments });
  await expect
    .poll(() => maya.call('listNewResumes'))
    .toMatchObject({ items: [{ name: 'Ida Berg' }] });
});

test('leaves messages and flags unchanged on the IMAP server', async () => {
  await appendMessage('Before');
  await connectMailbox();
  await appendMessage('After');
  await expectInbox('After');
  // Opening the folder read-write would clear the Recent flag.
  const counts = { messages: true, unseen: true, recent: true };
  expect(
    await dovecot.runSession(address, imap => imap.status('INBOX', counts)),
  ).toMatchObject({ messages: 2, unseen: 2, recent: 2 });
});

test('imports older messages on request, as read and with their original dates', async () => {
  const lastWeek = getDateDaysAgo(6);
  await appendMessage('Ancient', { arrivedAt: getDateDaysAgo(400) });
  await appendMessage('Month', { arrivedAt: getDateDaysAgo(25) });
  await appendMessage('Week', { arrivedAt: lastWeek });
  await connectMailbox({ olderDays: 7 });
  await appendMessage('New');
  await expectInbox('New', 'Week');

  await maya.call('fetchOlderMail', { body: { olderDays: 30 } });
  await expectInbox('New', 'Week', 'Month');
  expect(await listThreads()).toMatchObject([
    { unread: true },
    { unread: false, lastAt: lastWeek.toISOString() },
    { unread: false },
  ]);
});

test('sorts an older message before a reply that was imported earlier', async () => {
  await appendMessage('Question', { arrivedAt: getDateDaysAgo(3) });
  await connectMailbox();
  await appendMessage('Reminder', { inReplyTo: '<Question@x>' });
  await expectInbox('Reminder');
  await maya.call('fetchOlderMail', { body: { olderDays: 7 } });
  const [{ id }] = await listThreads();
  await expect
    .poll(() => maya.call('getThread', { params: { id } }))
    .toMatchObject({
      messages: [{ subject: 'Question' }, { subject: 'Reminder' }],
    });
});

test('uses the mailbox address as Reply-To and Return-Path', async () => {
  await connectMailbox();
  const sent = await sendOffer();
  expect(sent).toMatchObject({
    returnPath: address,
    replyTo: { value: [{ address }] },
  });
});

test('adds a reply to the thread of the sent message', async () => {
  await connectMailbox();
  const sent = await sendOffer();
  await appendMessage('Yes', { inReplyTo: sent.messageId });
  await expectInbox('Offer', 'Offer');
});

describe('imports each message exactly once', () => {
  test('after a connection drop during a download', async () => {
    await connectMailbox();
    const dropped = proxy.dropConnectionAt('Subject: Two');
    for (const subject of ['One', 'Two', 'Three']) {
      await appendMessage(subject);
    }
    await dropped;
    await expectInbox('Three', 'Two', 'One');
    await expect.poll(getMailbox).toMatchObject({ waiting: 0, missed: [] });
  });

  test('after an outage that sets status to failing', async () => {
    await connectMailbox();
    proxy.blockConnections();
    await appendMessage('Meanwhile');
    await expect.poll(getMailbox).toMatchObject({
      status: 'failing',
      failure: "Couldn't reach the mail server.",
    });
    proxy.allowConnections();
    await expectInbox('Meanwhile');
    expect(await getMailbox()).toMatchObject({ status: 'connected' });
  });

  test('after a restart', async () => {
    await connectMailbox();
    await appendMessage('One');
    await expectInbox('One');
    proxy.blockConnections();
    await appendMessage('Two');
    await server.restart();
    proxy.allowConnections();
    await expectInbox('Two', 'One');
  });

  test('after a storage failure', async () => {
    await connectMailbox();
    const { mailReader, log } = server.backend;
    vi.spyOn(mailReader, 'read').mockRejectedValue(new Error('No space'));
    vi.spyOn(log, 'error').mockReturnValue();
    await appendMessage('One');
    await expect
      .poll(getMailbox)
      .toMatchObject({ missed: [{ reason: 'not_stored' }] });
    vi.restoreAllMocks();
    await maya.call('checkMailbox');
    await expectInbox('One');
    await expect.poll(getMailbox).toMatchObject({ missed: [] });
  });

  test('after UIDVALIDITY changes, without restoring erased messages', async () => {
    const folder = 'Jobs';
    const omar = await addCandidate(maya);
    await dovecot.runSession(address, imap => imap.mailboxCreate(folder));
    await appendMessage('Old', { folder, arrivedAt: getDateDaysAgo(0.1) });
    await connectMailbox({ folder });
    const { from, providerId } = await maya.call('sendEmail', {
      body: { to: omar.email, cc: address, subject: 'Ours', bodyText: 'Hi' },
    });
    await server.tasks.settle();
    async function fillFolder() {
      await appendMessage('Ours', { folder, from, messageId: providerId });
      await appendMessage('Theirs', { folder, from: omar.email });
      await appendMessage('Kept', { folder });
    }
    await fillFolder();
    await expectInbox('Kept', 'Theirs', 'Ours');
    await maya.call('eraseCandidate', { params: { id: omar.id } });

    proxy.blockConnections();
    await dovecot.runSession(address, async imap => {
      await imap.mailboxDelete(folder);
      await imap.mailboxCreate(folder);
    });
    // This message gets UID 1, which is below the stored lastUid.
    await appendMessage('Unseen', { folder });
    await appendMessage('Old', { folder, arrivedAt: getDateDaysAgo(0.1) });
    await fillFolder();
    await appendMessage('Last', { folder });
    proxy.allowConnections();
    await expectInbox('Last', 'Unseen', 'Kept');
  });
});

test('skips an oversized message and lists it until dismissed', async () => {
  await connectMailbox();
  const lines = `${'x'.repeat(98)}\r\n`.repeat(limits.messageBytes / 100 + 1);
  await appendMessage('Huge', { raw: `Subject: Huge\r\n\r\n${lines}` });
  await appendMessage('Small');
  await expectInbox('Small');
  expect((await getMailbox()).missed).toMatchObject([{ reason: 'too_large' }]);
  await maya.call('dismissOversizedMail');
  expect((await getMailbox()).missed).toEqual([]);
});

test('disconnecting closes the connection and keeps imported messages', async () => {
  await connectMailbox();
  await appendMessage('One');
  await expectInbox('One');
  await maya.call('disconnectMailbox');
  await expect.poll(() => proxy.connections.size).toBe(0);
  expect(await getMailbox()).toBeNull();
  await expectInbox('One');
});

test('another process cannot acquire an unexpired lease', async () => {
  await connectMailbox();
  expect(await acquireLeases(server.backend, 'other-process')).toEqual(
    new Map(),
  );
});

test('another process takes over an expired lease', async () => {
  await connectMailbox();
  await appendMessage('One');
  await expectInbox('One');
  const [firstConnection] = proxy.connections;
  const otherWatchers = createMailboxWatchers(() => server.backend);
  onTestFinished(otherWatchers.stop);

  // Retried because the owner's renewal timer can fire between these steps.
  await vi.waitFor(async () => {
    server.clock.advance(leaseDurationMs);
    await otherWatchers.refreshLeases();
    await server.backend.mailboxes.refreshLeases();
    expect(proxy.connections.has(firstConnection)).toBe(false);
  }, 20_000);
  await appendMessage('Two');
  await expectInbox('Two', 'One');
  expect(proxy.connections.size).toBe(1);
});
