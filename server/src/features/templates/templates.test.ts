import { templateFieldsSchema } from '@deskhand/core';
import { expect, test } from 'vitest';
import { foundAgency, serverForFile } from '../../testing';

const server = await serverForFile();
const maya = await foundAgency(server);

test('a new agency has valid starter templates', async () => {
  const { items } = await maya.call('listTemplates');
  expect(templateFieldsSchema.array().parse(items)).toHaveLength(7);
});

test('createTemplate names an unknown placeholder', async () => {
  const body = { name: 'Offer', subject: 'Offer', body: 'Pay: {{job.pay}}' };
  await expect(maya.call('createTemplate', { body })).rejects.toMatchObject({
    problem: { fields: { body: "{{job.pay}} isn't a placeholder" } },
  });
});

test('updateTemplate names an unknown placeholder', async () => {
  const [{ id }] = (await maya.call('listTemplates')).items;
  const request = { params: { id }, body: { subject: '{{job.pay}}' } };
  await expect(maya.call('updateTemplate', request)).rejects.toMatchObject({
    problem: { fields: { subject: "{{job.pay}} isn't a placeholder" } },
  });
});

test('listTemplates returns at most `limit` items', async () => {
  const { items } = await maya.call('listTemplates', { query: { limit: 2 } });
  expect(items).toHaveLength(2);
});
