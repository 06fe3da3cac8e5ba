import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { addContact } from '../dev/support/contacts';
import {
  addRecruiter,
  expectText,
  foundAgency,
  productForFile,
  tap,
} from './support';

const { server, openPhone } = await productForFile();

async function deleteOnScreen(page) {
  await tap(page, 'More actions');
  await tap(page, 'Delete');
  const question = page.getByRole('dialog', { name: /^Delete / });
  await expectText(question, 'You can restore this for 30 days.');
  await tap(question, 'Delete');
}

test('a deleted client comes back with its contact, by Undo or from Recently deleted', async () => {
  const maya = await foundAgency(server);
  const { clientId } = await addContact(maya);
  const page = await openPhone(maya, `search/client/${clientId}`);
  await deleteOnScreen(page);
  await expectText(page, 'No records yet');
  await tap(page, 'Undo');
  await tap(page, /^Larkfield Pay/);
  await deleteOnScreen(page);

  await tap(page, 'More', 'tab');
  await tap(page, /^Recently deleted/);
  await expectText(page, 'Deleted by Maya');
  await expectText(page, '30 days left');
  await tap(page, 'Restore Grace Whitlock');
  await tap(page, 'Restore both');
  await expectText(page, 'Nothing deleted');
  await tap(page, 'Open');
  await tap(page, 'Larkfield Pay', 'link');
  await expectText(page, 'Add contact');
});

test("a manager exports a contact, then erases them from a teammate's phone too", async () => {
  const maya = await foundAgency(server);
  const { id, email } = await addContact(maya);
  const path = `search/contact/${id}`;
  const recruiter = await openPhone(await addRecruiter(server, maya), path);
  await expectText(recruiter, email);
  const onDevice = async () =>
    JSON.stringify(await recruiter.context().storageState({ indexedDB: true }));
  await expect.poll(onDevice, { timeout: 20_000 }).toContain(email);

  const manager = await openPhone(maya, path);
  await tap(manager, 'More actions');
  const [download] = await Promise.all([
    manager.waitForEvent('download'),
    tap(manager, /^Export their data/),
  ]);
  expect(download.suggestedFilename()).toBe('Grace Whitlock.zip');
  const entries = unzipSync(readFileSync(await download.path()));
  expect(strFromU8(entries['profile.json'])).toContain(email);

  await tap(manager, 'More actions');
  await tap(manager, /^Erase for good/);
  await tap(manager, 'Erase for good');
  await expectText(manager, 'Erased for good');
  await expectText(recruiter, 'This record is no longer available.');
  await expect.poll(onDevice, { timeout: 20_000 }).not.toContain(email);
  expect((await maya.call('listDeleted')).items).toEqual([]);
});

test('a manager erases someone from Recently deleted', async () => {
  const maya = await foundAgency(server);
  const params = await addContact(maya);
  await maya.call('deleteContact', { params });
  const page = await openPhone(maya, 'more/deleted');
  await tap(page, 'More actions for Grace Whitlock');
  await tap(page, /^Erase for good/);
  await tap(page, 'Erase for good');
  await expectText(page, 'Nothing deleted');
  await expect(maya.call('restoreContact', { params })).rejects.toMatchObject({
    status: 404,
  });
});
