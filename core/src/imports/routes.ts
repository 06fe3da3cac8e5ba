import * as z from 'zod';
import { feedFilterSchema } from '../activity/routes';
import { listOf, pageQueryFields } from '../api/lists';
import { defineRoutes } from '../api/route';
import { idField } from '../records/fields';
import { searchCriteriaSchema } from '../search/criteria';
import { importSchema, sheetChoicesSchema, sheetPreviewSchema } from './import';
import { importLimits, sheetTypes } from './mapping';

/** As in Search, or in the singular, as records name their type. */
const sheetTypeField = z
  .string()
  .overwrite(type => (type.endsWith('s') ? type : `${type}s`))
  .pipe(z.enum(sheetTypes));

export const importRoutes = defineRoutes({
  createImport: {
    summary: 'Match the columns of an uploaded sheet; no record is saved yet',
    method: 'POST',
    path: '/imports',
    access: 'member',
    body: z.object({ fileId: idField(), type: sheetTypeField }),
    response: importSchema.extend(sheetPreviewSchema.shape),
    status: 201,
  },
  previewImport: {
    summary: 'What an import would do with another sheet or mapping',
    method: 'POST',
    path: '/imports/:id/preview',
    access: 'member',
    body: sheetChoicesSchema.partial(),
    response: sheetPreviewSchema,
  },
  runImport: {
    summary: 'Start an import; what is left out stays as suggested',
    method: 'POST',
    path: '/imports/:id/run',
    access: 'member',
    body: sheetChoicesSchema.partial(),
    response: importSchema,
  },
  importResumes: {
    summary: 'Start importing uploaded resumes, and ZIP files of resumes',
    method: 'POST',
    path: '/imports/resumes',
    access: 'member',
    body: z.object({
      fileIds: z.array(idField()).min(1).max(importLimits.resumes),
    }),
    response: importSchema,
    status: 201,
  },
  listImports: {
    summary: "Your imports, newest first; a manager gets everyone's",
    method: 'GET',
    path: '/imports',
    access: 'member',
    query: z.object(pageQueryFields),
    response: listOf(importSchema),
  },
  getImport: {
    summary: "An import's progress",
    method: 'GET',
    path: '/imports/:id',
    access: 'member',
    response: importSchema,
  },
  downloadRejectedRows: {
    summary: 'The rows that an import rejected, each with its reason',
    method: 'GET',
    path: '/imports/:id/rejected.csv',
    access: 'member',
    response: 'file',
  },
  undoImport: {
    summary: 'Take an import back, sparing records worked on since',
    method: 'POST',
    path: '/imports/:id/undo',
    access: 'member',
    response: importSchema,
  },
});

const csvExport = {
  summary: 'The records of this type that a search finds, as CSV',
  method: 'GET',
  access: 'manager',
  query: searchCriteriaSchema.omit({ type: true }),
  response: 'file',
} as const;

export const exportRoutes = defineRoutes({
  exportCandidates: { ...csvExport, path: '/exports/candidates.csv' },
  exportContacts: { ...csvExport, path: '/exports/contacts.csv' },
  exportClients: { ...csvExport, path: '/exports/clients.csv' },
  exportJobs: { ...csvExport, path: '/exports/jobs.csv' },
  exportActivity: {
    ...csvExport,
    summary: "The team's activity, as CSV",
    path: '/exports/activity.csv',
    query: feedFilterSchema,
  },
  exportActivityCounts: {
    ...csvExport,
    summary: 'The counts per recruiter, as CSV',
    path: '/exports/activity-counts.csv',
    query: feedFilterSchema.omit({ tally: true }),
  },
  exportAgency: {
    summary: "The agency's records and files, as one ZIP",
    method: 'GET',
    path: '/exports/agency.zip',
    access: 'manager',
    response: 'file',
  },
});
