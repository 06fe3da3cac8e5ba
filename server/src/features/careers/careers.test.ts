import { routes } from '@deskhand/core';
import { expect, test } from 'vitest';
import { addCard, addOpenJob, foundAgency, serverForFile } from '../../testing';
import { asBrowser, parseXml, tinyPng, visit } from '../../testing/feeds';

const server = await serverForFile();

const published = { publishToWebsite: true };

const feedOf = async user => (await visit(user, 'getFeed')).body;
const pageOf = async (user, name, request) =>
  String((await visit(user, name, request, asBrowser)).body);
const postingIn = html =>
  JSON.parse(
    /<script type="application\/ld\+json">(.*?)<\/script>/s.exec(html)[1],
  );

test('lists only open jobs that are published to the website, linked to its own address', async () => {
  const maya = await foundAgency(server);
  const { id } = await addOpenJob(maya, published);
  const unpublished = await addOpenJob(maya);
  const boardsOnly = await addOpenJob(maya, { postToBoards: true });
  const foreign = await addOpenJob(await foundAgency(server), published);
  const home = `${server.url}/feed/${maya.agency.feedToken}`;
  const url = `${home}/jobs/${id}`;

  const feed = await feedOf(maya);
  expect(feed).toEqual(routes.getFeed.response.parse(feed));
  expect(feed.jobs).toMatchObject([{ id, url }]);
  expect(parseXml(await visit(maya, 'getSitemap')).urlset.url).toEqual([
    { loc: home },
    { loc: url },
  ]);
  const statusOf = async params =>
    (await visit(maya, 'getJobPage', { params })).status;
  expect(await statusOf(boardsOnly)).toBe(200);
  expect(await statusOf(unpublished)).toBe(404);
  expect(await statusOf(foreign)).toBe(404);
});

test.each([
  ['*/*', 'application/json'],
  ['application/json, text/html', 'application/json'],
  ['text/html;q=0.5, application/json', 'application/json'],
  ['text/html', 'text/html'],
  [asBrowser.accept, 'text/html'],
])('answers Accept: %s with %s', async (accept, mime) => {
  const reply = await visit(
    await foundAgency(server),
    'getFeed',
    {},
    { accept },
  );
  expect(reply.headers.get('content-type')).toContain(mime);
});

test.each([
  ['changeJobStatus', { status: 'on_hold' }],
  ['changeJobStatus', { status: 'filled' }],
  ['updateJob', { publishToWebsite: false }],
  ['deleteJob', undefined],
])('%s %j withdraws a job everywhere at once', async (name, body) => {
  const maya = await foundAgency(server);
  const params = await addOpenJob(maya, published);
  const listings = async () => [
    JSON.stringify(await feedOf(maya)).includes(params.id),
    (await pageOf(maya, 'getFeed')).includes(params.id),
    (await pageOf(maya, 'getSitemap')).includes(params.id),
  ];
  expect(await listings()).toEqual([true, true, true]);

  await maya.call(name, { params, body });
  expect(await listings()).toEqual([false, false, false]);
  const page = await visit(maya, 'getJobPage', { params });
  expect(page.status).toBe(410);
  expect(String(page.body)).toContain('This job is closed');
  expect(String(page.body)).not.toContain(params.title);
});

test('shows nothing private, and names the client only once that is chosen', async () => {
  const maya = await foundAgency(server);
  const params = await addOpenJob(maya, { ...published, postToBoards: true });
  const names = [
    'getFeed',
    'getJobPage',
    'getIndeedFeed',
    'getLinkedInFeed',
    'getAdzunaFeed',
  ];
  const everything = [
    JSON.stringify(await feedOf(maya)),
    ...(await Promise.all(names.map(name => pageOf(maya, name, { params })))),
  ].join();
  const { clientName, clientId, ownerId, agencyId } = params;
  for (const secret of [
    clientName,
    clientId,
    ownerId,
    agencyId,
    maya.member.email,
  ]) {
    expect(everything).not.toContain(secret);
  }

  await maya.call('updateJob', { params, body: { namesClient: true } });
  expect((await feedOf(maya)).jobs[0].clientName).toBe(clientName);
  await maya.call('updateClient', {
    params: { id: clientId },
    body: { name: 'Oakmere' },
  });
  expect((await feedOf(maya)).jobs[0].clientName).toBe('Oakmere');
});

test("a job's page has JobPosting data, and its markup stays text", async () => {
  const maya = await foundAgency(server, { name: '<i>North', country: 'GB' });
  const title = '"><b>Chef</script><!-- 🍳';
  const params = await addOpenJob(maya, {
    ...published,
    title,
    description: title,
    skills: [title],
    salaryMin: 450,
    salaryPeriod: 'day',
  });
  const page = await pageOf(maya, 'getJobPage', { params });
  const list = await pageOf(maya, 'getFeed', { query: { q: title } });

  expect(postingIn(page)).toMatchObject({
    '@type': 'JobPosting',
    title,
    datePosted: expect.any(String),
    hiringOrganization: { name: 'confidential' },
    jobLocation: {
      address: { addressLocality: 'Leeds', addressCountry: 'GB' },
    },
    baseSalary: { currency: 'GBP', value: { minValue: 450, unitText: 'DAY' } },
  });
  for (const html of [page, list]) {
    expect(html).toContain('&lt;b&gt;Chef&lt;/script&gt;&lt;!-- 🍳</h');
    expect(html).not.toMatch(/<b>|<i>|<!--/);
  }
});

test('an hourly rate keeps its pence', async () => {
  const maya = await foundAgency(server, { country: 'GB' });
  const params = await addOpenJob(maya, {
    ...published,
    salaryMin: 12.21,
    salaryMax: 14,
    salaryPeriod: 'hour',
  });
  const page = await pageOf(maya, 'getJobPage', { params });
  expect(page).toContain('£12.21 – £14.00 per hour');
  expect(postingIn(page).baseSalary.value.minValue).toBe(12.21);
});

test.each([
  [12.215, 'hour', 'two decimal'],
  [12.21, 'year', 'whole number'],
] as const)(
  'rejects pay of %s per %s',
  async (salaryMin, salaryPeriod, expectedMessage) => {
    const maya = await foundAgency(server);
    await expect(addOpenJob(maya, { salaryMin, salaryPeriod })).rejects.toThrow(
      expectedMessage,
    );
  },
);

test('answers 304 until something public changes', async () => {
  const maya = await foundAgency(server);
  const params = await addOpenJob(maya, published);
  const etag = (await visit(maya, 'getFeed')).headers.get('etag');
  const status = async () =>
    (await visit(maya, 'getFeed', {}, { 'if-none-match': etag })).status;

  await addCard(maya, params.id);
  expect(await status()).toBe(304);
  await maya.call('updateJob', { params, body: { title: 'Welder' } });
  expect(await status()).toBe(200);
});

test('serves the logo, and no other file', async () => {
  const maya = await foundAgency(server);
  const png = await maya.upload('uploadFile', 'logo.png', tinyPng);
  const svg = await maya.upload('uploadFile', 'logo.png', '<svg/>');
  const choose = ({ id }) =>
    maya.attempt('updateFeedSettings', { body: { logoFileId: id } });

  expect((await choose(svg)).status).toBe(422);
  await choose(png);
  expect((await visit(maya, 'getLogo', { params: png })).body).toEqual(tinyPng);
  expect((await visit(maya, 'getLogo', { params: svg })).status).toBe(404);
});

test('a replaced token ends the old addresses', async () => {
  const maya = await foundAgency(server);
  await addOpenJob(maya, published);
  await feedOf(maya);
  const agency = await maya.call('replaceFeedToken');

  expect((await visit(maya, 'getFeed')).status).toBe(404);
  expect(await pageOf(maya, 'getFeed')).toContain('Page not found');
  const { jobs } = await feedOf({ url: server.url, agency });
  expect(jobs[0].url).toContain(agency.feedToken);
});
