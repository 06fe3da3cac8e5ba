import { expect, test } from 'vitest';
import { addContact } from '../dev/support/contacts';
import {
  addClient,
  addOpenJob,
  expectNoText,
  expectText,
  fill,
  foundAgency,
  productForFile,
  tap,
} from './support';

const { server, openPhone } = await productForFile();

test('acceptance check 11: client delete blocked', async () => {
  const maya = await foundAgency(server);
  const { clientId } = await addOpenJob(maya);
  await addContact(maya, { clientId });
  const page = await openPhone(maya, `search/client/${clientId}`);
  await expectText(page, 'Senior Java Developer');

  await tap(page, 'More actions');
  await tap(page, 'Delete');
  await expectText(
    page.getByRole('dialog', { name: "Can't delete Larkfield Pay" }),
    "Close or move this client's jobs first.",
  );
  await tap(page, 'View jobs');
  await expectText(page, 'Jobs at Larkfield Pay');
  expect((await maya.call('search', { query: {} })).total).toBe(3);
  expect((await maya.call('listDeleted')).items).toEqual([]);
});

test('a client gets a contact, who then moves to another client', async () => {
  const maya = await foundAgency(server);
  await addClient(maya, 'Not Just Travel (UK)');
  const page = await openPhone(maya, 'search/client-form');
  await fill(page, 'Name', 'Larkfield Pay');
  await tap(page, 'Save client');
  await tap(page, 'Add contact');
  await fill(page, 'First name', 'Grace');
  await fill(page, 'Email', 'grace@example.com');
  await tap(page, 'Save contact');

  await tap(page, /^Grace/);
  await tap(page, 'More actions');
  await tap(page, /^Move to another client/);
  const sheet = page.getByRole('dialog', { name: 'Move to another client' });
  await fill(sheet, 'Search clients', 'not just travel (');
  await expectNoText(sheet, 'Larkfield Pay');
  await tap(sheet, 'Not Just Travel (UK)', 'radio');
  await tap(page, 'Timeline', 'tab');
  await expectText(page, 'Larkfield Pay → Not Just Travel (UK)');
});

test('a contact and their new client, made offline, both reach the server', async () => {
  const maya = await foundAgency(server);
  const page = await openPhone(maya, 'search/contact-form');
  await fill(page, 'Last name', 'Whitlock');
  await page.context().setOffline(true);
  await fill(page, 'Phone', '+44 113 496 0123');
  await tap(page, 'Client');
  await fill(page, 'Search clients', 'Tidewell Health');
  await tap(page, 'New client');
  await tap(page, 'Save client');
  await tap(page, 'Save contact');
  await expectText(page, 'Waiting to sync');

  await page.context().setOffline(false);
  await expect
    .poll(
      async () =>
        (await maya.call('search', { query: { q: 'whitlock' } })).items,
      { timeout: 10_000 },
    )
    .toMatchObject([{ type: 'contact', company: 'Tidewell Health' }]);
});
