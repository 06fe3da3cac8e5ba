import { routes } from '@deskhand/core';
import { expect, onTestFinished, test } from 'vitest';
import {
  ApiClient,
  foundAgency,
  serverForFile,
  startTestServer,
} from '../testing';
import { samples } from '../testing/allSamples';
import { limits, megabyte } from '../http/limits';

const server = await serverForFile();
const manager = await foundAgency(server);

const routeNames = Object.keys(routes);
const jsonRouteNames = routeNames.filter(
  name => routes[name].body && routes[name].body !== 'file',
);
const downloadRouteNames = routeNames.filter(
  name => routes[name].response === 'file' && routes[name].access !== 'public',
);

function sendJsonText(name, body) {
  return fetch(server.url + routes[name].path, {
    method: routes[name].method,
    headers: {
      authorization: `Bearer ${manager.token}`,
      'content-type': 'application/json',
    },
    body,
  });
}

test.each(jsonRouteNames)(
  '%s rejects an oversized body with 413',
  async name => {
    const body = JSON.stringify('a'.repeat(limits.jsonMegabytes * megabyte));
    expect((await sendJsonText(name, body)).status).toBe(413);
  },
);

test.each(jsonRouteNames)(
  '%s rejects deeply nested fields with 422',
  async name => {
    const nestedArrays = '['.repeat(15_000) + ']'.repeat(15_000);
    const fields = Object.keys(routes[name].body.shape).map(
      field => `"${field}":${nestedArrays}`,
    );
    expect((await sendJsonText(name, `{${fields.join()}}`)).status).toBe(422);
  },
);

test('every route returns 429 to an IP address over its rate limit', async () => {
  const limitedServer = await startTestServer({ RATE_LIMIT_PER_MINUTE: '1' });
  onTestFinished(() => limitedServer.stop());
  const client = new ApiClient(limitedServer.url);
  for (let index = 0; index < limits.membersPerAddress; index += 1) {
    await client.call('health');
  }

  for (const { method, path } of Object.values(routes)) {
    expect((await client.send(method, path)).status, `${method} ${path}`).toBe(
      429,
    );
  }
});

test.each(downloadRouteNames)(
  '%s responds with a sandboxed attachment',
  async name => {
    const request = await samples[name]({ server, manager, marker: 'Marker' });
    const { headers } = await manager.attempt(name, request);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-disposition': expect.stringMatching(/^attachment;/),
      'content-security-policy': "sandbox; default-src 'none'",
      'x-content-type-options': 'nosniff',
    });
  },
);

test.each([
  ['page.html', '<!doctype html><script>alert(1)</script>'],
  [
    'image.svg',
    '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>',
  ],
])('an uploaded %s is not served as HTML or SVG', async (fileName, content) => {
  const file = await manager.upload('uploadFile', fileName, content);
  const { headers } = await manager.attempt('downloadFile', { params: file });
  expect(headers.get('content-type')).not.toMatch(/html|svg/);
});
