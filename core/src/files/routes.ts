import * as z from 'zod';
import { defineRoutes } from '../api/route';
import { parsedResumeSchema } from '../resumes/parsedResume';
import { fileRefSchema } from '../records/fileRef';

export const fileRoutes = defineRoutes({
  uploadFile: {
    summary: 'Store a file of up to 50 MB; a resume may have up to 10 MB',
    method: 'POST',
    path: '/files',
    access: 'member',
    body: 'file',
    response: fileRefSchema,
    status: 201,
  },
  downloadFile: {
    summary: "A file's bytes",
    method: 'GET',
    path: '/files/:id',
    access: 'member',
    response: 'file',
  },
  getFileText: {
    summary: 'The text of a PDF or Word file; null if it has not been read',
    method: 'GET',
    path: '/files/:id/text',
    access: 'member',
    response: z.object({ file: fileRefSchema, text: z.string().nullable() }),
  },
  parseResume: {
    summary: "A candidate's details, as found in a resume",
    method: 'POST',
    path: '/files/:id/parse',
    access: 'member',
    response: parsedResumeSchema,
  },
});
