import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { addContact } from '../../../../dev/support/contacts';
import { importSheet } from '../../../../dev/support/imports';
import { sampleResume } from '../../../../dev/support/wordFile';
import { addCandidate, foundAgency, serverForFile } from '../../testing';

const server = await serverForFile();

const awkward = {
  firstName: '=1+1',
  lastName: 'ØSTERGÅRD',
  email: 'Liv@Example.com',
  phone: '+441134960000',
  title: '="Lead"',
  employer: "'@Home; =1+1",
  location: 'N/A',
  skills: ['Health, safety', '-40 °C work'],
  tags: ['one, really'],
  otherEmails: ['liv2@example.com', 'liv3@example.com'],
  otherPhones: ['0113 496 0001 ext. 2', '123'],
  links: ['https://example.com/a;b'],
  languages: ['Norsk'],
  payNow: '£40,000',
  payWanted: '+10%',
  noticePeriod: 'None',
  availableFrom: '2027-03-04',
  rightToWork: 'Yes',
  source: '"Walk-in"',
  doNotContact: true,
  employments: [
    { employer: 'Fjord AS', title: 'Lead', start: '2020-01', end: 'present' },
  ],
  education: [
    { institution: 'NTNU', qualification: 'MSc', start: null, end: '2019' },
  ],
};

test('a search exports with no formula, is logged, and imports again unchanged', async () => {
  const maya = await foundAgency(server);
  await addCandidate(maya, awkward);
  await addCandidate(maya, { lastName: 'Unwanted' });
  const { body } = await maya.attempt('exportCandidates', {
    query: { q: 'safety' },
  });

  const { data } = Papa.parse(String(body), { skipEmptyLines: true });
  expect(data).toHaveLength(2);
  expect(data.flat().filter(cell => /^[=+\-@]/.test(cell))).toEqual([]);
  expect(
    (await maya.call('listActivity', { query: {} })).items[0],
  ).toMatchObject({
    kind: 'records_exported',
    detail: { records: 'candidates', count: 1 },
  });

  const other = await foundAgency(server);
  await importSheet(other, body);
  const [{ id }] = (await other.call('search', { query: {} })).items;
  expect(await other.call('getCandidate', { params: { id } })).toMatchObject({
    ...awkward,
    noteCount: 0,
  });
  expect(await importSheet(maya, body)).toMatchObject({
    created: 0,
    updated: 0,
    skipped: 1,
  });
});

test("the agency's archive holds its records and files, and imports as it is", async () => {
  const maya = await foundAgency(server);
  const resume = await sampleResume('rosa@example.com');
  const file = await maya.upload('uploadFile', 'rosa.docx', resume);
  await addCandidate(maya, { resumeFileId: file.id });
  const { firstName, lastName, clientName, position } = await addContact(maya);
  const { body } = await maya.attempt('exportAgency', {});

  const archive = unzipSync(body);
  expect(Buffer.from(archive[`files/${file.id}-rosa.docx`])).toEqual(resume);
  expect(JSON.parse(strFromU8(archive['data/candidates.jsonl']))).toMatchObject(
    { resumeFileId: file.id },
  );

  const other = await foundAgency(server);
  await importSheet(other, body, { type: 'contacts' });
  const [{ id }] = (await other.call('search', { query: { type: 'contacts' } }))
    .items;
  expect(await other.call('getContact', { params: { id } })).toMatchObject({
    firstName,
    lastName,
    clientName,
    position,
  });
});

test("the agency's archive contains each path once", async () => {
  const maya = await foundAgency(server);
  const { body } = await maya.attempt('exportAgency', {});

  const paths = [];
  unzipSync(body, { filter: ({ name }) => paths.push(name) > 0 });

  expect(paths).toContain('data/interviews.jsonl');
  expect(paths).toEqual([...new Set(paths)]);
});
