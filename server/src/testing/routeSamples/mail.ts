import type { AnyRequest } from '@deskhand/core';
import { addCandidate, addMail } from '../../../../dev/support';
import type { RouteSamples, SampleWorld } from '../samples';

const deadAddress = 'gone@example.com';
const wording = { subject: 'Hello', body: 'Hi {{candidate.firstName}},' };

async function template({ manager, marker }: SampleWorld): Promise<AnyRequest> {
  const { id } = await manager.call('createTemplate', {
    body: { name: marker, ...wording },
  });
  return { params: { id } };
}

async function failedEmail({
  server,
  manager,
  marker,
}: SampleWorld): Promise<AnyRequest> {
  server.mailbox.faults.set(deadAddress, '550 5.1.1 No such user');
  const { id } = await manager.call('sendEmail', {
    body: { to: deadAddress, subject: marker, bodyText: marker },
  });
  await server.tasks.settle();
  return { params: { id } };
}

export const samples: RouteSamples = {
  async sendEmail({ server, manager, marker }) {
    const { id, threadId, attachmentIds } = await addMail(server, manager, {
      attachments: [{ filename: marker, content: marker }],
    });
    const recordId = (await addCandidate(manager)).id;
    return {
      body: {
        to: 'ida@example.com',
        bodyText: marker,
        threadId,
        replyToId: id,
        forwardId: id,
        attachmentIds,
        about: { recordType: 'candidate', recordId },
      },
    };
  },
  retryEmail: failedEmail,
  discardEmail: failedEmail,
  async listOutbox(world) {
    await failedEmail(world);
    return {};
  },
  async lookUpAddress({ manager, marker }) {
    const { email } = await addCandidate(manager, { lastName: marker });
    return { query: { email } };
  },
  async clearBounce(world) {
    await failedEmail(world);
    const { bounce } = await world.manager.call('lookUpAddress', {
      query: { email: deadAddress },
    });
    return { params: { id: bounce?.id ?? '' } };
  },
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
