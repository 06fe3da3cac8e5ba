import { expect, test } from 'vitest';
import {
  addCandidate,
  addRecruiter,
  expectNoText,
  expectText,
  fill,
  foundAgency,
  productForFile,
  tap,
} from './support';

const { server, openPhone } = await productForFile();

test("a mention and a follow-up reach a teammate's badge and Today, and clear when dealt with", async () => {
  const maya = await foundAgency(server);
  const tom = await addRecruiter(server, maya);
  const { id } = await addCandidate(maya);
  const writer = await openPhone(maya, `search/candidate/${id}`);
  const reader = await openPhone(tom, 'search');

  await tap(writer, 'Add note');
  await writer
    .locator('textarea:focus')
    .pressSequentially('Please call her @to');
  await tap(writer, 'Mention Tom Lindqvist');
  await writer.keyboard.type('before noon');
  await tap(writer, 'Set a follow-up');
  await tap(writer, 'Assignee, Maya Okafor');
  await tap(writer, /Tom Lindqvist/, 'radio');
  await tap(writer, 'Today');
  await tap(writer, 'Save note');

  await reader.getByRole('tab', { name: 'Search, 1 new' }).waitFor();
  await expectText(reader, '1 follow-up due');
  await tap(reader, /1 mention/);
  await tap(reader, /Please call her @Tom Lindqvist before noon/);
  await reader
    .getByRole('checkbox', { name: 'Follow up · Today · Tom' })
    .waitFor();
  await tap(reader, 'Back');
  await expectText(reader, "You're all caught up");
  await tap(reader, 'Back');
  await reader.getByRole('tab', { name: 'Search', exact: true }).waitFor();

  await tap(reader, /1 follow-up due/);
  await tap(reader, 'Followed up on Amara Osei', 'checkbox');
  await expectText(writer, 'Followed up · Tom');
});

test('a half-typed note survives a restart, and notes written offline sync with their edits', async () => {
  const maya = await foundAgency(server);
  const { id } = await addCandidate(maya);
  const phone = await openPhone(maya, `search/candidate/${id}?section=notes`);
  await fill(phone, 'Note', 'Wants four days');
  await tap(phone, 'Back');
  await phone.goto(`${server.url}/app/search/candidate/${id}?section=notes`);
  await expectText(phone, 'No notes yet');
  expect(await phone.getByRole('textbox', { name: 'Note' }).inputValue()).toBe(
    'Wants four days',
  );

  await phone.context().setOffline(true);
  await tap(phone, 'Save note');
  await expectText(phone, 'Waiting to sync');
  await tap(phone, /^Actions for/);
  await tap(phone, 'Edit note');
  await fill(
    phone.getByRole('dialog', { name: 'Edit note' }),
    'Note',
    'Wants four days a week',
  );
  await tap(phone, 'Save note');
  await tap(phone, /^Actions for/);
  await tap(phone, 'Pin to top');

  await fill(phone, 'Note', 'Wrong person');
  await tap(phone, 'Save note');
  await tap(phone, /^Actions for/);
  await tap(phone, 'Delete note');
  await tap(
    phone.getByRole('dialog', { name: 'Delete this note?' }),
    'Delete note',
  );
  await expectNoText(phone, 'Wrong person');

  await phone.context().setOffline(false);
  const query = { recordType: 'candidate', recordId: id };
  await expect
    .poll(() => maya.call('getTimeline', { query }), { timeout: 20_000 })
    .toMatchObject({
      items: [
        { kind: 'note_added' },
        { kind: 'note_added' },
        { kind: 'record_created' },
      ],
      notes: [{ body: 'Wants four days a week', pinned: true }],
    });
  await tap(phone, 'Timeline', 'tab');
  await expectText(phone, 'Since deleted');
  await expectText(phone, 'Wants four days a week');
});

test('Edit note focuses the end of the text', async () => {
  const maya = await foundAgency(server);
  const { id } = await addCandidate(maya);
  await maya.call('createNote', {
    body: { recordType: 'candidate', recordId: id, body: 'Free from' },
  });
  const page = await openPhone(maya, `search/candidate/${id}?section=notes`);
  await tap(page, /^Actions for Maya/);
  await tap(page, 'Edit note');

  const focusedInput = page.locator('textarea:focus');
  await focusedInput.waitFor();
  await page.keyboard.type(' March');

  expect(await focusedInput.inputValue()).toBe('Free from March');
});
