import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  addCandidate,
  addCard,
  addOpenJob,
  addRecruiter,
  foundAgency,
  serverForFile,
} from '../../testing';

const server = await serverForFile();
const maya = await foundAgency(server);
const tom = await addRecruiter(server, maya);

const newRecord = async (user = maya) => ({
  recordType: 'candidate',
  recordId: (await addCandidate(user)).id,
});
const addNote = (author, record, fields = {}) =>
  author.call('createNote', {
    body: { ...record, body: 'Strong on Kafka', ...fields },
  });
const notesOf = async query => (await maya.call('listNotes', { query })).items;

test('every kind of record takes notes, which show on its timeline', async () => {
  const job = await addOpenJob(maya);
  const contact = await maya.call('createContact', {
    body: {
      clientId: job.clientId,
      firstName: 'Grace',
      email: 'grace@example.com',
    },
  });
  for (const record of [
    await newRecord(),
    { recordType: 'contact', recordId: contact.id },
    { recordType: 'client', recordId: job.clientId },
    { recordType: 'job', recordId: job.id },
  ]) {
    const note = await addNote(tom, record);
    expect(note).toMatchObject({
      ...record,
      authorId: tom.member.id,
      mentions: [],
    });
    expect(await notesOf(record)).toEqual([note]);
    const timeline = await maya.call('getTimeline', { query: record });
    expect(timeline.items[0]).toMatchObject({
      kind: 'note_added',
      detail: { noteId: note.id },
    });
    expect(timeline.notes).toEqual([note]);
  }
});

test.each([
  ['body', ' \n '],
  ['body', 'a'.repeat(20_001)],
  ['body', undefined],
  ['dueOn', '2027-02-30'],
  ['recordType', 'stage'],
  ['mentions', 'Tom'],
])('a bad %s is refused by name', async (field, value) => {
  const { status, body } = await maya.attempt('createNote', {
    body: { ...(await newRecord()), body: 'Hello', [field]: value },
  });
  expect(status).toBe(422);
  expect(Object.keys(body.error.fields)).toEqual([field]);
});

test('pinned notes come first, then the newest, across pages', async () => {
  const record = await newRecord();
  const oldest = await addNote(maya, record, { body: 'first' });
  for (const body of ['second', 'third']) {
    server.clock.advance(1000);
    await addNote(maya, record, { body });
  }
  await tom.call('updateNote', { params: oldest, body: { pinned: true } });

  const { items, nextCursor } = await maya.call('listNotes', {
    query: { ...record, limit: 2 },
  });
  const rest = await notesOf({ ...record, cursor: nextCursor });
  expect([...items, ...rest].map(note => note.body)).toEqual([
    'first',
    'third',
    'second',
  ]);
  expect(items[0].editedAt).toBeNull();
});

test('only the author or a manager edits or deletes a note', async () => {
  const record = await newRecord();
  const [mayas, toms] = [
    await addNote(maya, record),
    await addNote(tom, record),
  ];
  const body = { body: 'Reworded' };
  expect(
    (await tom.attempt('updateNote', { params: mayas, body })).status,
  ).toBe(403);
  expect((await tom.attempt('deleteNote', { params: mayas })).status).toBe(403);
  expect(
    (await tom.attempt('updateNote', { params: toms, body: { body: '' } }))
      .status,
  ).toBe(422);

  expect(await tom.call('updateNote', { params: toms, body })).toMatchObject({
    ...body,
    editedAt: expect.any(String),
  });
  await maya.call('deleteNote', { params: toms });
  expect(await notesOf(record)).toEqual([mayas]);
});

test('an older offline edit loses only the fields that were changed since', async () => {
  const note = await addNote(tom, await newRecord());
  await maya.call('updateNote', {
    params: note,
    body: { body: 'Newer words' },
  });
  const late = await tom.attempt(
    'updateNote',
    { params: note, body: { body: 'Older words', pinned: true } },
    { 'Edit-Age-Ms': '60000' },
  );
  expect(late.body).toMatchObject({
    body: 'Newer words',
    pinned: true,
    overwritten: ['body'],
  });
});

test('a deleted note leaves none of its words on the timeline', async () => {
  const record = await newRecord();
  await maya.call('deleteNote', { params: await addNote(maya, record) });
  const timeline = await maya.call('getTimeline', { query: record });
  expect(timeline.items[0].kind).toBe('note_added');
  expect(JSON.stringify(timeline)).not.toContain('Kafka');
});

test("a card counts its candidate's notes, each once however often it is sent", async () => {
  const job = await addOpenJob(maya);
  const record = {
    recordType: 'candidate',
    recordId: (await addCard(maya, job.id)).candidateId,
  };
  const count = async () =>
    (await maya.call('getPipeline', { params: job })).items[0].candidate
      .noteCount;
  const headers = { 'Idempotency-Key': randomUUID() };
  const request = { body: { ...record, body: 'Sent twice' } };

  await maya.attempt('createNote', request, headers);
  await maya.attempt('createNote', request, headers);
  const note = await addNote(tom, record);
  expect(await count()).toBe(2);
  await tom.call('deleteNote', { params: note });
  expect(await count()).toBe(1);
});

test('a call is logged with its outcome and is not counted as a note', async () => {
  const caller = await foundAgency(server);
  const record = await newRecord(caller);
  const call = await caller.call('logCall', {
    body: { ...record, outcome: 'no_answer', dueOn: '2030-01-15' },
  });
  expect(call).toMatchObject({ body: '', assigneeId: caller.member.id });

  const { items, counts } = await caller.call('listActivity');
  expect(items[0]).toMatchObject({
    kind: 'call_logged',
    detail: { outcome: 'no_answer' },
  });
  expect(counts).toMatchObject([{ notes: 0 }]);
  await caller.call('deleteNote', { params: call });
  expect(
    await caller.call('getCandidate', { params: { id: record.recordId } }),
  ).toMatchObject({ noteCount: 0 });
});
