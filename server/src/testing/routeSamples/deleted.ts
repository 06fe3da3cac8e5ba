import type { AnyRequest } from '@deskhand/core';
import { addCandidate } from '../../../../dev/support';
import { addContact } from '../../../../dev/support/contacts';
import type { RouteSamples, SampleWorld } from '../samples';

async function candidate({
  manager,
  marker,
}: SampleWorld): Promise<AnyRequest> {
  const { id } = await addCandidate(manager, { lastName: marker });
  return { params: { id } };
}

async function contact({ manager, marker }: SampleWorld): Promise<AnyRequest> {
  const { id } = await addContact(manager, { lastName: marker });
  return { params: { id } };
}

export const samples: RouteSamples = {
  async listDeleted(world) {
    await world.manager.attempt('deleteCandidate', await candidate(world));
    return {};
  },
  exportCandidate: candidate,
  exportContact: contact,
  eraseCandidate: candidate,
  eraseContact: contact,
};
