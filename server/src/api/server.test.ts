import { once } from 'node:events';
import { get } from 'node:http';
import { routes } from '@deskhand/core';
import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '../log';
import {
  ApiClient,
  foundAgency,
  serverForFile,
  startTestServer,
} from '../testing';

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

test.each([
  ['localhost:4280', 200],
  ['[::1]:4280', 200],
  ['rebound.example.com', 403],
  ['localhost.example.com', 403],
])('a server on loopback answers the name %s with %i', async (host, status) => {
  const request = get(`${server.url}/health`, { headers: { host } });
  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(status);
});

test.each(['/health', '/me', '/openapi.json', '/nothing'])(
  '%s can neither run scripts nor be framed or kept',
  async path => {
    const { headers } = await visitor.send('GET', path);
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
    });
  },
);

test('the browser app may run only its own scripts', async () => {
  const { headers } = await visitor.send('GET', '/app/');
  expect(headers.get('content-security-policy')).toMatch(
    /^default-src 'self';(?!.*script-src)/,
  );
});

test.each([
  ['requests without a session', '2', 'getMe', 20],
  ['sign-in codes', '1200', 'requestCode', 1_200],
])(
  '%s are limited for each address behind the proxy',
  async (_what, RATE_LIMIT_PER_MINUTE, name, allowed) => {
    const proxied = await startTestServer({
      PUBLIC_URL: 'https://desk.example.com',
      AGENCY_CREATORS: '*',
      RATE_LIMIT_PER_MINUTE,
    });
    onTestFinished(() => proxied.stop());
    const isLimited = async address => {
      const reply = await new ApiClient(proxied.url).attempt(
        name,
        {},
        { 'x-forwarded-for': address },
      );
      return reply.status === 429;
    };
    for (let count = 0; count < allowed; count += 1) {
      expect(await isLimited(`2001:db8::${count}`)).toBe(false);
    }
    expect(await isLimited('2001:db8::ffff')).toBe(true);
    expect(await isLimited('203.0.113.9')).toBe(false);
  },
);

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
