import type { z } from 'zod';

export type Access = 'public' | 'signedIn' | 'member' | 'manager';

export type Route = {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  query?: z.ZodType;
  /** `'file'` is a multipart upload in the field `file`. */
  body?: z.ZodType | 'file';
  /** `'file'` is a download. */
  response: z.ZodType | 'file';
  /** The status of a success, where it is not 200. */
  status?: 201 | 202;
};

export function defineRoutes<const Table extends Record<string, Route>>(
  table: Table,
): Table {
  return table;
}
