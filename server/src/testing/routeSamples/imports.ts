import type { AnyRequest } from '@deskhand/core';
import { addCandidate, addOpenJob } from '../../../../dev/support';
import type { RouteSamples, SampleWorld } from '../samples';

async function uploadSheet({ manager, marker }: SampleWorld): Promise<string> {
  const sheet = `Name,Email\nAda ${marker},ada@example.com\nBo ${marker},`;
  return (
    await manager.upload('uploadFile', `${marker}.csv`, Buffer.from(sheet))
  ).id;
}

async function draft(world: SampleWorld): Promise<{ params: { id: string } }> {
  const body = { fileId: await uploadSheet(world), type: 'candidates' };
  const { id } = await world.manager.call('createImport', { body });
  return { params: { id } };
}

async function started(world: SampleWorld): Promise<AnyRequest> {
  const body = { fileIds: [await uploadSheet(world)] };
  const { id } = await world.manager.call('importResumes', { body });
  return { params: { id } };
}

async function search({ manager, marker }: SampleWorld): Promise<AnyRequest> {
  await addCandidate(manager, { lastName: marker });
  return { query: { ownerId: manager.member.id } };
}

export const samples: RouteSamples = {
  createImport: async world => ({
    body: { fileId: await uploadSheet(world), type: 'candidates' },
  }),
  previewImport: async world => ({ ...(await draft(world)), body: {} }),
  runImport: async world => ({ ...(await draft(world)), body: {} }),
  importResumes: async world => ({
    body: { fileIds: [await uploadSheet(world)] },
  }),
  async listImports(world) {
    await started(world);
    return {};
  },
  getImport: started,
  downloadRejectedRows: started,
  undoImport: started,
  exportCandidates: async ({ manager }) => ({
    query: { jobId: (await addOpenJob(manager)).id },
  }),
  exportContacts: search,
  exportClients: search,
  exportJobs: search,
  exportAgency: async () => ({}),
};
