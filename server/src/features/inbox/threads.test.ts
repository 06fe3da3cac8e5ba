import { writeHeaders } from '@deskhand/core';
import { describe, expect, test } from 'vitest';
import {
  addCandidate,
  addMail,
  addRecruiter,
  foundAgency,
  serverForFile,
} from '../../testing';

const server = await serverForFile();

const listed = async (user, filter) =>
  (await user.call('listThreads', { query: { filter } })).items.map(
    thread => thread.subject,
  );
const mark = (user, { threadId: id }, body, headers) =>
  user.attempt('updateThread', { params: { id }, body }, headers);

describe('threading', () => {
  test('follows references, also when a reply overtakes its parent', async () => {
    const maya = await foundAgency(server);
    const emails = [
      await addMail(server, maya, { messageId: '<b@x>', inReplyTo: '<a@x>' }),
      await addMail(server, maya, { messageId: '<a@x>' }),
      await addMail(server, maya, { references: '<b@x> <lost@x>' }),
    ];
    const thread = await maya.call('getThread', {
      params: { id: emails[0].threadId },
    });
    expect(thread.messages).toEqual(emails);
  });

  test('keeps apart strangers who share a subject, or even a Message-ID', async () => {
    const maya = await foundAgency(server);
    for (const from of ['ida@example.com', 'per@example.com']) {
      await addMail(server, maya, { from, subject: 'CV', messageId: '<1@pc>' });
    }
    expect(await listed(maya)).toEqual(['CV', 'CV']);
  });
});

describe('the lists', () => {
  test('unread is per member, and automatic mail is never unread', async () => {
    const maya = await foundAgency(server);
    const tom = await addRecruiter(server, maya);
    const email = await addMail(server, maya);
    await addMail(server, maya, { subject: 'Away', envelopeFrom: '' });
    await mark(maya, email, { unread: false });
    expect(await listed(maya, 'unread')).toEqual([]);
    expect(await listed(tom, 'unread')).toEqual(['Hello']);
  });

  test('a reply brings a thread back from the archive, even one archived offline', async () => {
    const maya = await foundAgency(server);
    const email = await addMail(server, maya);
    await mark(maya, email, { archived: true, unread: false });
    expect(await listed(maya)).toEqual([]);
    expect(await listed(maya, 'archived')).toEqual(['Hello']);

    await addMail(server, maya, { inReplyTo: email.providerId });
    await mark(
      maya,
      email,
      { archived: true },
      { [writeHeaders.ageMs]: '60000' },
    );
    expect(await listed(maya, 'unread')).toEqual(['Hello']);
  });

  test("Mine follows the owner of the thread's candidate", async () => {
    const maya = await foundAgency(server);
    const tom = await addRecruiter(server, maya);
    const ida = await addCandidate(maya);
    await addMail(server, maya, { from: ida.email });
    expect(await listed(maya, 'mine')).toEqual(['Hello']);
    await maya.call('updateCandidate', {
      params: ida,
      body: { ownerId: tom.member.id },
    });
    expect(await listed(maya, 'mine')).toEqual([]);
    expect(await listed(tom, 'mine')).toEqual(['Hello']);
  });

  test('come in pages, latest first', async () => {
    const maya = await foundAgency(server);
    for (const subject of ['1', '2', '3']) {
      await addMail(server, maya, { subject });
    }
    const first = await maya.call('listThreads', { query: { limit: 2 } });
    const second = await maya.call('listThreads', {
      query: { cursor: first.nextCursor },
    });
    expect(first.items).toMatchObject([{ subject: '3' }, { subject: '2' }]);
    expect(second).toMatchObject({
      items: [{ subject: '1' }],
      nextCursor: null,
    });
  });
});

test('the change feed carries only the start of a long message', async () => {
  const maya = await foundAgency(server);
  const { cursor } = await maya.call('getChanges', { query: {} });
  const email = await addMail(server, maya, { text: 'x'.repeat(9_000) });
  const { changes } = await maya.call('getChanges', {
    query: { since: cursor },
  });
  expect(email.bodyText).toHaveLength(9_000);
  expect(changes.find(({ id }) => id === email.id).record).toMatchObject({
    bodyText: 'x'.repeat(3_000),
    shortened: true,
  });
});
