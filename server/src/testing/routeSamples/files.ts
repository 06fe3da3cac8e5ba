import { fileForm } from '../../../../dev/support';
import { wordFile } from '../../../../dev/support/wordFile';
import type { RouteSamples, SampleWorld } from '../samples';

async function uploaded({
  manager,
  marker,
}: SampleWorld): Promise<{ params: { id: string } }> {
  const bytes = await wordFile([marker, 'Skills', 'Welding, Rigging']);
  const { id } = await manager.upload('uploadFile', `${marker}.docx`, bytes);
  return { params: { id } };
}

export const samples: RouteSamples = {
  uploadFile: async ({ marker }) => ({ body: fileForm(marker, marker) }),
  downloadFile: uploaded,
  getFileText: uploaded,
  parseResume: uploaded,
};
