import type { Application } from '@deskhand/core';
import {
  addCandidate,
  addCard,
  addOpenJob,
  stageId,
} from '../../../../dev/support';
import type { RouteSamples, SampleWorld } from '../samples';

async function cardIn(
  { manager, marker }: SampleWorld,
  stageName: string,
): Promise<Application> {
  const card = await addCard(manager, (await addOpenJob(manager)).id, {
    lastName: marker,
  });
  const { application } = await manager.call('moveApplication', {
    params: card,
    body: { stageId: await stageId(manager, stageName) },
  });
  return application;
}

export const samples: RouteSamples = {
  getPipeline: async world => ({
    params: { id: (await cardIn(world, 'Applied')).jobId },
  }),
  listCandidateApplications: async world => ({
    params: { id: (await cardIn(world, 'Applied')).candidateId },
  }),
  createApplication: async ({ manager, marker }) => ({
    body: {
      jobId: (await addOpenJob(manager)).id,
      candidateId: (await addCandidate(manager, { lastName: marker })).id,
    },
  }),
  removeApplication: async world => ({
    params: { id: (await cardIn(world, 'Applied')).id },
  }),
  updatePlacement: async world => ({
    params: { id: (await cardIn(world, 'Placed')).id },
    body: { fee: '9000' },
  }),
  moveApplication: async world => ({
    params: { id: (await cardIn(world, 'Applied')).id },
    body: { stageId: await stageId(world.manager, 'Interview') },
  }),
  undoMove: async world => ({
    params: { id: (await cardIn(world, 'Offer')).id },
    body: {},
  }),
  async moveApplications(world) {
    const { id, jobId } = await cardIn(world, 'Applied');
    return {
      params: { id: jobId },
      body: {
        stageId: await stageId(world.manager, 'Interview'),
        moves: [{ applicationId: id }],
      },
    };
  },
  async undoMoves(world) {
    const { id, jobId } = await cardIn(world, 'Offer');
    return { params: { id: jobId }, body: { moves: [{ applicationId: id }] } };
  },
};
