import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { expect, onTestFinished, test } from 'vitest';
import {
  addCard,
  addOpenJob,
  foundAgency,
  serverForFile,
} from '../../../testing';

const server = await serverForFile({ ALLOW_PRIVATE_HOSTS: 'true' });
const guarded = await serverForFile();

async function startReceiver() {
  const receiver = { status: 204, requests: [], port: 0 };
  const listener = createServer(async (request, response) => {
    const body = await text(request);
    receiver.requests.push({ headers: request.headers, body });
    response.writeHead(receiver.status, { location: '/elsewhere' }).end();
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());
  return Object.assign(receiver, { port: listener.address().port });
}

async function setUp() {
  const maya = await foundAgency(server);
  const receiver = await startReceiver();
  const webhook = await maya.call('createWebhook', {
    body: { url: `http://127.0.0.1:${receiver.port}/jobs` },
  });
  async function verifiedEvents() {
    await server.tasks.settle();
    return receiver.requests.splice(0).map(({ body, headers }) => ({
      ...new Webhook(webhook.secret).verify(body, headers),
      id: headers['webhook-id'],
    }));
  }
  return { maya, receiver, webhook, verifiedEvents };
}

test('signs an event when a job is published, changed or withdrawn, and for nothing private', async () => {
  const { maya, verifiedEvents } = await setUp();
  await addOpenJob(maya, { publishToWebsite: true });
  const params = await addOpenJob(maya, { postToBoards: true });
  expect(await verifiedEvents()).toMatchObject([
    { type: 'job.published', data: { id: params.id, clientName: null } },
  ]);

  await addCard(maya, params.id);
  await maya.call('updateJob', { params, body: { openings: 3 } });
  expect(await verifiedEvents()).toEqual([]);

  await maya.call('updateJob', { params, body: { title: 'Welder 🔥' } });
  expect(await verifiedEvents()).toMatchObject([
    { type: 'job.updated', data: { title: 'Welder 🔥' } },
  ]);

  const { feedToken } = await maya.call('replaceFeedToken');
  expect(await verifiedEvents()).toMatchObject([
    { type: 'job.updated', data: { url: expect.stringContaining(feedToken) } },
  ]);

  await maya.call('changeJobStatus', { params, body: { status: 'closed' } });
  expect(await verifiedEvents()).toMatchObject([
    { type: 'job.withdrawn', data: { id: params.id } },
  ]);
});

test('follows no redirect, and tries again under the same id after a restart', async () => {
  const { maya, receiver, verifiedEvents } = await setUp();
  const failure = async () =>
    (await maya.call('getFeedOverview')).webhooks[0].failure;
  receiver.status = 302;
  await addOpenJob(maya, { postToBoards: true });
  const first = await verifiedEvents();
  expect(first).toHaveLength(1);
  expect(await failure()).toBe('It answered 302.');

  receiver.status = 200;
  await server.restart();
  server.clock.advance(6_000);
  expect(await verifiedEvents()).toEqual(first);
  expect(await failure()).toBeNull();
});

test('a retry never brings back a job that has been withdrawn since', async () => {
  const { maya, receiver, verifiedEvents } = await setUp();
  receiver.status = 500;
  const params = await addOpenJob(maya, { postToBoards: true });
  await verifiedEvents();
  await maya.call('updateJob', { params, body: { postToBoards: false } });
  await verifiedEvents();

  receiver.status = 200;
  server.clock.advance(6_000);
  expect(await verifiedEvents()).toMatchObject([{ type: 'job.withdrawn' }]);
});

test('410 switches a webhook off', async () => {
  const { maya, receiver, webhook, verifiedEvents } = await setUp();
  receiver.status = 410;
  const tested = await maya.call('testWebhook', { params: webhook });
  await addOpenJob(maya, { postToBoards: true });
  expect(tested.enabled).toBe(false);
  expect(await verifiedEvents()).toMatchObject([{ type: 'webhook.test' }]);
});

test("reaches nothing on the server's own network unless the operator allows it", async () => {
  const maya = await foundAgency(guarded);
  const { port, requests } = await startReceiver();
  const add = host =>
    maya.attempt('createWebhook', { body: { url: `http://${host}:${port}/` } });

  expect((await add('127.0.0.1')).status).toBe(422);
  const params = (await add('localhost')).body;
  const { failure } = await maya.call('testWebhook', { params });
  expect(failure).toContain('ALLOW_PRIVATE_HOSTS');
  expect(requests).toEqual([]);
});
