import type { AnyRequest, RouteName } from '@deskhand/core';
import type { TestServer, User } from '../../../dev/support';

export type SampleWorld = {
  server: TestServer;
  manager: User;
  /** Put this in every name and text, so that a leak can be recognised. */
  marker: string;
};

/** For each route, sets up what it needs and returns a request that succeeds, with every optional id filled in. */
export type RouteSamples = Partial<
  Record<RouteName, (world: SampleWorld) => Promise<AnyRequest>>
>;

type Create = (world: SampleWorld) => Promise<object>;

/** Samples for the five routes that every kind of record has. */
export function recordSamples(
  type: 'Candidate' | 'Client' | 'Contact' | 'Job',
  fields: Create,
): RouteSamples {
  const body: Create = async world => ({
    ...(await fields(world)),
    ownerId: world.manager.member.id,
  });
  const existing = async (
    world: SampleWorld,
  ): Promise<{ params: { id: string } }> => {
    const created = await world.manager.attempt(`create${type}`, {
      body: await body(world),
    });
    return { params: { id: (created.body as { id: string }).id } };
  };
  return {
    [`create${type}`]: async (world: SampleWorld) => ({
      body: await body(world),
    }),
    [`get${type}`]: existing,
    [`update${type}`]: async (world: SampleWorld) => ({
      ...(await existing(world)),
      body: await body(world),
    }),
    [`delete${type}`]: existing,
    [`restore${type}`]: async (world: SampleWorld) => {
      const request = await existing(world);
      await world.manager.call(`delete${type}`, request);
      return request;
    },
  };
}
