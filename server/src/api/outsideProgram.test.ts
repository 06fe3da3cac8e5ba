// The names that scripts and websites depend on. They are spelled out here, not taken from the
// route table, so that renaming one fails a test.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { sampleResume } from '../../../dev/support/wordFile';
import {
  ApiClient,
  createDatabaseAt,
  deliverMail,
  fileForm,
  freshEmail,
  startServerProcess,
} from '../testing';

const DATA_DIR = mkdtempSync(join(tmpdir(), 'deskhand-'));
const clusterUrl = process.env.DESKHAND_TEST_POSTGRES;
const DATABASE_URL = clusterUrl && (await createDatabaseAt(clusterUrl));
const server = await startServerProcess({ DATA_DIR, DATABASE_URL });
afterAll(async () => {
  await server.stop();
  rmSync(DATA_DIR, { recursive: true });
});

const soon = check => vi.waitFor(check, { timeout: 30_000 });
const text = expect.any(String);
const time = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);

/** `api('POST /jobs', body)` gives the answer, or for a refusal its status with the error's fields. */
function caller(token) {
  const client = new ApiClient(server.url, token);
  return async (line, body, headers) => {
    const reply = await client.send(...line.split(' '), body, headers);
    return reply.status < 400
      ? reply.body
      : { refused: reply.status, ...reply.body.error };
  };
}
const visitor = caller();

async function signIn(email = freshEmail()) {
  await visitor('POST /auth/code', { email });
  const code = await soon(() => server.output().match(`${email}: (\\d{6})`)[1]);
  const session = await visitor('POST /auth/session', { email, code });
  expect(session).toEqual({ token: text, member: null, agency: null });
  return caller(session.token);
}

async function newAgency() {
  const api = await signIn();
  const { member, agency } = await api('POST /agencies', {
    name: 'North Staffing',
    memberName: 'Maya',
  });
  const { items } = await api('GET /stages');
  const stages = Object.fromEntries(items.map(({ name, id }) => [name, id]));
  return { api, member, agency, stages };
}

const addCandidate = (api, fields) =>
  api('POST /candidates', { firstName: 'Ada', email: freshEmail(), ...fields });

async function addOpenJob(api, fields) {
  const { id: clientId } = await api('POST /clients', { name: 'Larkfield' });
  const job = await api('POST /jobs', { title: 'Welder', clientId, ...fields });
  expect(job.status).toBe('draft');
  return api(`PATCH /jobs/${job.id}/status`, { status: 'open' });
}

async function addCard(api, job) {
  const { id: candidateId } = await addCandidate(api);
  return api('POST /applications', { jobId: job.id, candidateId });
}

test('the front door', async () => {
  const home = await fetch(server.url, { redirect: 'manual' });
  expect(home.headers.get('location')).toBe('/app/');
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
  expect((await visitor('GET /openapi.json')).paths['/me']).toBeDefined();
  expect(await visitor('GET /me')).toEqual({
    refused: 401,
    code: text,
    message: text,
  });
  expect(
    await new ApiClient(server.url).send('POST', '/auth/code', {
      email: freshEmail(),
    }),
  ).toMatchObject({ status: 202, body: { delivery: 'terminal' } });
});

test('an agency and its team', async () => {
  const { api, member, agency, stages } = await newAgency();
  expect(await api('GET /me')).toEqual({ member, agency });
  expect(agency).toMatchObject({
    id: text,
    inboundAddress: text,
    feedToken: text,
    createdAt: time,
  });
  expect(member).toMatchObject({
    agencyId: agency.id,
    authUserId: text,
    name: 'Maya',
    role: 'manager',
    status: 'active',
  });
  expect(Object.keys(stages).join()).toBe(
    'Applied,Screening,Interview,Offer,Placed,Rejected',
  );

  const invited = await api('POST /members', { email: freshEmail() });
  expect(invited).toMatchObject({ role: 'recruiter', status: 'invited' });
  const tom = await signIn(invited.email);
  expect(
    await tom('POST /agencies/join', {
      inviteCode: invited.inviteCode,
      memberName: 'Tom',
    }),
  ).toMatchObject({ member: { id: invited.id }, agency: { id: agency.id } });
  expect((await tom('GET /activity')).refused).toBe(403);
  await api(`DELETE /members/${invited.id}`);
  expect((await tom('GET /me')).refused).toBe(401);
});

test.each([
  ['candidates', { lastName: 'Osei', phone: '+441614960555' }, 'title'],
  ['clients', { name: 'Tidewell' }, 'industry'],
  ['contacts', { firstName: 'Jo', email: 'jo@example.com' }, 'position'],
  ['jobs', { title: 'Welder' }, 'location'],
])(
  '%s are made once, edited, deleted and restored',
  async (type, fields, field) => {
    const { api, member, agency } = await newAgency();
    const { id: clientId } = await api('POST /clients', { name: 'Larkfield' });
    const id = randomUUID();
    const create = () =>
      api(
        `POST /${type}`,
        { id, clientId, ...fields },
        { 'Idempotency-Key': 'one' },
      );
    const made = await create();
    expect(made).toMatchObject({
      ...fields,
      id,
      agencyId: agency.id,
      ownerId: member.id,
      createdAt: time,
      updatedAt: time,
    });
    await api(`PATCH /${type}/${id}`, { [field]: 'Changed' });
    expect(await create()).toEqual(made);

    expect(await api(`DELETE /${type}/${id}`)).toMatchObject({
      id,
      deletedAt: time,
    });
    expect((await api(`GET /${type}/${id}`)).refused).toBe(404);
    expect(await api(`POST /${type}/${id}/restore`, {})).toMatchObject({ id });
    expect(await api(`GET /${type}/${id}`)).toMatchObject({
      ...fields,
      [field]: 'Changed',
    });
  },
);

test('candidates are checked, noted and merged', async () => {
  const { api, member } = await newAgency();
  expect(await api('POST /candidates', { firstName: 'Ada' })).toMatchObject({
    refused: 422,
    message: 'Email or phone required',
  });
  const email = 'user@example.com';
  const { id } = await addCandidate(api, { email });
  expect(await addCandidate(api, { email })).toMatchObject({
    refused: 409,
    code: 'duplicate_candidate',
    message: 'Possible duplicate',
    existingId: id,
  });
  const other = await addCandidate(api, { email, allowDuplicate: true });
  const note = { recordType: 'candidate', recordId: other.id, body: 'Rang' };
  expect(await api('POST /notes', note)).toMatchObject({
    ...note,
    authorId: member.id,
    mentions: [],
  });
  expect(
    await api(`POST /candidates/${id}/merge`, { otherId: other.id }),
  ).toMatchObject({ id, email });
});

test('search answers in pages', async () => {
  const { api } = await newAgency();
  const search = (q, rest = '') =>
    api(`GET /search?q=${encodeURIComponent(q)}${rest}`);
  await addCandidate(api, { skills: ['Java', 'Python'] });
  const { id } = await addCandidate(api, { skills: ['Java'], title: 'Dev' });
  expect(await search('java AND NOT python', '&type=candidates')).toMatchObject(
    {
      items: [
        { type: text, id, name: 'Ada', title: 'Dev', lastActivityAt: time },
      ],
      total: 1,
      nextCursor: null,
    },
  );
  const first = await search('java', '&limit=1');
  const second = await search('java', `&limit=1&cursor=${first.nextCursor}`);
  expect(second).toMatchObject({ total: 2, nextCursor: null });
  expect(second.items[0].id).not.toBe(first.items[0].id);
  expect(await search('(java')).toMatchObject({
    refused: 422,
    message: 'Check your brackets.',
  });
  expect((await search('a'.repeat(256))).total).toBe(0);
  expect((await search('a'.repeat(257))).refused).toBe(422);
});

test('a short list comes in pages if asked, and a blank parameter is not given', async () => {
  const { api } = await newAgency();
  const { nextCursor } = await api('GET /stages?limit=4&cursor=');
  expect(await api(`GET /stages?limit=4&cursor=${nextCursor}`)).toMatchObject({
    items: [{ name: 'Placed' }, { name: 'Rejected' }],
    nextCursor: null,
  });
  expect((await api('GET /stages?limit=201')).refused).toBe(422);
  expect((await api('GET /search?q=&type=')).total).toBe(0);
  expect((await api('GET /activity?recruiter=&from=&to=')).items).toEqual([]);
  expect((await api(`GET /jobs/${'x'.repeat(300)}`)).refused).toBe(404);
});

test('a placement fills the job and withdraws it, and Undo takes that back', async () => {
  const { api, member, agency, stages } = await newAgency();
  const job = await addOpenJob(api, {
    openings: 1,
    publishToWebsite: true,
    postToBoards: true,
  });
  const feed = `GET /feed/${agency.feedToken}`;
  expect(await visitor(feed)).toMatchObject({
    agency: { name: agency.name },
    jobs: [{ id: job.id }],
  });
  expect(
    String(await visitor(feed, undefined, { accept: 'text/html' })),
  ).toMatch(/<html.*Welder/s);
  expect(String(await visitor(`${feed}/jobs/${job.id}`))).toContain(
    'JobPosting',
  );
  expect(String(await visitor(`${feed}/indeed.xml`))).toContain('Welder');
  expect(await api(`DELETE /clients/${job.clientId}`)).toMatchObject({
    refused: 409,
    message: "Close or move this client's jobs first.",
  });
  expect(
    (await api(`PATCH /jobs/${job.id}/status`, { status: 'draft' })).refused,
  ).toBe(409);

  const card = await addCard(api, job);
  expect(await api(`GET /jobs/${job.id}/pipeline`)).toMatchObject({
    items: [
      {
        id: card.id,
        stageId: stages.Applied,
        candidate: { id: card.candidateId, firstName: 'Ada' },
      },
    ],
  });
  expect(
    await api(`POST /applications/${card.id}/move`, {
      stageId: stages.Placed,
      fillJob: true,
    }),
  ).toMatchObject({
    application: { stageId: stages.Placed, movedAt: time, movedBy: member.id },
    fillsJob: true,
  });
  expect((await api(`GET /jobs/${job.id}`)).status).toBe('filled');
  expect((await visitor(feed)).jobs).toEqual([]);
  expect((await visitor(`${feed}/jobs/${job.id}`)).refused).toBe(410);
  const { items, counts } = await api(`GET /activity?recruiter=${member.id}`);
  expect(items.map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['added_to_job', 'stage_moved']),
  );
  expect(counts).toMatchObject([
    {
      memberId: member.id,
      emailsSent: 0,
      candidatesAdded: 1,
      stageMoves: 1,
      notes: 0,
    },
  ]);

  const undo = () => api(`POST /applications/${card.id}/undo-move`, {});
  expect(await undo()).toMatchObject({
    application: { stageId: stages.Applied },
    mailStopped: expect.any(Boolean),
  });
  expect((await api(`GET /jobs/${job.id}`)).status).toBe('open');
  expect((await undo()).refused).toBe(409);
});

test("Undo stops a trigger's mail", async () => {
  const { api, stages } = await newAgency();
  const template = await api('POST /templates', {
    name: 'Good news',
    subject: '{{job.title}} at {{client.name}}',
    body: 'Hi {{candidate.firstName}}',
  });
  await api('POST /triggers', {
    event: 'stage_entered',
    targetValue: stages.Offer,
    templateId: template.id,
    enabled: true,
  });
  const card = await addCard(api, await addOpenJob(api));
  const moveId = randomUUID();
  await api(`POST /applications/${card.id}/move`, {
    stageId: stages.Offer,
    moveId,
  });
  expect(
    await api(`POST /applications/${card.id}/undo-move`, { moveId }),
  ).toMatchObject({ mailStopped: true });
});

test('a mailed resume becomes a candidate, and without SMTP_URL the reply fails with Retry', async () => {
  const { api, agency } = await newAgency();
  const from = 'rosa@example.com';
  const content = await sampleResume(from);
  await deliverMail(server, agency.inboundAddress, {
    from: `Rosa <${from}>`,
    attachments: [{ filename: 'cv.docx', content }],
  });
  const [thread] = (await api('GET /inbox/threads')).items;
  expect(thread).toMatchObject({
    from,
    subject: 'Hello',
    lastAt: time,
    unread: true,
  });
  const message = await soon(async () => {
    const { messages } = await api(`GET /inbox/threads/${thread.id}`);
    expect(messages).toMatchObject([
      {
        from,
        direction: 'in',
        status: 'received',
        automatic: false,
        attachments: [
          { name: 'cv.docx', size: content.length, isResume: true },
        ],
      },
    ]);
    return messages[0];
  });
  const [fileId] = message.attachmentIds;
  expect(await api(`GET /files/${fileId}`)).toEqual(content);
  expect(await api(`POST /files/${fileId}/parse`, {})).toMatchObject({
    fileId,
    firstName: 'Rosa',
    email: from,
    location: text,
    confidence: expect.any(Number),
    employments: [{ employer: 'Tidewell Hospital', title: text }, {}],
    fields: { lastName: { confidence: expect.any(Number), source: text } },
  });
  const rosa = await addCandidate(api, { sourceEmailId: message.id });
  expect(await api(`GET /emails/${message.id}`)).toMatchObject({
    linkedRecordType: 'candidate',
    linkedRecordId: rosa.id,
  });

  const { id } = await api('POST /emails', {
    to: [from],
    subject: 'Re: Hello',
    bodyText: 'Thanks',
    threadId: thread.id,
    attachmentIds: [fileId],
  });
  await soon(async () =>
    expect((await api(`GET /emails/${id}`)).status).toBe('failed'),
  );
  expect(await api(`POST /emails/${id}/retry`)).toMatchObject({ id });
});

test('a sheet is imported and exported', async () => {
  const { api } = await newAgency();
  const file = await api(
    'POST /files',
    fileForm('people.csv', 'First name,Email\nZoë,zoe@example.com\nNobody,\n'),
  );
  expect(file.isResume).toBe(false);
  expect(await api(`POST /files/${file.id}/parse`, {})).toMatchObject({
    refused: 422,
    code: 'unreadable_resume',
  });
  const started = await api('POST /imports', {
    fileId: file.id,
    type: 'candidates',
  });
  expect(Object.keys(started)).toEqual(
    expect.arrayContaining(['id', 'mapping', 'preview', 'problems']),
  );
  expect((await api('GET /search')).total).toBe(0);
  await api(`POST /imports/${started.id}/run`, {});
  await soon(async () =>
    expect(await api(`GET /imports/${started.id}`)).toMatchObject({
      status: 'done',
      created: 1,
      rejected: 1,
    }),
  );
  expect(String(await api('GET /exports/candidates.csv?q=zoe'))).toContain(
    'Zoë',
  );
});

test('a waiting caller hears of a change', async () => {
  const { api } = await newAgency();
  const { cursor } = await api('GET /changes');
  const news = api(`GET /changes?since=${cursor}`);
  const { id } = await addCandidate(api);
  expect((await news).changes).toContainEqual(expect.objectContaining({ id }));
});
