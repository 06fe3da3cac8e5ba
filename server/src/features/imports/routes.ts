import type { importRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { getFile } from '../files/service';
import { blankPreview, previewSheet } from './preview';
import { downloadRejectedRows } from './rejectedRows';
import { getImport, getImportFor, listImports } from './service';
import {
  addDraft,
  startImport,
  startResumeImport,
  startUndo,
} from './starting';

export const importHandlers: Handlers<typeof importRoutes> = {
  async createImport(context) {
    const { db, write, member, body } = context;
    // What the write returns is kept for repeats of the request, so the rows' people are added after it.
    const draft = await write(async tx => {
      const { id, name: fileName } = await getFile(tx, body.fileId);
      const fields = {
        type: body.type,
        memberId: member.id,
        fileName,
        fileIds: [id],
      };
      return { ...(await addDraft(tx, fields)), ...blankPreview() };
    });
    const preview = await previewSheet(context, await getImport(db, draft.id));
    return { ...draft, ...preview };
  },
  async previewImport(context) {
    const { db, member, params, body } = context;
    const draft = await getImportFor(db, member, params.id);
    return previewSheet(context, { ...draft, choices: body });
  },
  runImport: ({ write, member, params, body }) =>
    write(async tx =>
      startImport(tx, await getImportFor(tx, member, params.id), body),
    ),
  importResumes: ({ write, member, body }) =>
    write(tx => startResumeImport(tx, member.id, body.fileIds)),
  listImports: ({ db, member, query }) => listImports(db, member, query),
  getImport: ({ db, member, params }) => getImportFor(db, member, params.id),
  downloadRejectedRows: async ({ db, member, params }) =>
    downloadRejectedRows(db, await getImportFor(db, member, params.id)),
  undoImport: ({ write, member, params }) =>
    write(async tx => startUndo(tx, await getImportFor(tx, member, params.id))),
};
