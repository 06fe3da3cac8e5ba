import { feedRouteOf, jobBoards } from '@deskhand/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addOpenJob, foundAgency, serverForFile } from '../../../testing';
import { parseXml, visit } from '../../../testing/feeds';

const server = await serverForFile({
  PUBLIC_URL: 'https://desk.example.com',
  AGENCY_CREATORS: '*',
});

const sentence = 'You will look after the ledger. '.repeat(4).trim();
const complete = {
  postToBoards: true,
  location: 'Leeds (city centre)',
  region: 'West Yorkshire',
  postcode: 'LS1 4AP',
  workplace: 'hybrid',
  salaryMin: 70_000,
  salaryMax: 85_000,
  description: `${sentence}\nYou bring\n- Java\n- Kafka & SQL`,
};
const description = `<p>${sentence}</p>\n<p><strong>You bring</strong></p>\n<ul><li>Java</li>\n<li>Kafka &amp; SQL</li></ul>`;

async function jobsIn(user, board) {
  const { source, jobs } = parseXml(await visit(user, feedRouteOf[board]));
  return (source ?? jobs).job ?? [];
}

test("each feed carries its board's required fields", async () => {
  const maya = await foundAgency(server, { name: 'North', country: 'GB' });
  await maya.call('updateFeedSettings', {
    body: { boardEmail: 'ads@example.com', linkedInCompanyId: '4242' },
  });
  const { id, title } = await addOpenJob(maya, complete);
  const page = `https://desk.example.com/feed/${maya.agency.feedToken}/jobs/${id}`;
  const date = expect.stringMatching(/^\d{4}-\d\d-\d\dT.*Z$/);
  const salary = '£70,000 - £85,000 per year';

  expect(await jobsIn(maya, 'indeed')).toEqual([
    {
      title,
      date,
      description,
      salary,
      referencenumber: id,
      requisitionid: id.slice(0, 8).toUpperCase(),
      url: `${page}?source=Indeed`,
      company: 'North',
      sourcename: 'North',
      city: 'Leeds',
      state: 'West Yorkshire',
      country: 'GB',
      postalcode: 'LS1 4AP',
      email: 'ads@example.com',
      jobtype: 'fulltime',
      remotetype: 'Hybrid remote',
    },
  ]);
  expect(await jobsIn(maya, 'linkedin')).toEqual([
    {
      title,
      description,
      partnerJobId: id,
      company: 'North',
      companyId: '4242',
      applyUrl: `${page}?source=LinkedIn`,
      location: 'Leeds, United Kingdom',
      posterEmail: 'ads@example.com',
      jobtype: 'FULL_TIME',
      salaries: {
        salary: {
          lowEnd: { amount: '70000', currencyCode: 'GBP' },
          highEnd: { amount: '85000', currencyCode: 'GBP' },
          period: 'YEARLY',
          type: 'BASE_SALARY',
        },
      },
    },
  ]);
  expect(await jobsIn(maya, 'adzuna')).toEqual([
    {
      id,
      title,
      date,
      description,
      salary,
      url: `${page}?source=Adzuna`,
      location: 'Leeds, West Yorkshire',
      country: 'GB',
      postcode: 'LS1 4AP',
      salary_min: '70000',
      salary_max: '85000',
      salary_currency: 'GBP',
      salary_frequency: 'year',
      contract_type: 'permanent',
      contract_time: 'full_time',
    },
  ]);
});

test('an incomplete job is in the feeds, and the overview says what it lacks and when each was read', async () => {
  const maya = await foundAgency(server, { country: 'GB' });
  await addOpenJob(maya, { publishToWebsite: true });
  const { id } = await addOpenJob(maya, { postToBoards: true });

  expect(await jobsIn(maya, 'indeed')).toMatchObject([{ referencenumber: id }]);
  expect((await maya.call('getFeedOverview')).boards).toMatchObject([
    {
      lastReadAt: expect.any(String),
      incomplete: [{ id, gaps: ['region', 'description'] }],
    },
    { lastReadAt: null, incomplete: [{ id, gaps: ['longDescription'] }] },
    { lastReadAt: null, incomplete: [{ id, gaps: ['longDescription'] }] },
  ]);
});

test('a board that is switched off reads an empty feed', async () => {
  const maya = await foundAgency(server);
  await addOpenJob(maya, complete);
  expect(await jobsIn(maya, 'adzuna')).toHaveLength(1);
  await maya.call('updateFeedSettings', { body: { adzuna: false } });
  expect(await jobsIn(maya, 'adzuna')).toEqual([]);
  expect(await jobsIn(maya, 'indeed')).toHaveLength(1);
});

test('a job leaves every feed while on hold, and returns with its first date', async () => {
  const maya = await foundAgency(server);
  const params = await addOpenJob(maya, complete);
  const readAll = () => Promise.all(jobBoards.map(name => jobsIn(maya, name)));
  const before = await readAll();

  await maya.call('changeJobStatus', { params, body: { status: 'on_hold' } });
  expect(await readAll()).toEqual([[], [], []]);
  server.clock.advance(3_600_000);
  await maya.call('changeJobStatus', { params, body: { status: 'open' } });
  expect(await readAll()).toEqual(before);
});

test('any text leaves the feeds well-formed and stays text', async () => {
  const maya = await foundAgency(server);
  const params = await addOpenJob(maya, complete);
  const unit = fc.oneof(
    fc.constantFrom(
      ']]>',
      ']',
      '>',
      '<b>',
      '&nbsp;',
      '\u0001',
      '\uffff',
      '\ud800',
      '🚀',
    ),
    fc.string({ maxLength: 3 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async text => {
      const body = { title: `A${text}`, city: text, description: text };
      await maya.call('updateJob', { params, body });
      const { title } = await maya.call('getJob', { params });
      for (const board of jobBoards) {
        const [job] = await jobsIn(maya, board);
        expect(job.title).toBe(title.replaceAll('\uffff', ' '));
        expect(job.description).not.toContain('<b>');
      }
    }),
    { seed: 9, numRuns: 40 },
  );
});
