import { errorAnswerSchema, routes } from '@deskhand/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foundAgency, serverForFile, signIn } from '../testing';
import { samples } from '../testing/allSamples';

const server = await serverForFile();

const nasty = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\u0000',
    'a\u0000b',
    '\ud800',
    '\u202e',
    "'; drop table jobs; --",
    '%',
    '__proto__',
    'constructor',
    'x'.repeat(3_000),
    '0000-01-01',
    '9999-12-31',
    '9999-12-31T23:59:59.999-23:59',
    -1,
    0,
    1.5,
    1e308,
    2 ** 53,
    true,
    null,
    [],
    [null],
    [[]],
    {},
    Array(1_500).fill('a'),
  ),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 3 }),
);

/** Every place in a route's request that takes a value. */
function placesIn(route) {
  const fieldsOf = part =>
    Object.keys(route[part]?.shape ?? {}).map(field => [part, field]);
  const params = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => [
    'params',
    name,
  ]);
  return [
    ...params,
    ...fieldsOf('query'),
    ...fieldsOf('body'),
    ...(route.body ? [['body']] : []),
  ];
}

const inAddress = value =>
  (typeof value === 'string' ? value : JSON.stringify(value))
    .toWellFormed()
    .slice(0, 3_000)
    .toWellFormed();

test.each(
  Object.keys(routes).filter(name => placesIn(routes[name]).length > 0),
)(
  '%s answers any value with a success or a refusal in the error shape',
  async name => {
    const caller = samples[name]
      ? await foundAgency(server)
      : await signIn(server);
    const sample =
      (await samples[name]?.({ server, manager: caller, marker: 'Marker' })) ??
      {};
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...placesIn(routes[name])),
        nasty,
        async ([part, field], value) => {
          const placed = part === 'body' ? value : inAddress(value);
          const reply = await caller.attempt(name, {
            ...sample,
            [part]: field ? { ...sample[part], [field]: placed } : placed,
          });
          expect(reply.status).toBeLessThan(500);
          expect(
            reply.status < 400 ||
              errorAnswerSchema.parse(reply.body).error.message,
          ).toBeTruthy();
        },
      ),
      { seed: 7, numRuns: 40 },
    );
  },
);
