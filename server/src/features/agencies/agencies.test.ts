import { agencyPatchSchema } from '@deskhand/core';
import { expect, test } from 'vitest';
import {
  addOpenJob,
  addRecruiter,
  foundAgency,
  serverForFile,
} from '../../testing';

const server = await serverForFile();

test("a change of the agency's details reaches a waiting teammate, and applies to new jobs", async () => {
  const maya = await foundAgency(server);
  const tom = await addRecruiter(server, maya);
  const { cursor } = await tom.call('getChanges');
  const waiting = tom.call('getChanges', { query: { since: cursor } });

  const body = { name: 'Northern Talent', currency: 'EUR' };
  await maya.call('updateAgency', { body });

  expect((await waiting).agency).toEqual({ ...maya.agency, ...body });
  expect((await addOpenJob(tom)).currency).toBe('EUR');
});

test('every country, time zone and currency on offer is accepted, and a made-up zone is not', async () => {
  const maya = await foundAgency(server);
  const offered = Object.entries(await maya.call('getAgencyChoices')).flatMap(
    ([field, choices]) => choices.map(({ value }) => ({ [field]: value })),
  );
  expect(offered).toContainEqual({ country: 'GB' });
  expect(
    offered.filter(body => !agencyPatchSchema.safeParse(body).success),
  ).toEqual([]);

  const body = { timeZone: 'Europe/Atlantis' };
  expect((await maya.attempt('updateAgency', { body })).status).toBe(422);
});

test('transliterates the name in the inbound address', async () => {
  const { agency } = await foundAgency(server, { name: 'Sørensen Straße' });
  expect(agency.inboundAddress).toMatch(/^sorensen-strasse-/);
});
