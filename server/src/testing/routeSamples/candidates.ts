import { addCandidate, freshEmail } from '../../../../dev/support';
import { recordSamples, type RouteSamples, type SampleWorld } from '../samples';

async function fields({ manager, marker }: SampleWorld): Promise<object> {
  const file = await manager.upload('uploadFile', marker, marker);
  return {
    lastName: marker,
    email: freshEmail(),
    skills: [marker],
    resumeFileId: file.id,
  };
}

export const samples: RouteSamples = {
  ...recordSamples('Candidate', fields),
  listResumes: async world => ({
    params: { id: (await addCandidate(world.manager, await fields(world))).id },
  }),
};
