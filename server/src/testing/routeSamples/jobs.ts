import { addClient, addOpenJob } from '../../../../dev/support';
import { recordSamples, type RouteSamples } from '../samples';

export const samples: RouteSamples = {
  ...recordSamples('Job', async ({ manager, marker }) => ({
    title: marker,
    clientId: (await addClient(manager, marker)).id,
  })),
  changeJobStatus: async ({ manager, marker }) => ({
    params: { id: (await addOpenJob(manager, { title: marker })).id },
    body: { status: 'closed' },
  }),
  listStages: async () => ({}),
};
