import { tinyPng } from '../feeds';
import type { RouteSamples, SampleWorld } from '../samples';

function addressFor({ server, marker }: SampleWorld): { url: string } {
  return { url: `http://localhost:${new URL(server.url).port}/${marker}` };
}

async function webhook(
  world: SampleWorld,
): Promise<{ params: { id: string } }> {
  const body = addressFor(world);
  const { id } = await world.manager.call('createWebhook', { body });
  return { params: { id } };
}

export const samples: RouteSamples = {
  getFeedSettings: async () => ({}),
  updateFeedSettings: async ({ manager, marker }) => {
    const logo = await manager.upload('uploadFile', 'logo.png', tinyPng);
    return { body: { intro: marker, logoFileId: logo.id } };
  },
  getFeedOverview: async world => {
    await webhook(world);
    return {};
  },
  replaceFeedToken: async () => ({}),
  createWebhook: async world => ({ body: addressFor(world) }),
  updateWebhook: async world => ({
    ...(await webhook(world)),
    body: { enabled: false },
  }),
  testWebhook: webhook,
  deleteWebhook: webhook,
};
