import {
  addCandidate,
  addCard,
  addOpenJob,
  stageId,
} from '../../../../dev/support';
import type { RouteSamples } from '../samples';

export const samples: RouteSamples = {
  async getPipeline({ manager, marker }) {
    const { id } = await addOpenJob(manager);
    await addCard(manager, id, { lastName: marker });
    return { params: { id } };
  },
  createApplication: async ({ manager, marker }) => ({
    body: {
      jobId: (await addOpenJob(manager)).id,
      candidateId: (await addCandidate(manager, { lastName: marker })).id,
    },
  }),
  async moveApplication({ manager, marker }) {
    const { id } = await addCard(manager, (await addOpenJob(manager)).id, {
      lastName: marker,
    });
    return {
      params: { id },
      body: { stageId: await stageId(manager, 'Interview') },
    };
  },
};
