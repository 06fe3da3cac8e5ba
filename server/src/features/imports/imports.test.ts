import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import {
  draftImport,
  importResumes,
  importSheet,
  waitForImport,
} from '../../../../dev/support/imports';
import { sampleResume, wordFile } from '../../../../dev/support/wordFile';
import { dayMs } from '../../clock';
import {
  addCandidate,
  addMail,
  addOpenJob,
  addRecruiter,
  foundAgency,
  serverForFile,
} from '../../testing';

const server = await serverForFile();

const find = (user, q = '', type = 'candidates') =>
  user.call('search', { query: { q, type } });
const names = async (user, type) =>
  (await find(user, '', type)).items.map(row => row.name).sort();

async function candidateCalled(user, q) {
  const [{ id }] = (await find(user, q)).items;
  return user.call('getCandidate', { params: { id } });
}

const stored = (table, where) =>
  server.backend.database.root
    .selectFrom(table)
    .selectAll()
    .where(eb => eb.and(where))
    .execute();

const undo = async (user, { id }) =>
  waitForImport(user, await user.call('undoImport', { params: { id } }));

const rejectedRows = async (user, { id }) =>
  String((await user.attempt('downloadRejectedRows', { params: { id } })).body);

const list = `Name,Email,Phone,Job title,Shoe size
Ines Varga,ines@example.com,,Welder,39
Omar Reyes,OMAR@example.com,0113 496 0001,Chef,44
Nia Holt,nia.example.com,,Driver,
Ines Varga,ines@example.com,0113 496 0002,,`;

async function agencyWithOmar() {
  const maya = await foundAgency(server);
  const omar = await addCandidate(maya, {
    firstName: 'Omar',
    lastName: 'Reyes',
    email: 'omar@example.com',
    phone: null,
    title: 'Head Chef',
  });
  return { maya, omar };
}

test('previews new rows, duplicates and problems, and saves nothing', async () => {
  const { maya } = await agencyWithOmar();
  expect(await draftImport(maya, list)).toMatchObject({
    status: 'draft',
    mapping: ['fullName', 'email', 'phone', 'title', 'note'],
    forecast: { rows: 4, new: 1, duplicate: 2, rejected: 1 },
    preview: [
      { row: 2, duplicate: false },
      { row: 3, duplicate: true },
      { row: 5, duplicate: true },
    ],
    problems: [
      {
        row: 4,
        message:
          "Email or phone required. Email “nia.example.com” isn't a valid email",
      },
    ],
  });
  expect(await names(maya)).toEqual(['Omar Reyes']);
});

test('fills only gaps, keeps other columns in a note, and counts for nobody', async () => {
  const { maya } = await agencyWithOmar();
  const run = await importSheet(maya, list);

  expect(run).toMatchObject({
    status: 'done',
    created: 1,
    updated: 2,
    rejected: 1,
  });
  expect(await candidateCalled(maya, 'omar')).toMatchObject({
    title: 'Head Chef',
    phone: '+441134960001',
    otherEmails: [],
    noteCount: 1,
  });
  const ines = await candidateCalled(maya, 'ines');
  expect(await stored('notes', { recordId: ines.id })).toMatchObject([
    { body: 'Shoe size: 39' },
  ]);
  expect(await rejectedRows(maya, run)).toContain(
    'Nia Holt,nia.example.com,,Driver,,4,Email or phone required',
  );
  const { counts, items } = await maya.call('listActivity', { query: {} });
  expect(counts).toMatchObject([{ candidatesAdded: 1, notes: 0 }]);
  expect(items[0]).toMatchObject({
    kind: 'records_imported',
    detail: { count: 1 },
  });
  expect(await importSheet(maya, list)).toMatchObject({
    created: 0,
    updated: 0,
    skipped: 3,
  });
});

test('follows a changed mapping, can skip duplicates, and refuses a mapping that gives no name', async () => {
  const { maya, omar } = await agencyWithOmar();
  await expect(
    importSheet(maya, list, { mapping: ['skip', 'email'] }),
  ).rejects.toThrow('Choose the column that holds the name.');
  await importSheet(maya, list, {
    mapping: ['fullName', 'email', 'phone', 'skills', 'skip'],
    duplicates: 'skip',
  });
  expect(await candidateCalled(maya, 'ines')).toMatchObject({
    skills: ['Welder'],
    phone: null,
    noteCount: 0,
  });
  expect(await candidateCalled(maya, 'omar')).toEqual(omar);
});

test('Undo takes back records and filled gaps, and spares what was worked on', async () => {
  const { maya, omar } = await agencyWithOmar();
  const run = await importSheet(
    maya,
    `${list}\nLev Adler,lev@example.com\nUma Shah,uma@example.com`,
  );
  server.clock.advance(1_000);
  await maya.call('updateCandidate', {
    params: { id: (await candidateCalled(maya, 'lev')).id },
    body: { title: 'Baker' },
  });
  await maya.call('createApplication', {
    body: {
      jobId: (await addOpenJob(maya)).id,
      candidateId: (await candidateCalled(maya, 'uma')).id,
    },
  });

  expect(await undo(maya, run)).toMatchObject({ status: 'undone', spared: 2 });
  expect(await names(maya)).toEqual(['Lev Adler', 'Omar Reyes', 'Uma Shah']);
  expect(await candidateCalled(maya, 'omar')).toMatchObject({
    phone: null,
    noteCount: 0,
  });
  expect(await stored('notes', { recordId: omar.id })).toEqual([]);
});

test("a recruiter cannot open a teammate's import", async () => {
  const maya = await foundAgency(server);
  const tom = await addRecruiter(server, maya);
  const { id } = await importSheet(maya, list);
  expect((await tom.attempt('undoImport', { params: { id } })).status).toBe(
    403,
  );
  expect((await tom.call('listImports', { query: {} })).items).toEqual([]);
});

test('contacts find or make their client, and colleagues may share a switchboard', async () => {
  const maya = await foundAgency(server);
  await importSheet(maya, 'Name,Sector\nHart & Sons Ltd.,Joinery', {
    type: 'clients',
  });
  const run = await importSheet(
    maya,
    'Contact,Company,Tel\nIvy Cole,hart and sons,0113 496 0100\nRaj Nair,Hart & Sons,0113 496 0100\nEd Voss,Quayside,0113 496 0200\nAl Fox,,0113 496 0300',
    { type: 'contacts' },
  );
  expect(run).toMatchObject({ created: 3, rejected: 1 });
  expect(await names(maya, 'clients')).toEqual([
    'Hart & Sons Ltd.',
    'Quayside',
  ]);
  await undo(maya, run);
  expect(await names(maya, 'clients')).toEqual(['Hart & Sons Ltd.']);
  expect(await names(maya, 'contacts')).toEqual([]);
});

test('resumes after a restart without creating duplicates', async () => {
  const maya = await foundAgency(server);
  const rowCount = 1_000;
  const rows = Array.from(
    { length: rowCount },
    (_, n) => `Kit,Lowe,kit${n}@example.com`,
  );
  const { id } = await draftImport(
    maya,
    ['First,Last,Email', ...rows].join('\n'),
  );
  const request = { params: { id }, body: { duplicates: 'add' } };
  await expect
    .poll(async () => (await maya.call('runImport', request)).processed, {
      interval: 5,
      timeout: 30_000,
    })
    .toBeGreaterThan(0);
  await server.restart();
  await server.tasks.settle();

  expect(await waitForImport(maya, { id })).toMatchObject({
    status: 'done',
    created: rowCount,
  });
  expect((await find(maya)).total).toBe(rowCount);
});

test('confident resumes become candidates; doubtful ones and duplicates wait', async () => {
  const maya = await foundAgency(server);
  const rosa = await sampleResume('rosa.delgado@example.com');
  const run = await importResumes(maya, {
    'cvs.zip': zipSync(
      {
        'cvs/rosa.docx': rosa,
        'cvs/vague.docx': await wordFile(['Skills', 'Welding, Rigging']),
        'cvs/notes.txt': Buffer.from('Call back'),
        '__MACOSX/cvs/._rosa.docx': Buffer.from('x'),
      },
      { level: 0 },
    ),
    'again.docx': rosa,
  });

  expect(run).toMatchObject({
    status: 'done',
    total: 4,
    created: 1,
    waiting: 2,
    rejected: 1,
  });
  expect(await candidateCalled(maya, 'oakmere')).toMatchObject({
    lastName: 'Delgado',
    resumeFileId: expect.any(String),
  });
  expect(await rejectedRows(maya, run)).toContain('notes.txt');
  expect((await maya.call('listNewResumes', { query: {} })).total).toBe(2);
  await undo(maya, run);
  expect(await names(maya)).toEqual([]);
  expect((await maya.call('listNewResumes', { query: {} })).total).toBe(0);
});

test('erasing a person removes uploaded sheets and their rejected rows', async () => {
  const { maya, omar } = await agencyWithOmar();
  const run = await importSheet(
    maya,
    `${list}\n"REYES, Omar",,,Cook\n,Omar@example.com`,
  );
  await maya.call('eraseCandidate', { params: { id: omar.id } });

  const rejected = await rejectedRows(maya, run);
  expect(rejected).toContain('Nia Holt');
  expect(rejected).not.toMatch(/omar/i);
  expect(await stored('files', { agencyId: maya.agency.id })).toEqual([]);
});

test('after 30 days an undone import has left nothing, and earlier mail is still there', async () => {
  const maya = await foundAgency(server);
  await addMail(server, maya, {
    from: 'ines@example.com',
    subject: 'Hello',
    text: 'Any work?',
  });
  await undo(maya, await importSheet(maya, list));
  server.clock.advance(31 * dayMs);
  await server.tasks.settle();

  const count = async table =>
    (await stored(table, { agencyId: maya.agency.id })).length;
  expect(
    await Promise.all(
      ['candidates', 'files', 'rejectedRows', 'emails'].map(count),
    ),
  ).toEqual([0, 0, 0, 1]);
});
