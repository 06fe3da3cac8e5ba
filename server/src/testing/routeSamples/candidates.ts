import { addCandidate, addMail, freshEmail } from '../../../../dev/support';
import { recordSamples, type RouteSamples, type SampleWorld } from '../samples';

async function fields({
  server,
  manager,
  marker,
}: SampleWorld): Promise<object> {
  const mail = await addMail(server, manager, { subject: marker });
  const file = await manager.upload('uploadFile', marker, marker);
  return {
    lastName: marker,
    email: freshEmail(),
    skills: [marker],
    resumeFileId: file.id,
    sourceEmailId: mail.id,
  };
}

async function existing(
  world: SampleWorld,
): Promise<{ params: { id: string } }> {
  const { id } = await addCandidate(world.manager, await fields(world));
  return { params: { id } };
}

export const samples: RouteSamples = {
  ...recordSamples('Candidate', fields),
  getCandidateOverview: existing,
  listResumes: existing,
  removeResume: async world => {
    const { id, resumeFileId } = await addCandidate(
      world.manager,
      await fields(world),
    );
    return { params: { id, fileId: resumeFileId ?? '' } };
  },
  listTerms: async world => {
    await existing(world);
    return { query: { field: 'skills' } };
  },
};
