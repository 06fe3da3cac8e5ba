import { maxResumeBytes } from '@deskhand/core';
import { expect, test } from 'vitest';
import { sampleResume } from '../../../../../dev/support/wordFile';
import {
  addCandidate,
  addOpenJob,
  fileForm,
  foundAgency,
  serverForFile,
  stageId,
} from '../../../testing';
import { asBrowser, visit } from '../../../testing/feeds';

const server = await serverForFile();

const email = 'rosa@example.com';
const resume = await sampleResume(email);

async function setUp() {
  const maya = await foundAgency(server, { country: 'GB' });
  const job = await addOpenJob(maya, { publishToWebsite: true });
  function apply({ bytes = resume, ...typed } = {}) {
    const body = fileForm('rosa.docx', bytes);
    const fields = {
      firstName: 'Rosie',
      lastName: 'Delgado',
      email,
      consent: 'yes',
      ...typed,
    };
    Object.entries(fields).forEach(([name, text]) => body.append(name, text));
    return visit(maya, 'applyForJob', { params: job, body }, asBrowser);
  }
  async function outcome() {
    await server.tasks.settle();
    return {
      cards: (await maya.call('getPipeline', { params: job })).items,
      waiting: (await maya.call('listNewResumes')).items,
    };
  }
  const rowsIn = table =>
    server.backend.database.root
      .selectFrom(table)
      .selectAll()
      .where('agencyId', '=', maya.agency.id)
      .execute();
  return { maya, job, apply, outcome, rowsIn };
}

test('a new applicant lands in the first stage, the owner is told, and it counts for nobody', async () => {
  const { maya, apply, outcome, rowsIn } = await setUp();
  const thanks = await apply({ message: 'I can start in May.' });
  expect(String(thanks.body)).toContain('Thank you for applying');

  const { cards, waiting } = await outcome();
  expect(waiting).toEqual([]);
  expect(cards).toMatchObject([{ stageId: await stageId(maya, 'Applied') }]);
  const id = cards[0].candidateId;
  expect(await maya.call('getCandidate', { params: { id } })).toMatchObject({
    firstName: 'Rosie',
    email,
    phone: '+441134960123',
    title: 'Senior Staff Nurse',
    source: 'Website',
    resumeFileId: expect.any(String),
  });
  const notes = await maya.call('listNotes', {
    query: { recordType: 'candidate', recordId: id },
  });
  expect(notes.items).toMatchObject([
    {
      authorId: null,
      unreadBy: [maya.member.id],
      body: expect.stringMatching(/in May.*Consent given/s),
    },
  ]);
  expect((await rowsIn('activities')).filter(row => row.tally)).toEqual([]);
  expect(await rowsIn('emails')).toEqual([]);
});

test.each([
  [
    'the typed email',
    { email: 'Known@example.com' },
    { email: 'known@example.com' },
  ],
  ['the phone in the resume', {}, { phone: '0113 496 0123' }],
])(
  'a match on %s waits for review, changes nothing and gets the same thanks',
  async (_match, typed, held) => {
    const { maya, job, apply, outcome } = await setUp();
    await addOpenJob(maya, { title: job.title });
    const known = await addCandidate(maya, held);
    const thanks = await apply(typed);
    expect(thanks.body).toEqual((await visit(maya, 'getThanksPage')).body);

    const { cards, waiting } = await outcome();
    expect(cards).toEqual([]);
    expect(await maya.call('getCandidate', { params: known })).toEqual(known);
    const [{ id, emailId }] = waiting;
    expect(
      await maya.call('getResumeReview', {
        params: { id },
        query: { emailId },
      }),
    ).toMatchObject({
      suggestedJob: { id: job.id },
      knownCandidate: { id: known.id },
    });
  },
);

test('an unreadable resume waits with what was typed', async () => {
  const { maya, apply, outcome } = await setUp();
  await apply({ bytes: '%PDF-1.7 cut off', phone: '0113 496 0999' });
  const { cards, waiting } = await outcome();
  expect(cards).toEqual([]);
  const [{ id, emailId }] = waiting;
  expect(
    await maya.call('getResumeReview', { params: { id }, query: { emailId } }),
  ).toMatchObject({
    file: { unreadable: true },
    resume: { firstName: 'Rosie', email, phone: '+441134960999' },
    email: { from: email, bodyText: expect.stringContaining('Consent given') },
  });
});

test('erasing a candidate erases their waiting application', async () => {
  const { maya, apply, outcome, rowsIn } = await setUp();
  const known = await addCandidate(maya, { email });
  await apply();
  await outcome();
  await maya.call('eraseCandidate', { params: known });

  expect((await outcome()).waiting).toEqual([]);
  const left = await Promise.all(['files', 'emails', 'notes'].map(rowsIn));
  expect(JSON.stringify(left)).not.toMatch(/rosa|delgado/i);
});

test('an application outlives a server that stops right after its thanks', async () => {
  const { apply, outcome, rowsIn } = await setUp();
  await server.tasks.stop();
  await apply();
  expect(await rowsIn('candidates')).toEqual([]);
  await server.restart();
  expect((await outcome()).cards).toHaveLength(1);
});

test.each([
  ['Tick the box to apply', { consent: '' }, 422],
  ['Enter a valid email', { email: 'rosa' }, 422],
  ['Choose a PDF or Word file', { bytes: 'Just text' }, 422],
  [
    'A resume can be at most 10 MB.',
    { bytes: Buffer.alloc(maxResumeBytes + 1) },
    413,
  ],
])(
  'says "%s", keeps what was typed and stores nothing',
  async (message, wrong, status) => {
    const { apply, rowsIn } = await setUp();
    const reply = await apply({ ...wrong, message: 'My <own> words' });
    expect(reply.status).toBe(status);
    expect(String(reply.body)).toContain(message);
    expect(String(reply.body)).toContain('My &lt;own&gt; words');
    expect(await rowsIn('files')).toEqual([]);
  },
);

test('a withdrawn job takes no application', async () => {
  const { maya, job, apply, rowsIn } = await setUp();
  await maya.call('changeJobStatus', {
    params: job,
    body: { status: 'on_hold' },
  });
  expect((await apply()).status).toBe(410);
  expect(await rowsIn('files')).toEqual([]);
});

test('one visitor may send 20 forms an hour', async () => {
  const { apply } = await setUp();
  for (let sent = 0; sent < 20; sent += 1) {
    expect((await apply({ consent: '' })).status).toBe(422);
  }
  const refused = await apply();
  expect(refused.status).toBe(429);
  expect(String(refused.body)).toContain('Try again in an hour.');
});
