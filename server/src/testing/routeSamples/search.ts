import type { SearchCriteria } from '@deskhand/core';
import { addCard, addOpenJob } from '../../../../dev/support';
import type { RouteSamples, SampleWorld } from '../samples';

async function criteria({
  manager,
  marker,
}: SampleWorld): Promise<SearchCriteria> {
  const { id: jobId } = await addOpenJob(manager, { title: marker });
  await addCard(manager, jobId, { lastName: marker });
  return { q: '', jobId, ownerId: manager.member.id };
}

const saved = ({ manager, marker }: SampleWorld): Promise<{ id: string }> =>
  manager.call('saveSearch', {
    body: { name: `${marker} ${crypto.randomUUID()}`, criteria: { q: marker } },
  });

export const samples: RouteSamples = {
  search: async world => ({ query: await criteria(world) }),
  listSavedSearches: async world => {
    await saved(world);
    return {};
  },
  saveSearch: async world => ({
    body: {
      name: `${world.marker} ${crypto.randomUUID()}`,
      criteria: await criteria(world),
    },
  }),
  deleteSavedSearch: async world => ({
    params: { id: (await saved(world)).id },
  }),
};
