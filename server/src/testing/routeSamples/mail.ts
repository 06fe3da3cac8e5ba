import type { AnyRequest } from '@deskhand/core';
import type { RouteSamples, SampleWorld } from '../samples';

const wording = { subject: 'Hello', body: 'Hi {{candidate.firstName}},' };

async function template({ manager, marker }: SampleWorld): Promise<AnyRequest> {
  const { id } = await manager.call('createTemplate', {
    body: { name: marker, ...wording },
  });
  return { params: { id } };
}

export const samples: RouteSamples = {
  async listTemplates(world) {
    await template(world);
    return {};
  },
  getTemplate: template,
  createTemplate: async ({ marker }) => ({
    body: { name: marker, ...wording },
  }),
  updateTemplate: async world => ({
    ...(await template(world)),
    body: wording,
  }),
  deleteTemplate: template,
};
