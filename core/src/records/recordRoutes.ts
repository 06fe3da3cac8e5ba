import * as z from 'zod';
import { overwrittenField, type RecordType } from './record';

type Entry<Method, Path, Response> = {
  summary: string;
  method: Method;
  path: Path;
  access: 'member';
  response: Response;
};

type RecordRoutes<
  Path extends string,
  Shape extends z.ZodRawShape,
  Create,
  Patch,
> = {
  create: Entry<'POST', Path, z.ZodObject<Shape>> & {
    body: Create;
    status: 201;
  };
  get: Entry<'GET', `${Path}/:id`, z.ZodObject<Shape>>;
  update: Entry<
    'PATCH',
    `${Path}/:id`,
    z.ZodObject<Shape & typeof overwrittenField>
  > & { body: Patch };
  delete: Entry<'DELETE', `${Path}/:id`, z.ZodObject<Shape>>;
  restore: Entry<'POST', `${Path}/:id/restore`, z.ZodObject<Shape>>;
};

/** The five routes that candidates, contacts, clients and jobs each have. */
export function recordRoutes<
  Type extends RecordType,
  Shape extends z.ZodRawShape,
  Create extends z.ZodType,
  Patch extends z.ZodType,
>(
  type: Type,
  response: z.ZodObject<Shape>,
  create: Create,
  patch: Patch,
): RecordRoutes<`/${Type}s`, Shape, Create, Patch> {
  const one = { path: `/${type}s/:id`, access: 'member', response } as const;
  return {
    create: {
      ...one,
      summary: `Add a ${type}`,
      method: 'POST',
      path: `/${type}s`,
      body: create,
      status: 201,
    },
    get: { ...one, summary: `One ${type}`, method: 'GET' },
    update: {
      ...one,
      summary: `Change some fields of a ${type}`,
      method: 'PATCH',
      body: patch,
      response: z.object({
        ...response.shape,
        ...overwrittenField,
      }) as z.ZodObject<Shape & typeof overwrittenField>,
    },
    delete: { ...one, summary: `Delete a ${type}`, method: 'DELETE' },
    restore: {
      ...one,
      summary: `Restore a deleted ${type}`,
      method: 'POST',
      path: `/${type}s/:id/restore`,
    },
  };
}
