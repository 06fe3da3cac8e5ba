import { routes } from '@deskhand/core';
import { describe, expect, test } from 'vitest';
import {
  addRecruiter,
  ApiClient,
  foundAgency,
  serverForFile,
} from '../testing';
import { samples } from '../testing/allSamples';

const registered = [];
const server = await serverForFile(
  {},
  {
    extend: async app =>
      void app.addHook('onRoute', route => void registered.push(route)),
  },
);

const world = async marker => ({
  server,
  marker,
  manager: await foundAgency(server, { name: marker, memberName: marker }),
});
const ours = await world('Ourmarker');
const theirs = await world('Theirmarker');
const recruiter = await addRecruiter(server, ours.manager);
const removed = await addRecruiter(server, ours.manager);
await ours.manager.call('removeMember', { params: { id: removed.member.id } });

const isId = value => /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(value);

/** Copies of our request, each with one id swapped for the other agency's. */
function* withForeignId(own, foreign) {
  if (typeof own === 'string' && isId(own)) {
    yield foreign;
  } else if (own && typeof own === 'object' && !(own instanceof FormData)) {
    for (const key of Object.keys(own)) {
      for (const swapped of withForeignId(own[key], foreign[key])) {
        yield Object.assign(structuredClone(own), { [key]: swapped });
      }
    }
  }
}

const textOf = ({ body }) =>
  (Buffer.isBuffer(body) ? String(body) : JSON.stringify(body)).toLowerCase();

function expectNoLeak(reply) {
  expect(textOf(reply)).not.toContain('theirmarker');
  expect(textOf(reply)).not.toContain(theirs.manager.agency.id);
}

const versions = () =>
  server.backend.database.root
    .selectFrom('agencies')
    .select('version')
    .orderBy('number')
    .execute();

const named = (...levels) =>
  Object.keys(routes).filter(name => levels.includes(routes[name].access));

test('serves no API route that is missing from the route table', () => {
  const untabled = registered
    .filter(route => !route.config?.name)
    .map(route => route.url);
  expect(new Set(untabled.filter(url => !url.startsWith('/app')))).toEqual(
    new Set(['/', '/openapi.json']),
  );
});

test.each(named('signedIn', 'member', 'manager'))(
  '%s answers 401 to a stranger and to a removed member',
  async name => {
    for (const caller of [
      new ApiClient(server.url),
      new ApiClient(server.url, 'made-up'),
      removed,
    ]) {
      const reply = await caller.send(routes[name].method, routes[name].path);
      expect(reply.status).toBe(401);
    }
  },
);

test.each(named('manager'))('%s answers 403 to a recruiter', async name => {
  const reply = await recruiter.attempt(name, await samples[name](ours));
  expect(reply.status).toBe(403);
});

describe('the agency boundary', () => {
  test.each(named('member', 'manager'))(
    "%s neither gives nor changes another agency's data",
    async name => {
      expect(samples[name], `Add a sample request for ${name}`).toBeDefined();
      const foreign = await samples[name](theirs);
      const own = await samples[name](ours);
      await server.tasks.settle();
      const before = await versions();

      for (const part of ['params', 'body', 'query']) {
        for (const swapped of withForeignId(own[part], foreign[part])) {
          const reply = await ours.manager.attempt(name, {
            ...own,
            [part]: swapped,
          });
          // As a filter, a foreign id may simply match nothing.
          expect(
            part === 'query' ? [200, 404] : [404],
            JSON.stringify(swapped),
          ).toContain(reply.status);
          expectNoLeak(reply);
        }
      }
      expect(await versions()).toEqual(before);

      const reply = await ours.manager.attempt(name, own);
      expect(reply.status, textOf(reply)).toBeLessThan(300);
      expectNoLeak(reply);
    },
  );
});
