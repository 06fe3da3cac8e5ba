import * as z from 'zod';
import { mappingSchema, sheetTypes } from './mapping';

export const duplicateChoices = ['fill', 'skip', 'add'] as const;

export const sheetChoicesSchema = z.object({
  /** Which sheet of a workbook, from 0. */
  sheet: z.number().int().min(0),
  mapping: mappingSchema,
  duplicates: z.enum(duplicateChoices),
});
export type SheetChoices = z.infer<typeof sheetChoicesSchema>;

export const importSchema = z.object({
  id: z.string(),
  type: z.enum([...sheetTypes, 'resumes']),
  /** Null when several files were picked. */
  fileName: z.string().nullable(),
  memberId: z.string(),
  createdAt: z.string(),
  status: z.enum(['draft', 'running', 'done', 'failed', 'undoing', 'undone']),
  failure: z.string().nullable(),
  total: z.number(),
  processed: z.number(),
  created: z.number(),
  /** Duplicates that had gaps filled in. */
  updated: z.number(),
  /** Duplicates that changed nothing. */
  skipped: z.number(),
  rejected: z.number(),
  /** Resumes left in New resumes. */
  waiting: z.number(),
  /** What Undo took back, and what it left because somebody had worked on it. */
  undone: z.number(),
  spared: z.number(),
});
export type Import = z.infer<typeof importSchema>;

export const sheetPreviewSchema = sheetChoicesSchema.extend({
  sheetNames: z.array(z.string()),
  columns: z.array(
    z.object({ heading: z.string(), examples: z.array(z.string()) }),
  ),
  /** What would become of the first `checked` of the sheet's rows. */
  forecast: z.object({
    rows: z.number(),
    checked: z.number(),
    new: z.number(),
    duplicate: z.number(),
    rejected: z.number(),
  }),
  /** The first few new rows, and the first few duplicates. */
  preview: z.array(
    z.object({
      row: z.number(),
      name: z.string(),
      details: z.array(z.string()),
      email: z.string().nullable(),
      phone: z.string().nullable(),
      duplicate: z.boolean(),
    }),
  ),
  /** A row that is not `rejected` is imported, with the value in question kept in its note. */
  problems: z.array(
    z.object({
      row: z.number(),
      name: z.string(),
      message: z.string(),
      rejected: z.boolean(),
    }),
  ),
});
export type SheetPreview = z.infer<typeof sheetPreviewSchema>;
