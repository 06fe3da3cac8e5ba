import { addCandidate, addTrigger, stageId } from '../../../../dev/support';
import type { Trigger } from '@deskhand/core';
import type { RouteSamples, SampleWorld } from '../samples';

const trigger = ({ manager, marker }: SampleWorld): Promise<Trigger> =>
  addTrigger(manager, 'candidate_created', null, { name: marker });

async function fields(world: SampleWorld): Promise<object> {
  return {
    event: 'stage_entered',
    targetValue: await stageId(world.manager, 'Placed'),
    templateId: (await trigger(world)).templateId,
  };
}

export const samples: RouteSamples = {
  async listTriggers(world) {
    await trigger(world);
    return {};
  },
  createTrigger: async world => ({ body: await fields(world) }),
  updateTrigger: async world => ({
    params: { id: (await trigger(world)).id },
    body: await fields(world),
  }),
  deleteTrigger: async world => ({ params: { id: (await trigger(world)).id } }),
  async listTriggerLog(world) {
    await trigger(world);
    await addCandidate(world.manager, { lastName: world.marker });
    return {};
  },
};
