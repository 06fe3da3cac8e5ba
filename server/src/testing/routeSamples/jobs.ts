import { addCandidate, addClient, addOpenJob } from '../../../../dev/support';
import { recordSamples, type RouteSamples } from '../samples';

const inScope: RouteSamples['listJobs'] = async ({ manager, marker }) => ({
  query: {
    clientId: (await addOpenJob(manager, { title: marker })).clientId,
    ownerId: manager.member.id,
  },
});

export const samples: RouteSamples = {
  ...recordSamples('Job', async ({ manager, marker }) => ({
    title: marker,
    clientId: (await addClient(manager, marker)).id,
  })),
  async createJob({ manager, marker }) {
    const { id, title, clientId, ownerId } = await addOpenJob(manager, {
      title: marker,
    });
    return { body: { title, clientId, ownerId, candidatesFrom: id } };
  },
  listJobs: inScope,
  countJobs: inScope,
  changeJobStatus: async ({ manager, marker }) => ({
    params: { id: (await addOpenJob(manager, { title: marker })).id },
    body: { status: 'closed' },
  }),
  getBackgrounds: async ({ manager, marker }) => ({
    query: {
      candidateIds: (await addCandidate(manager, { lastName: marker })).id,
    },
  }),
  async addCandidates({ manager, marker }) {
    const candidate = await addCandidate(manager, { lastName: marker });
    const { id } = await addOpenJob(manager, { title: marker });
    return { params: { id }, body: { cards: [{ candidateId: candidate.id }] } };
  },
  async suggestCandidates({ manager, marker }) {
    await addCandidate(manager, { lastName: marker, title: 'Welder' });
    const { id } = await addOpenJob(manager, { title: 'Welder' });
    return { params: { id } };
  },
};
