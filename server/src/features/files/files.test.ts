import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { maxResumeBytes } from '@deskhand/core';
import { expect, test } from 'vitest';
import { sampleResume, wordFile } from '../../../../dev/support/wordFile';
import { write } from '../../db/write';
import { scheduleTask } from '../../tasks/task';
import {
  addCandidate,
  addMail,
  fileForm,
  foundAgency,
  serverForFile,
} from '../../testing';
import { addFile, storeBytes } from './service';
import { readUploadTask } from './tasks';

const server = await serverForFile();
const maya = await foundAgency(server);
const resume = await sampleResume('rosa@example.com');

const upload = (name, bytes) => maya.upload('uploadFile', name, bytes);
const idsFound = async q =>
  (await maya.call('search', { query: { q } })).items.map(({ id }) => id);

test('knows a resume by its content, and gives back its bytes, text and details', async () => {
  const params = await upload('Résumé.bin', resume);
  expect(params).toMatchObject({
    name: 'Résumé.bin',
    mime: expect.stringContaining('wordprocessingml'),
    size: resume.length,
    isResume: true,
    parsed: true,
  });
  const download = await maya.attempt('downloadFile', { params });
  expect(download.body).toEqual(resume);
  expect(download.headers.get('content-disposition')).toMatch(/^attachment/);
  expect((await maya.call('getFileText', { params })).text).toContain(
    'Wound care',
  );
  expect(await maya.call('parseResume', { params })).toMatchObject({
    fileId: params.id,
    firstName: 'Rosa',
    email: 'rosa@example.com',
    fields: { lastName: { source: 'Rosa Delgado' } },
  });
});

test.each([
  ['empty', Buffer.alloc(0)],
  ['cut-off', resume.subarray(0, 600)],
  ['misnamed', Buffer.from('<script>alert(1)</script>')],
])(
  'a file that is %s cannot be read, and can still be attached',
  async (_kind, bytes) => {
    const params = await upload('resume.docx', bytes);
    expect(params).toMatchObject({ unreadable: true, isResume: false });
    expect(await maya.attempt('parseResume', { params })).toMatchObject({
      status: 422,
      body: {
        error: {
          code: 'unreadable_resume',
          message: "Couldn't read this resume — enter details manually.",
        },
      },
    });
    const candidate = await addCandidate(maya, { resumeFileId: params.id });
    expect(candidate.resumeFileId).toBe(params.id);
  },
);

test('names the limit that a file is over', async () => {
  const large = await upload(
    'scan.pdf',
    Buffer.alloc(maxResumeBytes + 1, '%PDF-'),
  );
  await expect(maya.call('parseResume', { params: large })).rejects.toThrow(
    '10 MB',
  );
  await expect(addCandidate(maya, { resumeFileId: large.id })).rejects.toThrow(
    '10 MB',
  );
  await expect(
    upload('film.mov', Buffer.alloc(5 * maxResumeBytes + 1)),
  ).rejects.toThrow('50 MB');
});

test('a new resume becomes the current, searchable one, and the earlier one stays', async () => {
  const older = await upload('old.docx', await wordFile(['Apiary keeper']));
  const newer = await upload('new.docx', await wordFile(['Falconry keeper']));
  const params = await addCandidate(maya, { resumeFileId: older.id });
  await maya.call('updateCandidate', {
    params,
    body: { resumeFileId: newer.id },
  });

  expect((await maya.call('listResumes', { params })).items).toMatchObject([
    { name: 'new.docx', candidateId: params.id },
    { name: 'old.docx', candidateId: params.id },
  ]);
  expect(await idsFound('falconry')).toEqual([params.id]);
  expect(await idsFound('apiary')).toEqual([]);
  const { items } = await maya.call('getTimeline', {
    query: { recordType: 'candidate', recordId: params.id },
  });
  expect(items.map(({ kind, detail }) => detail.fileName ?? kind)).toEqual([
    'new.docx',
    'old.docx',
    'record_created',
  ]);
});

test('a resume that is read after it was attached becomes searchable then', async () => {
  const { backend } = server;
  const actor = { agencyId: maya.agency.id, memberId: null };
  const bytes = await wordFile(['Lighthouse keeper']);
  const stored = await storeBytes(backend, actor.agencyId, {
    name: 'late.docx',
    bytes,
  });
  const { id: fileId } = await write(backend, actor, tx => addFile(tx, stored));
  const candidate = await addCandidate(maya, { resumeFileId: fileId });
  expect(await idsFound('lighthouse')).toEqual([]);

  await write(backend, actor, tx =>
    scheduleTask(tx, readUploadTask, { fileId }),
  );
  await server.tasks.settle();
  expect(await idsFound('lighthouse')).toEqual([candidate.id]);
});

test('removing a resume makes the one before it current, and leaves a mailed file in its thread', async () => {
  const mail = await addMail(server, maya, {
    attachments: [{ filename: 'mailed.docx', content: resume }],
  });
  const [mailed] = mail.attachments;
  const wrong = await upload('wrong.docx', await wordFile(['Zeppelin pilot']));
  const { id } = await addCandidate(maya, { resumeFileId: mailed.id });
  await maya.call('updateCandidate', {
    params: { id },
    body: { resumeFileId: wrong.id },
  });
  const remove = file =>
    maya.call('removeResume', { params: { id, fileId: file.id } });
  const statusOf = async params =>
    (await maya.attempt('downloadFile', { params })).status;

  expect(await remove(wrong)).toMatchObject({ resumeFileId: mailed.id });
  expect(await idsFound('zeppelin')).toEqual([]);
  expect(await statusOf(wrong)).toBe(404);
  expect(await remove(mailed)).toMatchObject({ resumeFileId: null });
  expect(await statusOf(mailed)).toBe(200);
});

test('a resume that two candidates share outlives its removal from one', async () => {
  const { id: fileId } = await upload('shared.docx', resume);
  const first = await addCandidate(maya, { resumeFileId: fileId });
  const second = await addCandidate(maya, { resumeFileId: fileId });
  await maya.call('removeResume', { params: { id: first.id, fileId } });

  const { items } = await maya.call('listResumes', { params: second });
  expect(items).toMatchObject([{ id: fileId, candidateId: second.id }]);
});

test('parsing tries again with a file that once ran out of time', async () => {
  const { backend } = server;
  const actor = { agencyId: maya.agency.id, memberId: null };
  const stored = await storeBytes(backend, actor.agencyId, {
    name: 'slow.docx',
    bytes: resume,
  });
  const params = await write(backend, actor, tx =>
    addFile(tx, { ...stored, unreadable: true }),
  );

  expect(await maya.call('parseResume', { params })).toMatchObject({
    firstName: 'Rosa',
  });
  expect((await maya.call('getFileText', { params })).file).toMatchObject({
    parsed: true,
    unreadable: false,
    isResume: true,
  });
});

test('a repeated or refused upload leaves no bytes behind', async () => {
  const ines = await foundAgency(server);
  const statuses = [];
  for (const text of ['first', 'first', 'another']) {
    const reply = await ines.attempt(
      'uploadFile',
      { body: fileForm('a.txt', text) },
      { 'idempotency-key': 'one' },
    );
    statuses.push(reply.status);
  }
  expect(statuses).toEqual([201, 201, 422]);
  const { dataDir } = server.backend.settings;
  expect(readdirSync(join(dataDir, 'files', ines.agency.id))).toHaveLength(1);
});

test('keeps double quotes in an uploaded file name', async () => {
  const file = await upload('Rosa "Ro" Delgado.docx', resume);
  expect(file.name).toBe('Rosa "Ro" Delgado.docx');
});
