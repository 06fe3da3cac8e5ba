import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  addCandidate,
  addOpenJob,
  ApiClient,
  freshEmail,
  queryPostgres,
  signIn,
} from '../../dev/support';
import { countByStatus, startDeployment } from './deployment';

const deployment = await startDeployment();
afterAll(() => deployment.stop());

const { createManager, databaseUrl, mailbox, sendConcurrently } = deployment;
const [firstServer, secondServer] = deployment.servers;

async function waitForTasks(kind: string): Promise<void> {
  const statement = `select id from tasks where kind = '${kind}'`;
  await expect.poll(() => queryPostgres(databaseUrl, statement)).toEqual([]);
}

// A second run of any migration would fail on its first table and stop that process.
test('two processes that migrate an empty database simultaneously both start', async () => {
  const replies = await sendConcurrently({ requestCount: 2 }, client =>
    client.attempt('health'),
  );

  expect(countByStatus(replies)).toEqual({ 200: 2 });
});

describe('shared state', () => {
  test('a session from one process is valid on the other', async () => {
    const { token, agency } = await createManager();

    const me = await new ApiClient(secondServer.url, token).call('getMe');

    expect(me.agency).toEqual(agency);
  });

  test('a file uploaded to one process downloads from the other', async () => {
    const manager = await createManager();
    const { id } = await manager.upload('uploadFile', 'terms.txt', 'Net 30');

    const secondClient = new ApiClient(secondServer.url, manager.token);
    const content = await secondClient.call('downloadFile', { params: { id } });

    expect(String(content)).toBe('Net 30');
  });

  test('the change feed skips no concurrent write from either process', async () => {
    const manager = await createManager();
    const requestCount = 40;
    let { cursor } = await manager.call('getChanges', { query: {} });

    const pendingCandidates = sendConcurrently(
      { requestCount, token: manager.token },
      client => addCandidate(client),
    );
    const receivedIds = new Set();
    while (receivedIds.size < requestCount) {
      const page = await manager.call('getChanges', {
        query: { since: cursor },
      });
      expect(page.changes).not.toEqual([]);
      page.changes.forEach(({ id }) => receivedIds.add(id));
      cursor = page.cursor;
    }

    const expectedIds = (await pendingCandidates).map(({ id }) => id);
    expect(receivedIds).toEqual(new Set(expectedIds));
  });

  test("a write on one process invalidates the other's cached job feed", async () => {
    const manager = await createManager();
    const job = await addOpenJob(manager, { publishToWebsite: true });
    const visitor = new ApiClient(secondServer.url);
    const feedPath = `/feed/${manager.agency.feedToken}`;
    expect((await visitor.send('GET', feedPath)).body.jobs).toHaveLength(1);

    await manager.call('updateJob', {
      params: job,
      body: { publishToWebsite: false },
    });

    expect((await visitor.send('GET', feedPath)).body.jobs).toEqual([]);
  });
});

describe('concurrent writes to both processes', () => {
  test('one idempotency key creates one candidate', async () => {
    const manager = await createManager();
    const body = { firstName: 'Amara', email: freshEmail() };
    const headers = { 'idempotency-key': randomUUID() };

    await sendConcurrently({ requestCount: 6, token: manager.token }, client =>
      client.call('createCandidate', { body }, headers),
    );

    const results = await manager.call('search', { query: { q: 'amara' } });
    expect(results.total).toBe(1);
  });

  test('duplicate candidates are rejected', async () => {
    const { token } = await createManager();
    const body = { firstName: 'Amara', email: freshEmail() };

    const replies = await sendConcurrently({ requestCount: 6, token }, client =>
      client.attempt('createCandidate', { body }),
    );

    expect(countByStatus(replies)).toEqual({ 201: 1, 409: 5 });
  });

  test('one user creates only one agency', async () => {
    const { token } = await signIn({ url: firstServer.url, mailbox });
    const body = { name: 'North Staffing', memberName: 'Maya Okafor' };

    const replies = await sendConcurrently({ requestCount: 8, token }, client =>
      client.attempt('createAgency', { body }),
    );

    expect(countByStatus(replies)).toEqual({ 201: 1, 409: 7 });
  });
});

describe('background work', () => {
  test('each email is sent once', async () => {
    const { token } = await createManager();
    const recipient = freshEmail();

    const queuedEmails = await sendConcurrently(
      { requestCount: 30, token },
      (client, index) =>
        client.call('sendEmail', {
          body: {
            to: [recipient],
            subject: `Offer ${index}`,
            bodyText: 'Good news.',
          },
        }),
    );
    await waitForTasks('sendEmail');

    const receivedSubjects = mailbox.messages
      .filter(message => message.recipients.includes(recipient))
      .map(message => message.subject);
    const expectedSubjects = queuedEmails.map(email => email.subject);
    expect(receivedSubjects.sort()).toEqual(expectedSubjects.sort());
  });

  test('each webhook event is delivered once', async () => {
    const eventIds = [];
    const receiver = createServer((request, response) => {
      eventIds.push(request.headers['webhook-id']);
      response.end();
    }).listen(0, '127.0.0.1');
    await once(receiver, 'listening');
    onTestFinished(() => void receiver.close());
    const manager = await createManager();
    await manager.call('createWebhook', {
      body: { url: `http://127.0.0.1:${receiver.address().port}/` },
    });

    await sendConcurrently({ requestCount: 12, token: manager.token }, client =>
      addOpenJob(client, { postToBoards: true }),
    );
    await waitForTasks('deliverWebhook');

    expect(eventIds).toHaveLength(12);
    expect(new Set(eventIds).size).toBe(12);
  });
});

describe('sign-in limits', () => {
  test('an address gets 5 codes an hour across both processes', async () => {
    const body = { email: freshEmail() };

    const replies = await sendConcurrently({ requestCount: 16 }, client =>
      client.attempt('requestCode', { body }),
    );

    expect(countByStatus(replies)).toEqual({ 202: 5, 429: 11 });
  });

  test('a code allows 5 wrong attempts across both processes', async () => {
    const email = freshEmail();
    await new ApiClient(firstServer.url).call('requestCode', {
      body: { email },
    });

    const replies = await sendConcurrently({ requestCount: 16 }, client =>
      client.attempt('createSession', { body: { email, code: '1234567' } }),
    );

    expect(countByStatus(replies)).toEqual({ 422: 5, 429: 11 });
  });
});
