import type { Application, Interview, RequestOf } from '@deskhand/core';
import { addCard, addOpenJob } from '../../../../dev/support';
import { addContact } from '../../../../dev/support/contacts';
import type { RouteSamples, SampleWorld } from '../samples';

const startsAt = '2099-03-09T10:00:00Z';

async function createParticipants({
  manager,
  marker,
}: SampleWorld): Promise<{ card: Application; contactIds: string[] }> {
  const { id, clientId } = await addOpenJob(manager, { title: marker });
  const contact = await addContact(manager, { clientId, lastName: marker });
  return {
    card: await addCard(manager, id, { lastName: marker }),
    contactIds: [contact.id],
  };
}

async function buildBookingRequest(
  world: SampleWorld,
): Promise<RequestOf<'bookInterview'>> {
  const { card, contactIds } = await createParticipants(world);
  return {
    body: {
      applicationId: card.id,
      contactIds,
      startsAt,
      location: world.marker,
    },
  };
}

const createInterview = async (world: SampleWorld): Promise<Interview> =>
  world.manager.call('bookInterview', await buildBookingRequest(world));

export const samples: RouteSamples = {
  async sendShortlist(world) {
    const { card, contactIds } = await createParticipants(world);
    return {
      params: { id: card.jobId },
      body: {
        contactIds,
        subject: world.marker,
        cards: [{ applicationId: card.id, remark: world.marker }],
      },
    };
  },
  getClientActivity: async world => ({
    params: { id: (await createInterview(world)).jobId },
  }),
  async emailCandidates(world) {
    const { candidateId, jobId } = (await createParticipants(world)).card;
    const content = { subject: world.marker, bodyText: world.marker };
    return { body: { ...content, candidateIds: [candidateId], jobId } };
  },
  async listInterviews(world) {
    await createInterview(world);
    return {};
  },
  bookInterview: buildBookingRequest,
  async updateInterview(world) {
    const { id, contactIds } = await createInterview(world);
    return { params: { id }, body: { contactIds, durationMinutes: 30 } };
  },
  cancelInterview: async world => ({
    params: { id: (await createInterview(world)).id },
  }),
};
