import { routes } from '@deskhand/core';
import { expect, test } from 'vitest';
import { createLog } from '../log';
import { ApiClient, foundAgency, serverForFile } from '../testing';

const logged = [];
const server = await serverForFile(
  { RATE_LIMIT_PER_MINUTE: '40' },
  {
    log: createLog({ write: line => logged.push(line) }),
    extend: async app =>
      void app.get('/broken', () => {
        throw new TypeError('Amara Osei\n    at home is not a function');
      }),
  },
);
const visitor = new ApiClient(server.url);

test('/openapi.json describes every route, with its body', async () => {
  const { paths } = (await visitor.send('GET', '/openapi.json')).body;
  for (const [name, { path, method }] of Object.entries(routes)) {
    expect(
      paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].operationId,
    ).toBe(name);
  }
  const move =
    paths['/applications/{id}/move'].post.requestBody.content[
      'application/json'
    ].schema;
  expect(move.required).toEqual(['stageId']);
});

test('no PATCH fills in a field that was left out', () => {
  const patches = Object.values(routes).filter(
    route => route.method === 'PATCH',
  );
  expect(patches.map(({ body }) => body.safeParse({}).data ?? {})).toEqual(
    patches.map(() => ({})),
  );
});

test('a refusal names each wrong field in plain words', async () => {
  const maya = await foundAgency(server);
  expect(
    await maya.attempt('createJob', {
      body: { openings: 0, salaryMin: 'lots' },
    }),
  ).toMatchObject({
    status: 422,
    body: {
      error: {
        message: 'Title required',
        fields: {
          title: 'Title required',
          clientId: 'Choose a client',
          openings: 'Enter 1 or more',
          salaryMin: 'Enter a number',
        },
      },
    },
  });
});

test.each([
  ['broken JSON', 'application/json', '{"email":', 422],
  ['a form', 'application/x-www-form-urlencoded', 'email=a', 422],
  [
    'deep nesting',
    'application/json',
    '['.repeat(200_000) + ']'.repeat(200_000),
    422,
  ],
  ['over a megabyte', 'application/json', `"${'a'.repeat(1_100_000)}"`, 413],
])('%s is refused in the error shape', async (_what, type, body, status) => {
  const response = await fetch(`${server.url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
  expect(response.status).toBe(status);
  expect((await response.json()).error.message).toBeTruthy();
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'an empty body labelled %s counts as none',
  async type => {
    const maya = await foundAgency(server);
    expect(
      (await maya.attempt('endSession', {}, { 'content-type': type })).status,
    ).toBe(200);
  },
);

test('a forwarded request is refused until PUBLIC_URL is set', async () => {
  const { status, body } = await visitor.attempt(
    'health',
    {},
    { 'x-forwarded-for': '203.0.113.9' },
  );
  expect(status).toBe(403);
  expect(body.error.message).toContain('PUBLIC_URL');
});

test('the rate limit stops one member and no other', async () => {
  const [busy, calm] = [await foundAgency(server), await foundAgency(server)];
  const replies = await Promise.all(
    Array.from({ length: 45 }, () => busy.attempt('listStages')),
  );
  expect(
    replies.find(({ status }) => status === 429).headers.get('retry-after'),
  ).toMatch(/^\d+$/);
  expect((await calm.attempt('listStages')).status).toBe(200);
});

test('a fault reveals nothing, to the caller or in the log', async () => {
  const reply = await new ApiClient(server.url, 'secret-token').send(
    'GET',
    '/broken?q=secret-search',
  );
  expect(reply.status).toBe(500);
  expect(logged.join()).toContain('TypeError');
  expect(logged.join() + JSON.stringify(reply.body)).not.toMatch(
    /Amara|at home|secret/,
  );
});
