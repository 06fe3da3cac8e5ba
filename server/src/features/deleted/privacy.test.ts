import { randomUUID } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { addContact } from '../../../../dev/support/contacts';
import { wordFile } from '../../../../dev/support/wordFile';
import { dayMs } from '../../clock';
import {
  addCandidate,
  addCard,
  addClient,
  addMail,
  addOpenJob,
  addRecruiter,
  deliverMail,
  fileForm,
  foundAgency,
  queryPostgres,
  serverForFile,
  stageId,
} from '../../testing';

const server = await serverForFile();
const { dataDir } = server.backend.settings;

const filesOnDisk = () =>
  readdirSync(dataDir, { recursive: true }).filter(path =>
    statSync(join(dataDir, path)).isFile(),
  );
const storedFiles = user =>
  filesOnDisk().filter(path => path.includes(user.agency.id));

// Closing a database's file in the process that has it open would drop SQLite's locks.
const readFromOutside = path =>
  execFileSync(
    process.execPath,
    [
      '-e',
      'fs.createReadStream(process.argv[1]).pipe(process.stdout)',
      join(dataDir, path),
    ],
    { encoding: 'latin1', maxBuffer: Infinity },
  );

/** PostgreSQL keeps dead rows in its files until autovacuum, so only live rows are searched. */
async function findPostgresTablesContaining(url, marker) {
  const rows = await queryPostgres(
    url,
    `select tablename from pg_tables where schemaname = current_schema()
     and table_to_xml(format('%I.%I', schemaname, tablename), false, false, '')::text ilike '%${marker}%'`,
  );
  return rows.map(row => row.tablename);
}

/** Returns the data files and PostgreSQL tables that contain `marker`. */
async function findStorageContaining(marker) {
  const paths = filesOnDisk().filter(path =>
    readFromOutside(path).toLowerCase().includes(marker),
  );
  const { url } = server.backend.database;
  const tables = url ? await findPostgresTablesContaining(url, marker) : [];
  return [...paths, ...tables];
}

const keyed = (key = randomUUID()) => ({ 'idempotency-key': key });
const addNote = (user, recordType, { id }, body) =>
  user.call(
    'createNote',
    { body: { recordType, recordId: id, body, dueOn: '2030-01-01' } },
    keyed(),
  );

async function waitOutTheMonth(user) {
  for (const days of [16, 16]) {
    server.clock.advance(days * dayMs);
    await user.call('getMe');
    await server.tasks.settle();
  }
}

async function addShortlistAndInterview(user, job, card, marker) {
  const contact = await addContact(user, { clientId: job.clientId });
  const shortlist = {
    contactIds: [contact.id],
    subject: 'Shortlist',
    bodyText: 'One candidate for you.',
    cards: [
      { applicationId: card.id, attachResume: true, remark: `remark${marker}` },
    ],
  };
  const interview = {
    applicationId: card.id,
    startsAt: '2099-07-09T10:00:00Z',
    location: `room${marker}`,
    invitesCandidate: true,
    contactIds: [contact.id],
  };
  await user.call('sendShortlist', { params: job, body: shortlist }, keyed());
  await user.call('bookInterview', { body: interview }, keyed());
  await server.tasks.settle();
}

/** A candidate with the marker in everything that can be held on a person. */
async function addKnownCandidate(user, marker) {
  const email = `${marker}@example.com`;
  const resume = await wordFile([
    `Rosa ${marker}`,
    email,
    'Experience',
    `Engineer at ${marker}works`,
    'Skills',
    'Java, SQL',
  ]);
  const mail = {
    messageId: `<${marker}@mail.example.com>`,
    from: `Rosa ${marker} <${email}>`,
    subject: `From ${marker}`,
    text: `Regards, ${marker}`,
    attachments: [
      { filename: `${marker}.docx`, content: resume },
      { filename: 'letter.txt', content: `I am ${marker}` },
    ],
  };
  const { attachments } = await addMail(server, user, mail);
  const upload = await user.call(
    'uploadFile',
    { body: fileForm(`${marker}.docx`, resume) },
    keyed(),
  );
  const create = [
    'createCandidate',
    {
      body: {
        id: randomUUID(),
        lastName: marker,
        email,
        title: `old${marker}`,
        skills: [`skill${marker}`],
        tags: [`tag${marker}`],
        resumeFileId: attachments[0].id,
      },
    },
    keyed(),
  ];
  const person = await user.call(...create);
  await user.call(
    'updateCandidate',
    { params: person, body: { title: 'Engineer', resumeFileId: upload.id } },
    keyed(),
  );
  const job = await addOpenJob(user);
  const card = await user.call(
    'createApplication',
    { body: { jobId: job.id, candidateId: person.id } },
    keyed(),
  );
  await addShortlistAndInterview(user, job, card, marker);
  await user.call(
    'moveApplication',
    {
      params: card,
      body: {
        stageId: await stageId(user, 'Rejected'),
        reason: `why${marker}`,
      },
    },
    keyed(),
  );
  const note = await addNote(user, 'candidate', person, `About ${marker}`);
  await server.tasks.settle();
  expect(await findStorageContaining(marker)).not.toEqual([]);
  return { person, job, card, note, mail, resume, create };
}

describe('the purge', () => {
  test('leaves no byte of a candidate on disk, and keeps the counts', async () => {
    const maya = await foundAgency(server);
    const { person } = await addKnownCandidate(maya, 'qwyxel');
    const counts = async () =>
      (await maya.call('listActivity', { query: {} })).counts;
    const before = await counts();
    await maya.call('deleteCandidate', { params: person }, keyed());
    await waitOutTheMonth(maya);

    expect(await findStorageContaining('qwyxel')).toEqual([]);
    expect(storedFiles(maya)).toEqual([]);
    expect(before).toMatchObject([
      { candidatesAdded: 1, stageMoves: 1, notes: 1 },
    ]);
    expect(await counts()).toEqual(before);
  });

  test("leaves none of a client, its contacts or its jobs, and keeps the jobs' candidates", async () => {
    const maya = await foundAgency(server);
    const client = await addClient(maya, 'zorvath');
    const contact = await addContact(maya, {
      clientId: client.id,
      email: 'grace@zorvath.example',
    });
    const job = await addOpenJob(maya, {
      clientId: client.id,
      title: 'zorvath lead',
    });
    const card = await addCard(maya, job.id);
    await addMail(server, maya, { from: contact.email });
    await addNote(maya, 'client', client, 'zorvath pays late');
    await addNote(maya, 'job', job, 'zorvath is in a hurry');
    await maya.call('changeJobStatus', {
      params: job,
      body: { status: 'closed' },
    });
    await maya.call('deleteClient', { params: client });
    await waitOutTheMonth(maya);

    expect(await findStorageContaining('zorvath')).toEqual([]);
    expect(
      await maya.call('getCandidate', { params: { id: card.candidateId } }),
    ).toMatchObject({ deletedAt: null });
  });
});

describe('erasing', () => {
  test("leaves no byte of a candidate on disk, and spares the job's other cards", async () => {
    const maya = await foundAgency(server);
    const { person, job } = await addKnownCandidate(maya, 'xanthry');
    const other = await addCard(maya, job.id);
    await maya.call('eraseCandidate', { params: person }, keyed());
    await server.tasks.settle();

    expect(await findStorageContaining('xanthry')).toEqual([]);
    expect(storedFiles(maya)).toEqual([]);
    expect(
      (await maya.call('getPipeline', { params: job })).items,
    ).toMatchObject([{ id: other.id }]);
    const { stageCounts } = await maya.call('getJob', { params: job });
    expect(Object.values(stageCounts).filter(Boolean)).toEqual([1]);
  });

  test('reaches a contact in Recently deleted, even if the server restarts at once', async () => {
    const maya = await foundAgency(server);
    const contact = await addContact(maya, {
      lastName: 'vuldrix',
      email: 'vuldrix@example.com',
    });
    await addMail(server, maya, { from: contact.email });
    await maya.call('deleteClient', { params: { id: contact.clientId } });
    await addMail(server, maya, {
      from: contact.email,
      subject: 'Please forget me',
    });
    await maya.call('eraseContact', { params: contact });
    await server.restart();
    await server.tasks.settle();

    expect(await findStorageContaining('vuldrix')).toEqual([]);
    const client = await maya.call('restoreClient', {
      params: { id: contact.clientId },
    });
    expect(
      (await maya.call('listClientContacts', { params: client })).items,
    ).toEqual([]);
  });

  test("tells teammates' phones to drop their copies", async () => {
    const maya = await foundAgency(server);
    const tom = await addRecruiter(server, maya);
    const { cursor } = await tom.call('getChanges');
    const { person } = await addKnownCandidate(maya, 'jorquil');
    await maya.call('eraseCandidate', { params: person });

    const { changes } = await tom.call('getChanges', {
      query: { since: cursor },
    });
    expect(
      changes.filter(change => !change.record).map(change => change.type),
    ).toEqual(
      expect.arrayContaining([
        'candidate',
        'application',
        'note',
        'file',
        'email',
        'thread',
      ]),
    );
    expect(JSON.stringify(changes)).not.toContain('jorquil');
  });

  test('is not undone by a mail or a create that arrives again', async () => {
    const maya = await foundAgency(server);
    const { person, mail, create } = await addKnownCandidate(maya, 'wembrix');
    await maya.call('eraseCandidate', { params: person });
    await server.tasks.settle();

    await deliverMail(server, maya.agency.inboundAddress, mail);
    expect((await maya.attempt(...create)).status).toBe(422);
    await server.tasks.settle();
    expect((await maya.call('listThreads')).items).toMatchObject([
      { subject: 'Shortlist' },
    ]);
    expect(await findStorageContaining('wembrix')).toEqual([]);
  });
});

describe('an export', () => {
  async function unzipExport(user, route, person) {
    const entries = unzipSync(await user.call(route, { params: person }));
    return {
      entries,
      files: Object.keys(entries).filter(path => path.startsWith('files/')),
      read: name => JSON.parse(strFromU8(entries[`${name}.json`])),
    };
  }

  test('holds the profile, pipelines, notes, mail, history and files, also of someone deleted', async () => {
    const maya = await foundAgency(server);
    const { person, resume } = await addKnownCandidate(maya, 'delgado');
    await maya.call('deleteCandidate', { params: person });
    const { entries, files, read } = await unzipExport(
      maya,
      'exportCandidate',
      person,
    );

    expect(read('profile')).toMatchObject({
      lastName: 'delgado',
      owner: maya.member.name,
    });
    expect(read('pipelines')).toMatchObject([
      { job: 'Senior Java Developer', stage: 'Rejected', reason: 'whydelgado' },
    ]);
    expect(read('notes')).toMatchObject([
      { by: maya.member.name, text: 'About delgado' },
    ]);
    expect(JSON.stringify(read('timeline'))).toContain('olddelgado');
    expect(read('submissions')[0].summary).toContain('remarkdelgado');
    expect(read('interviews')).toMatchObject([{ location: 'roomdelgado' }]);
    const mail = read('emails').find(
      ({ subject }) => subject === 'From delgado',
    );
    expect(resume.equals(entries[mail.attachments[0]])).toBe(true);
    expect(files).toHaveLength(3);
  });

  test('is logged, and a later erasure leaves only its own nameless entry', async () => {
    const maya = await foundAgency(server);
    const contact = await addContact(maya);
    const aboutContacts = async () =>
      (await maya.call('listActivity')).items.filter(
        entry => entry.recordType === 'contact',
      );

    await maya.call('exportContact', { params: contact });
    expect((await aboutContacts())[0]).toMatchObject({
      kind: 'record_exported',
      recordName: 'Grace Whitlock',
    });
    await maya.call('eraseContact', { params: contact });
    expect(await aboutContacts()).toMatchObject([
      {
        kind: 'record_erased',
        memberId: maya.member.id,
        recordId: null,
        recordName: null,
      },
    ]);
  });

  test("leaves out other people's resumes from a job board's mail", async () => {
    const maya = await foundAgency(server);
    const attachments = await Promise.all(
      ['Zoë: cv', 'Owen'].map(async name => ({
        filename: `${name}.docx`,
        content: await wordFile([name]),
      })),
    );
    const mail = await addMail(server, maya, {
      from: 'alerts@board.example',
      attachments,
    });
    const zoe = await addCandidate(maya, {
      sourceEmailId: mail.id,
      resumeFileId: mail.attachments[0].id,
    });
    const { files } = await unzipExport(maya, 'exportCandidate', zoe);
    expect(files).toEqual([
      expect.stringMatching(/^files\/\w{8}-Zoë_ cv\.docx$/),
    ]);
  });
});
