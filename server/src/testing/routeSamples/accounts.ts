import {
  addCard,
  addOpenJob,
  addRecruiter,
  freshEmail,
} from '../../../../dev/support';
import type { RouteSamples, SampleWorld } from '../samples';

async function recruiter({
  server,
  manager,
  marker,
}: SampleWorld): Promise<{ id: string }> {
  return { id: (await addRecruiter(server, manager, marker)).member.id };
}

const ownActivity = async ({ manager }: SampleWorld) => ({
  query: { recruiter: manager.member.id },
});

export const samples: RouteSamples = {
  listMembers: async () => ({}),
  inviteMember: async () => ({ body: { email: freshEmail() } }),
  changeRole: async world => ({
    params: await recruiter(world),
    body: { role: 'manager' },
  }),
  removeMember: async world => ({
    params: await recruiter(world),
    query: { handOverTo: world.manager.member.id },
  }),
  updateProfile: async ({ marker }) => ({
    body: { name: marker, signature: marker },
  }),
  updateAgency: async ({ marker }) => ({ body: { name: marker } }),
  getAgencyChoices: async () => ({}),
  getFirstSteps: async () => ({}),
  listQuietJobs: async () => ({}),
  getFunnel: async ({ manager, marker }) => ({
    query: { jobId: (await addOpenJob(manager, { title: marker })).id },
  }),
  listActivity: ownActivity,
  exportActivity: ownActivity,
  exportActivityCounts: ownActivity,
  async getTimeline({ manager, marker }) {
    const job = await addOpenJob(manager, { title: marker });
    const card = await addCard(manager, job.id, { lastName: marker });
    return {
      query: {
        recordType: 'candidate',
        recordId: card.candidateId,
        jobId: job.id,
      },
    };
  },
  async getChanges({ manager, marker }) {
    const { cursor } = await manager.call('getChanges');
    await addOpenJob(manager, { title: marker });
    return { query: { since: cursor } };
  },
};
