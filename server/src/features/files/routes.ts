import type { fileRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { parseResume } from './parse';
import { getFile } from './service';
import { uploadFile } from './upload';

export const fileHandlers: Handlers<typeof fileRoutes> = {
  uploadFile,
  parseResume,
  async downloadFile({ db, services, params }) {
    const { name, mime, storageKey } = await getFile(db, params.id);
    return { name, mime, content: await services.files.stream(storageKey) };
  },
  async getFileText({ db, params }) {
    const file = await getFile(db, params.id);
    return { file, text: (await db.find('fileTexts', file.id))?.text ?? null };
  },
};
