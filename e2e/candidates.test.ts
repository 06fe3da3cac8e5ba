import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { sampleResume } from '../dev/support/wordFile';
import {
  addCandidate,
  expectText,
  fill,
  foundAgency,
  productForFile,
  tap,
} from './support';

const { server, openPhone } = await productForFile();

async function upload(page, button, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, button);
  await (await chooser).setFiles({ name, mimeType: '', buffer });
}

test('acceptance check 2: candidate validation', async () => {
  const page = await openPhone(await foundAgency(server));
  await tap(page, 'Add');
  await tap(page, /^Candidate\b/);
  await fill(page, 'First name', 'Rosa');
  await tap(page, 'Save candidate');
  await expectText(page, 'Email or phone required');

  await fill(page, 'Email', 'rosa@example.com');
  await tap(page, 'Save candidate');
  await expectText(page, 'No resume yet');
  await tap(page, 'Back');
  await page.getByRole('searchbox').waitFor();
  await expectText(page, /^Rosa$/);
});

test('acceptance check 3: duplicate warning', async () => {
  const maya = await foundAgency(server);
  await addCandidate(maya, { email: 'user@example.com' });
  const page = await openPhone(maya, 'search/candidate-form');
  await fill(page, 'First name', 'Rosa');
  await fill(page, 'Email', 'user@example.com');
  await tap(page, 'Save candidate');
  await expectText(page, 'Possible duplicate');
  await expectText(page, 'Amara Osei');

  await tap(page, 'Save anyway');
  await expectText(page, 'Candidate saved');
  const found = await maya.call('search', { query: { q: 'user@example.com' } });
  expect(found.total).toBe(2);
});

test('an uploaded resume fills the empty fields, and can be read and downloaded later', async () => {
  const resume = await sampleResume('rosa@example.com');
  const page = await openPhone(
    await foundAgency(server),
    'search/candidate-form',
  );
  await fill(page, 'First name', 'Rosie');
  await upload(page, /^Upload a resume/, 'Rosa.docx', resume);
  await expectText(page, 'Phlebotomy');
  await tap(page, 'Save candidate');
  await expectText(page, 'Rosie Delgado');
  await expectText(page, 'Tidewell Hospital · Mar 2021 – Present');

  await tap(page, /^Rosa\.docx/);
  await expectText(page, 'Triage, Wound care, Phlebotomy');
  const download = page.waitForEvent('download');
  await tap(page, 'Open the file');
  expect(await readFile(await (await download).path())).toEqual(resume);
});

test('a file of the wrong kind is refused, and an unreadable resume stays attached', async () => {
  const page = await openPhone(
    await foundAgency(server),
    'search/candidate-form',
  );
  await upload(page, /^Upload a resume/, 'list.txt', Buffer.from('Milk'));
  await expectText(page, 'Choose a PDF or DOCX up to 10 MB');
  await upload(page, /^Upload a resume/, 'Scan.pdf', Buffer.from('%PDF-1.7'));
  await expectText(page, "Couldn't read this resume — enter details manually.");

  await fill(page, 'Last name', 'Delgado');
  await fill(page, 'Phone', '0113 496 0123');
  await tap(page, 'Save candidate');
  await expectText(page, 'Upload new');
  await expectText(page, 'Scan.pdf');
});

test('a newer resume proposes changes, and makes only the ticked ones', async () => {
  const maya = await foundAgency(server);
  const { id: resumeFileId } = await maya.upload(
    'uploadFile',
    'Old.pdf',
    '%PDF-',
  );
  const rosa = await addCandidate(maya, { firstName: 'Rosie', resumeFileId });
  const page = await openPhone(maya, `search/candidate/${rosa.id}`);
  await upload(page, 'Upload new', 'New.docx', await sampleResume(rosa.email));
  await tap(page, /^Location/, 'checkbox');
  await tap(page, 'Update profile');

  await expectText(page, '1 earlier version');
  await expect
    .poll(() => maya.call('getCandidate', { params: rosa }))
    .toMatchObject({
      firstName: 'Rosie',
      location: null,
      title: 'Senior Staff Nurse',
    });
});
