import { addClient, freshEmail } from '../../../../dev/support';
import { recordSamples, type RouteSamples } from '../samples';

export const samples: RouteSamples = {
  ...recordSamples('Client', async ({ marker }) => ({ name: marker })),
  ...recordSamples('Contact', async ({ manager, marker }) => ({
    lastName: marker,
    email: freshEmail(),
    clientId: (await addClient(manager, marker)).id,
  })),
};
