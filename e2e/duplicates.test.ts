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

test('a possible duplicate is merged side by side, and Undo parts the two again', async () => {
  const maya = await foundAgency(server);
  const params = await addCandidate(maya, {
    title: 'Engineer',
    skills: ['Java'],
  });
  await addCandidate(maya, {
    email: params.email,
    title: 'Team Lead',
    skills: ['Kafka'],
    allowDuplicate: true,
  });
  const phone = await openPhone(maya, 'more');
  await tap(phone, /^Possible duplicates/);
  await tap(phone, 'Compare');
  await tap(phone, 'Team Lead', 'radio');
  await tap(phone, 'Merge into one');
  await expectText(phone, 'No duplicates found');
  expect(await maya.call('getCandidate', { params })).toMatchObject({
    title: 'Team Lead',
    skills: ['Java', 'Kafka'],
  });

  await tap(phone, 'Undo');
  await expectText(phone, 'Same email');
  expect(await maya.call('getCandidate', { params })).toMatchObject({
    title: 'Engineer',
    skills: ['Java'],
  });
});

test('all matches of a search are tagged, loaded or not, and Undo takes the tag off', async () => {
  const maya = await foundAgency(server);
  for (let count = 0; count < 70; count += 1) {
    await addCandidate(maya, { skills: count < 65 ? ['Java'] : [] });
  }
  const tagged = async () =>
    (await maya.call('search', { query: { tag: 'Shortlist' } })).total;
  const phone = await openPhone(maya);
  await tap(phone, 'Candidates');
  await phone.getByRole('searchbox').fill('java');
  await expectText(phone, '65 candidates');
  await tap(phone, 'Select');
  await tap(phone, 'Select all 65 matches');
  await tap(phone, 'Tag');
  await fill(phone, 'Tags', 'Shortlist');
  await tap(phone, 'Add tags');
  await expectText(phone, 'Tagged 65 candidates');
  await expectNoText(phone, '65 selected');
  expect(await tagged()).toBe(65);

  await tap(phone, 'Undo');
  await expectText(phone, 'Took the tags off 65 candidates');
  expect(await tagged()).toBe(0);
});
