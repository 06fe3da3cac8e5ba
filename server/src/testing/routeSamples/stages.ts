import type { RouteSamples, SampleWorld } from '../samples';

let rounds = 0;
const unusedName = (): { name: string } => ({ name: `Round ${++rounds}` });

async function existing({
  manager,
}: SampleWorld): Promise<{ params: { id: string } }> {
  const { id } = await manager.call('createStage', { body: unusedName() });
  return { params: { id } };
}

export const samples: RouteSamples = {
  listStages: async () => ({}),
  createStage: async () => ({ body: unusedName() }),
  updateStage: async world => ({
    ...(await existing(world)),
    body: unusedName(),
  }),
  deleteStage: existing,
};
