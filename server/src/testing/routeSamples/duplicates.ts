import { addCandidate, addOpenJob } from '../../../../dev/support';
import type { RouteSamples, SampleWorld } from '../samples';

type Pair = { params: { id: string }; body: { otherId: string } };

async function pair({ manager, marker }: SampleWorld): Promise<Pair> {
  const fields = { lastName: marker, employer: marker };
  const { id } = await addCandidate(manager, fields);
  const { id: otherId } = await addCandidate(manager, fields);
  return { params: { id }, body: { otherId } };
}

async function merged(world: SampleWorld): Promise<Pair> {
  const request = await pair(world);
  await world.manager.call('mergeCandidates', request);
  return request;
}

export const samples: RouteSamples = {
  listDuplicates: world => pair(world).then(() => ({})),
  markDifferent: pair,
  mergeCandidates: pair,
  getLatestMerge: async world => ({ params: (await merged(world)).params }),
  undoMerge: merged,
  listMatchingCandidates: async ({ manager }) => ({
    query: {
      ownerId: manager.member.id,
      jobId: (await addOpenJob(manager)).id,
    },
  }),
  changeCandidates: async world => ({
    body: {
      candidateIds: [(await pair(world)).params.id],
      change: { action: 'assign', ownerId: world.manager.member.id },
    },
  }),
};
