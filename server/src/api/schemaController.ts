import type {
  FastifySchemaCompiler,
  FastifySerializerCompiler,
  FastifyServerOptions,
} from 'fastify';
import type { z } from 'zod';
import { parseOrRefuse } from '../errors';

/** In `?q=java&type=`, the type is not given. */
function omitEmptyValues(query: object): object {
  return Object.fromEntries(
    Object.entries(query).filter(([, value]) => value !== ''),
  );
}

const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  input => ({
    value: parseOrRefuse(
      schema,
      httpPart === 'querystring' ? omitEmptyValues(input) : (input ?? {}),
    ),
  });

const compileSerializer: FastifySerializerCompiler<z.ZodType> =
  ({ schema }) =>
  response =>
    JSON.stringify(schema.parse(response));

/**
 * Validates and serializes with zod. Unlike `setValidatorCompiler`, this option keeps Fastify from
 * loading Ajv and fast-json-stringify. Its declared type covers only those two, hence the cast.
 */
export const schemaController = {
  compilersFactory: {
    buildValidator: () => compileValidator,
    buildSerializer: () => compileSerializer,
  },
} as unknown as FastifyServerOptions['schemaController'];
