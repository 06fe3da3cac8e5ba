import { parseQuery } from '@deskhand/core';
import { expect, test } from 'vitest';
import { selectIsPrefetched } from '../../app/src/redux/selectors';
import {
  maxCachedRecords,
  recordViewed,
} from '../../app/src/redux/slice/cacheSlice';
import { trimCache } from '../../app/src/redux/trimCache';
import { searchDevice } from '../../app/src/hooks/search/searchDevice';
import { addCandidate, addMail, addOpenJob, foundAgency } from '../support';
import { wordFile } from '../support/wordFile';
import { waitUntil } from './phone';
import { phonesForFile } from './testing';

const { server, openPhone, phoneWithCandidate } = await phonesForFile();

const resumeLine = 'Ran the payroll of a hospital trust for six years';

const viewCandidate = (phone, id) =>
  phone.syncEngine.store.dispatch(recordViewed({ type: 'candidate', id }));
const findMatchingLines = (phone, q) =>
  searchDevice(phone.view, { criteria: { q }, query: parseQuery(q).query }).map(
    row => row.matchingLine,
  );

async function uploadResume(phone, id, line) {
  const file = await phone.client.upload(
    'uploadFile',
    'cv.docx',
    await wordFile(['Amara Osei', line]),
  );
  await phone.client.call('updateCandidate', {
    params: { id },
    body: { resumeFileId: file.id },
  });
  await waitUntil(() => phone.state.cache.resumes[id]?.fileId === file.id);
}

/** Views `count` copies of candidate `id`, and returns their ids in viewing order. */
function viewCopies(phone, id, count) {
  const copyIds = Array.from({ length: count }, (_, index) => `copy ${index}`);
  for (const copyId of copyIds) {
    phone.syncEngine.receive({
      ...phone.state.cache.candidate[id],
      id: copyId,
    });
    viewCandidate(phone, copyId);
  }
  return copyIds;
}

test('a viewed record has its notes and mail after an offline cold start', async () => {
  const maya = await foundAgency(server);
  const { id, email } = await addCandidate(maya);
  await maya.call('createNote', {
    body: { recordType: 'candidate', recordId: id, body: 'Wants nights' },
  });
  await addMail(server, maya, { from: email, text: 'Free from March' });
  const phone = await openPhone(maya);
  viewCandidate(phone, id);
  expect(selectIsPrefetched(phone.state, id)).toBe(false);
  await waitUntil(() => selectIsPrefetched(phone.state, id));

  phone.network.signal = 'none';
  await phone.syncEngine.close('nothing');
  await phone.start();
  expect(Object.values(phone.view.note)).toMatchObject([
    { body: 'Wants nights' },
  ]);
  expect(Object.values(phone.view.email)[0].bodyText).toContain(
    'Free from March',
  );
});

test("offline search matches a viewed candidate's resume text", async () => {
  const { phone, id } = await phoneWithCandidate();
  await uploadResume(phone, id, resumeLine);
  expect(findMatchingLines(phone, '"hospital trust" NOT audit')).toEqual([
    resumeLine,
  ]);
});

test('offline search ignores a replaced resume', async () => {
  const { phone, id } = await phoneWithCandidate();
  await uploadResume(phone, id, resumeLine);
  await uploadResume(
    phone,
    id,
    'Leads the audit of three building societies in Leeds',
  );
  expect(findMatchingLines(phone, 'audit')).toHaveLength(1);
  expect(findMatchingLines(phone, 'payroll')).toEqual([]);
});

test('deleting a candidate removes the cached resume text', async () => {
  const { phone, id } = await phoneWithCandidate();
  await uploadResume(phone, id, resumeLine);
  await phone.client.call('deleteCandidate', { params: { id } });
  await phone.catchUp();
  expect(JSON.stringify(phone.state)).not.toContain('hospital trust');
});

test('beyond 500 viewed records, the least recently viewed is evicted', async () => {
  const { phone, id } = await phoneWithCandidate();
  phone.network.signal = 'none';
  const copyIds = viewCopies(phone, id, maxCachedRecords);

  const trimmed = trimCache(phone.state, []);
  expect(Object.keys(trimmed.candidate)).toEqual(copyIds);
  expect(trimmed.prefetchQueue).toHaveLength(maxCachedRecords);
});

test('a candidate with unsent edits is not evicted, nor is the job that they applied to', async () => {
  const { phone, id, writeNote } = await phoneWithCandidate();
  const { id: jobId } = await addOpenJob(phone.client);
  await phone.client.call('createApplication', {
    body: { jobId, candidateId: id },
  });
  await phone.catchUp();
  phone.network.signal = 'none';
  await writeNote('Unsent');
  viewCopies(phone, id, maxCachedRecords);

  const trimmed = trimCache(phone.state, []);
  expect(trimmed.candidate).toHaveProperty([id]);
  expect(trimmed.job).toHaveProperty([jobId]);
});

test("newer threads do not evict a viewed record's threads", async () => {
  const { phone, id } = await phoneWithCandidate();
  const buildThread = (version, links) => ({
    entity: 'thread',
    id: `thread ${version}`,
    version,
    links,
  });
  phone.syncEngine.receive([
    buildThread(1, [{ recordId: id }]),
    ...Array.from({ length: 400 }, (_, index) => buildThread(index + 2, [])),
  ]);
  await waitUntil(() =>
    phone.catchUp().then(() => !phone.view.thread['thread 2']),
  );
  expect(phone.view.thread).toHaveProperty(['thread 1']);
});

test("an offline edit shows on the candidate's cards", async () => {
  const { phone, id } = await phoneWithCandidate();
  const { id: jobId } = await addOpenJob(phone.client);
  await phone.syncEngine.call('createApplication', {
    body: { jobId, candidateId: id },
  });
  phone.network.signal = 'none';
  await phone.syncEngine.outbox.queue('updateCandidate', {
    params: { id },
    body: { title: 'Architect' },
  });
  expect(Object.values(phone.view.application)).toMatchObject([
    { candidate: { title: 'Architect' } },
  ]);
});

test("a deleted record's name is retained only while a command references it", async () => {
  const { phone, id, writeNote } = await phoneWithCandidate();
  phone.network.signal = 'none';
  const { key } = await writeNote('Unsent');
  await phone.client.call('deleteCandidate', { params: { id } });
  await phone.drain();
  await phone.catchUp();
  expect(trimCache(phone.state, []).deletedNames).toEqual({
    [id]: 'Amara Osei',
  });

  phone.syncEngine.outbox.withdraw(key);
  expect(trimCache(phone.state, []).deletedNames).toEqual({});
});
