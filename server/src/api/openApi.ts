import { routes, type Route } from '@deskhand/core';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import * as z from 'zod';
import { version } from '../../../package.json';
import { writeHeadersSchema } from './context';

function contentOf({
  response,
  shows = ['application/octet-stream'],
}: Route): object {
  return {
    ...(response !== 'file' && { 'application/json': { schema: response } }),
    ...Object.fromEntries(shows.map(mime => [mime, { schema: z.file() }])),
  };
}

/** What the description says of a route beyond the schemas that Fastify checks. */
function describe(
  name: string,
  route: Route,
  checked: FastifySchema,
): FastifySchema {
  const isWrite = route.method !== 'GET' && route.access !== 'public';
  return {
    ...checked,
    operationId: name,
    summary: route.summary,
    description: route.access === 'manager' ? 'Managers only.' : undefined,
    security: route.access === 'public' ? [] : [{ session: [] }],
    ...(isWrite && { headers: writeHeadersSchema }),
    ...((route.body === 'file' || route.form) && {
      consumes: ['multipart/form-data'],
      body: z.object({ ...route.form?.shape, file: z.file() }),
    }),
    ...((route.response === 'file' || route.shows) && {
      response: {
        ...(checked.response as object),
        [route.status ?? 200]: { content: contentOf(route) },
      },
    }),
  };
}

export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  // Imported by the first request, which keeps it out of the server's start-up.
  let zodProvider: typeof import('fastify-type-provider-zod');
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Deskhand', version },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: document => {
      const name = document.route.config?.name;
      const schema = name
        ? describe(name, routes[name], document.schema)
        : { hide: true };
      return zodProvider.jsonSchemaTransform({ ...document, schema });
    },
  });
  app.get('/openapi.json', async () => {
    zodProvider = await import('fastify-type-provider-zod');
    return app.swagger();
  });
}
