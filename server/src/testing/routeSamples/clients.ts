import { addClient, freshEmail } from '../../../../dev/support';
import { addContact } from '../../../../dev/support/contacts';
import { recordSamples, type RouteSamples } from '../samples';

export const samples: RouteSamples = {
  listClientContacts: async ({ manager, marker }) => ({
    params: { id: (await addContact(manager, { lastName: marker })).clientId },
  }),
  ...recordSamples('Client', async ({ marker }) => ({ name: marker })),
  ...recordSamples('Contact', async ({ manager, marker }) => ({
    lastName: marker,
    email: freshEmail(),
    clientId: (await addClient(manager, marker)).id,
  })),
};
