import type {
  FastifySchemaCompiler,
  FastifySerializerCompiler,
  FastifyServerOptions,
} from 'fastify';
import * as z from 'zod';
import { parseOrRefuse } from '../errors';

/** In `?q=java&type=`, the type is not given. */
function omitEmptyValues(query: object): object {
  return Object.fromEntries(
    Object.entries(query).filter(([, value]) => value !== ''),
  );
}

/** Compiles on first use, because compiling every route's schemas would delay start-up. */
function compileLazily(schema: z.ZodType): () => z.ZodType {
  let compiledSchema: z.ZodType | undefined;
  return () => (compiledSchema ??= z.compile(schema));
}

const compileValidator: FastifySchemaCompiler<z.ZodType> = ({
  schema,
  httpPart,
}) => {
  const getSchema = compileLazily(schema);
  return input => ({
    value: parseOrRefuse(
      getSchema(),
      httpPart === 'querystring' ? omitEmptyValues(input) : (input ?? {}),
    ),
  });
};

const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({
  schema,
}) => {
  const getSchema = compileLazily(schema);
  return response => JSON.stringify(getSchema().parse(response));
};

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
