import type { AnswerOf, AnyRequest } from '@deskhand/core';
import { addCandidate, addMail } from '../../../../dev/support';
import type { RouteSamples, SampleWorld } from '../samples';

function mailFor({
  server,
  manager,
  marker,
}: SampleWorld): Promise<AnswerOf<'getEmail'>> {
  return addMail(server, manager, {
    subject: marker,
    text: marker,
    attachments: [{ filename: `${marker} CV.pdf`, content: marker }],
  });
}

async function afterMail(world: SampleWorld): Promise<AnyRequest> {
  await mailFor(world);
  return {};
}

const thread = async (world: SampleWorld): Promise<AnyRequest> => ({
  params: { id: (await mailFor(world)).threadId },
});

const threadAndPerson = async (world: SampleWorld): Promise<AnyRequest> => ({
  ...(await thread(world)),
  body: {
    recordType: 'candidate',
    recordId: (await addCandidate(world.manager, { lastName: world.marker }))
      .id,
  },
});

export const samples: RouteSamples = {
  listThreads: afterMail,
  listNewResumes: afterMail,
  getThread: thread,
  updateThread: async world => ({
    ...(await thread(world)),
    body: { unread: false, archived: true },
  }),
  linkThread: threadAndPerson,
  unlinkThread: threadAndPerson,
  getEmail: async world => ({ params: { id: (await mailFor(world)).id } }),
  dismissNewResume: async world => ({
    params: { id: (await mailFor(world)).attachmentIds[0] ?? '' },
  }),
  async restoreNewResume(world) {
    const { id, attachmentIds } = await mailFor(world);
    return { params: { id: attachmentIds[0] ?? '' }, body: { emailId: id } };
  },
  async getResumeReview(world) {
    const { id, attachmentIds } = await mailFor(world);
    return { params: { id: attachmentIds[0] ?? '' }, query: { emailId: id } };
  },
};
