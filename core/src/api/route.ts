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
  /** The fields of a public multipart form, beside its `file`. The handler reads and checks them. */
  form?: z.ZodObject;
  /** `'file'` is a download, unless the route `shows` it. */
  response: z.ZodType | 'file';
  /** The media types of a public page, feed or picture. */
  shows?: readonly string[];
  /** The status of a success, where it is not 200. */
  status?: 201 | 202 | 303;
};

export function defineRoutes<const Table extends Record<string, Route>>(
  table: Table,
): Table {
  return table;
}
