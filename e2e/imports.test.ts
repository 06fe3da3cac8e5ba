import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { sampleResume, wordFile } from '../dev/support/wordFile';
import {
  addCandidate,
  expectText,
  foundAgency,
  productForFile,
  tap,
} from './support';

const { server, openPhone } = await productForFile();

async function choose(page, row, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, row),
  ]);
  await chooser.setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

async function download(page, row) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, row),
  ]);
  return readFileSync(await file.path(), 'utf8');
}

test('a sheet is previewed, imported with a changed column, and undone', async () => {
  const maya = await foundAgency(server);
  const count = async q => (await maya.call('search', { query: { q } })).total;
  const page = await openPhone(maya);
  await tap(page, 'Import your database');
  await choose(page, /^Candidates From/, {
    'list.csv':
      'Name;E-mail;Good at\nInes Varga;ines@example.com;Welding\nOmar Reyes;omar@example.com;Baking\nNia Holt;;Driving',
  });
  await tap(page, /^Good at/);
  await tap(page, 'Skills', 'radio');
  await tap(page, 'Problems', 'tab');
  await expectText(page, 'Row 4 · Nia Holt');
  await tap(page, 'Start import');

  await expectText(page, '2 candidates added');
  expect(await count('welding')).toBe(1);
  expect(await download(page, /^1 rejected/)).toContain(
    'Email or phone required',
  );

  await tap(page, 'Undo import');
  await tap(page.getByRole('dialog'), 'Undo import');
  await expectText(page, 'Import undone');
  expect(await count('')).toBe(0);
});

test('resumes picked together become candidates, or wait for review', async () => {
  const page = await openPhone(await foundAgency(server), 'more');
  await tap(page, 'Import and export');
  await choose(page, /^Resumes/, {
    'rosa.docx': await sampleResume('rosa.delgado@example.com'),
    'vague.docx': await wordFile(['Skills', 'Welding, Rigging']),
  });
  await expectText(page, '1 candidate added');
  await tap(page, /^1 to review/);
  await expectText(page, 'vague.docx');
});

test('Go to Search works in an import that was started from Search', async () => {
  const page = await openPhone(await foundAgency(server), 'search/imports');
  await choose(page, /^Candidates From/, {
    'list.csv': 'Name,Email\nInes Varga,ines@example.com',
  });
  await tap(page, 'Start import');
  await tap(page, /Go to Search/);
  await page.getByRole('button', { name: /^Ines Varga/ }).waitFor();
  await expect.poll(() => page.url()).toBe(`${server.url}/app/search`);
});

test('a manager exports a search', async () => {
  const maya = await foundAgency(server);
  await addCandidate(maya, { lastName: 'Varga', title: 'Welder' });
  await addCandidate(maya, { lastName: 'Reyes', title: 'Chef' });
  const page = await openPhone(maya);
  await page.getByRole('searchbox').fill('welder');
  await expectText(page, /^1 /);
  await tap(page, 'Export as CSV');
  const csv = await download(page, /^Candidates Those/);
  expect(csv).toContain('Varga');
  expect(csv).not.toContain('Reyes');
});
