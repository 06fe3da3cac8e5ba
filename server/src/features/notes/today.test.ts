import { describe, expect, test } from 'vitest';
import { dayMs, minuteMs } from '../../clock';
import {
  addCandidate,
  addRecruiter,
  foundAgency,
  serverForFile,
} from '../../testing';

const server = await serverForFile();

async function setUp() {
  const maya = await foundAgency(server);
  const tom = await addRecruiter(server, maya);
  const amara = await addCandidate(maya);
  const addNote = fields =>
    maya.call('createNote', {
      body: {
        recordType: 'candidate',
        recordId: amara.id,
        body: 'Can you call her?',
        ...fields,
      },
    });
  return { maya, tom, amara, addNote, mentions: [tom.member.id] };
}

const waitingFor = async user => (await user.call('listNotesForMe')).items;
const mailTo = ({ member }) =>
  server.mailbox.messages.filter(mail =>
    mail.recipients.includes(member.email),
  );

async function wait(ms) {
  server.clock.advance(ms);
  await server.tasks.settle();
}

describe('a mention', () => {
  test('waits for each teammate until they read it, and never for its author', async () => {
    const { maya, tom, addNote } = await setUp();
    const priya = await addRecruiter(server, maya, 'Priya Nair');
    const note = await addNote({
      mentions: [maya, tom, priya].map(user => user.member.id),
    });
    expect(await waitingFor(maya)).toEqual([]);
    expect(await waitingFor(tom)).toEqual([note]);

    await tom.call('readMention', { params: note });
    expect(await waitingFor(tom)).toEqual([]);
    expect(await waitingFor(priya)).toHaveLength(1);
  });

  test('is raised by an edit only for those it adds', async () => {
    const { maya, tom, addNote, mentions } = await setUp();
    const note = await addNote();
    await maya.call('updateNote', { params: note, body: { mentions } });
    expect(await waitingFor(tom)).toHaveLength(1);

    await tom.call('readMention', { params: note });
    await maya.call('updateNote', {
      params: note,
      body: { body: 'Reworded', mentions },
    });
    expect(await waitingFor(tom)).toEqual([]);
  });

  test('is emailed once, when it is unread after 15 minutes', async () => {
    const { tom, addNote, mentions } = await setUp();
    await addNote({ mentions });
    await wait(14 * minuteMs);
    expect(mailTo(tom)).toEqual([]);

    await wait(minuteMs);
    await wait(30 * minuteMs);
    expect(mailTo(tom)).toMatchObject([
      {
        subject: 'Maya Okafor mentioned you on Amara Osei',
        text: expect.stringContaining('Can you call her?'),
      },
    ]);
  });

  test.each([
    [
      'it is read',
      ({ tom }, note) => tom.call('readMention', { params: note }),
    ],
    [
      'it is edited out',
      ({ maya }, note) =>
        maya.call('updateNote', { params: note, body: { mentions: [] } }),
    ],
    [
      'its note is deleted',
      ({ maya }, note) => maya.call('deleteNote', { params: note }),
    ],
    [
      'its record is deleted',
      ({ maya, amara }) => maya.call('deleteCandidate', { params: amara }),
    ],
    [
      'the teammate is removed',
      ({ maya, tom }) => maya.call('removeMember', { params: tom.member }),
    ],
  ])('is not emailed once %s', async (_, act) => {
    const desk = await setUp();
    await act(desk, await desk.addNote({ mentions: desk.mentions }));
    await wait(16 * minuteMs);
    expect(mailTo(desk.tom)).toEqual([]);
  });
});

test('a follow-up waits for its assignee until it is done', async () => {
  const { maya, tom, addNote } = await setUp();
  const note = await addNote({
    dueOn: '2030-01-15',
    assigneeId: tom.member.id,
  });
  expect(await waitingFor(maya)).toEqual([]);
  expect(await waitingFor(tom)).toEqual([note]);

  await tom.call('updateNote', { params: note, body: { done: true } });
  expect(await waitingFor(tom)).toEqual([]);
});

test('a note for someone who has left meanwhile is kept, and its follow-up stays with the author', async () => {
  const { maya, tom, addNote, mentions } = await setUp();
  await maya.call('removeMember', { params: tom.member });
  expect(
    await addNote({ mentions, dueOn: '2030-01-15', assigneeId: tom.member.id }),
  ).toMatchObject({
    unreadBy: [],
    assigneeId: maya.member.id,
  });
});

test('notes follow their record through a rename, a delete and a restore', async () => {
  const { maya, tom, amara, addNote, mentions } = await setUp();
  const { id } = await addNote({ mentions });
  await maya.call('updateCandidate', {
    params: amara,
    body: { lastName: 'Boateng' },
  });
  const { cursor } = await tom.call('getChanges');

  await maya.call('deleteCandidate', { params: amara });
  expect(await waitingFor(tom)).toEqual([]);
  const { changes } = await tom.call('getChanges', {
    query: { since: cursor },
  });
  expect(changes).toContainEqual(expect.objectContaining({ id, record: null }));

  await maya.call('restoreCandidate', { params: amara });
  expect(await waitingFor(tom)).toMatchObject([
    { id, recordName: 'Amara Boateng' },
  ]);
});

test("the purge forgets a deleted record's notes", async () => {
  const { maya, amara, addNote } = await setUp();
  const { id } = await addNote();
  const stored = server.backend.database.root
    .selectFrom('notes')
    .select('id')
    .where('id', '=', id);
  await maya.call('deleteCandidate', { params: amara });
  expect(await stored.execute()).toHaveLength(1);

  await wait(32 * dayMs);
  expect(await stored.execute()).toEqual([]);
});
