import { expect, test } from 'vitest';
import {
  addCandidate,
  expectNoText,
  expectText,
  fill,
  foundAgency,
  productForFile,
  tap,
} from './support';

const { server, openPhone } = await productForFile();

test('acceptance check 4: boolean search', async () => {
  const maya = await foundAgency(server);
  await addCandidate(maya, { firstName: 'Both', skills: ['Java', 'Python'] });
  await addCandidate(maya, { firstName: 'Other', skills: ['Python'] });
  await addCandidate(maya, { firstName: 'Only', skills: ['Java'] });
  const phone = await openPhone(maya);
  await expectText(phone, 'Both Osei');

  await phone.getByRole('searchbox').fill('java AND NOT python');
  await expectText(phone, '1 result');
  expect(await phone.getByText(/Osei$/).allInnerTexts()).toEqual(['Only Osei']);
});

test('the keys type at the caret and leave the box focused', async () => {
  const phone = await openPhone(await foundAgency(server));
  await expectText(phone, 'No records yet');
  await phone.keyboard.press('/');
  await tap(phone, 'Open bracket');
  await expectText(phone, 'Check your brackets.');
  await tap(phone, 'Quotes');
  await phone.keyboard.type('tax lead');
  await tap(phone, 'OR');
  await phone.keyboard.type('vat');
  await tap(phone, 'Close bracket');
  await phone.keyboard.press('Home');
  await tap(phone, 'NOT');
  expect(await phone.getByRole('searchbox').inputValue()).toBe(
    'NOT ("tax lead" OR vat)',
  );
});

test('scrolling goes on to the last result', async () => {
  const maya = await foundAgency(server);
  for (let number = 1; number <= 70; number++) {
    await addCandidate(maya, { lastName: `Number ${number}` });
  }
  const phone = await openPhone(maya);
  await tap(phone, 'Candidates');
  await expectText(phone, '70 candidates');
  await phone.getByText('Amara Number 69').hover();
  await expect
    .poll(
      async () => {
        await phone.mouse.wheel(0, 800);
        return phone.getByText('Amara Number 1', { exact: true }).count();
      },
      { timeout: 30_000 },
    )
    .toBe(1);
});

test('offline, it searches the records on the device, unsent ones included', async () => {
  const maya = await foundAgency(server);
  await addCandidate(maya, { firstName: 'Ida', skills: ['Audit', 'Tax'] });
  await addCandidate(maya, { firstName: 'Noor', skills: ['Audit'] });
  const phone = await openPhone(maya);
  for (const name of [/Ida Osei/, /Noor Osei/]) {
    await tap(phone, name);
    await expectText(phone, '@example.com');
    await tap(phone, 'Back');
  }

  await phone.context().setOffline(true);
  await tap(phone, 'Add');
  await tap(phone, 'Client');
  await fill(phone, 'Name', 'Norvale Audit');
  await tap(phone, 'Save client');
  await tap(phone, 'Back');
  await phone.getByRole('searchbox').fill('audit NOT tax');
  await expectText(phone, 'Showing offline results');
  await expectText(phone, '2 results');
  await expectText(phone, 'Noor Osei');
  await expectText(phone, 'Waiting to sync');

  await phone.context().setOffline(false);
  await expectNoText(phone, 'Waiting to sync');
  await expectText(phone, 'Norvale Audit');
});

test('a long press starts a selection, whose footer replaces the tabs', async () => {
  const maya = await foundAgency(server);
  await addCandidate(maya);
  const phone = await openPhone(maya);
  await phone.getByText('Amara Osei').hover();
  await phone.mouse.down();
  await expectText(phone, '1 selected');
  await phone.mouse.up();
  expect(await phone.getByRole('checkbox').isChecked()).toBe(true);
  await phone.getByRole('tablist').waitFor({ state: 'detached' });
  await tap(phone, 'Select all');

  await tap(phone, 'Close');
  await phone.getByRole('tablist').waitFor();
});

test('widening the window keeps the search', async () => {
  const phone = await openPhone(await foundAgency(server));
  await phone.getByRole('searchbox').fill('audit');
  await phone.setViewportSize({ width: 1200, height: 800 });
  await expectText(phone, 'Choose a record');
  expect(await phone.getByRole('searchbox').inputValue()).toBe('audit');
});
