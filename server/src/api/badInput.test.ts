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

// Text that a database can choke on is tried in every place, not left to chance.
const everywhere = [
  'a\u0000b\ud800',
  Buffer.from('a\u0000\nb').toString('base64url'),
];

/** The paths to the entries of lists and objects, at any depth. */
const pathsIn = value =>
  Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(
    ([key, inner]) => [[key], ...pathsIn(inner).map(path => [key, ...path])],
  );

/** Every place in a route's request that takes a value. */
function placesIn(route, sample = {}) {
  const fieldsOf = part =>
    Object.keys(route[part]?.shape ?? {}).map(field => [part, field]);
  const params = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => [
    'params',
    name,
  ]);
  const places = [
    ...params,
    ...fieldsOf('query'),
    ...fieldsOf('body'),
    ...(route.body ? pathsIn({ body: sample.body }) : []),
  ];
  return [...new Map(places.map(path => [path.join(), path])).values()];
}

const withValue = (whole, [key, ...rest], value) =>
  key === undefined
    ? value
    : Object.assign(Array.isArray(whole) ? [] : {}, whole, {
        [key]: withValue(whole?.[key], rest, value),
      });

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
    const places = placesIn(routes[name], sample);
    const examples = places.flatMap(place =>
      everywhere.map(value => [place, value]),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...places),
        nasty,
        async (place, value) => {
          const placed = place[0] === 'body' ? value : inAddress(value);
          const reply = await caller.attempt(
            name,
            withValue(sample, place, placed),
          );
          expect(reply.status).toBeLessThan(500);
          expect(
            reply.status < 400 ||
              errorAnswerSchema.parse(reply.body).error.message,
          ).toBeTruthy();
        },
      ),
      { seed: 7, examples, numRuns: examples.length + 32 },
    );
  },
);
