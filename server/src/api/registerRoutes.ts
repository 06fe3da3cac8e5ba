import {
  errorAnswerSchema,
  routes,
  type Route,
  type RouteName,
} from '@deskhand/core';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import type { Backend } from '../backend';
import type { Caller } from '../features/auth/sessions';
import { handlers } from '../features/handlers';
import { memberContext, readAttempt } from './context';
import type { Download } from '../http/handlers';
import {
  sendPublicResponse,
  type PublicResponse,
} from '../http/publicResponses';
import { readUpload, sendDownload } from '../http/transfers';
import { receiveVisitors } from '../http/visitors';

function schemaOf({ query, body, response, status }: Route): FastifySchema {
  return {
    ...(query && { querystring: query }),
    ...(body && body !== 'file' && { body }),
    response: {
      ...(response !== 'file' && { [status ?? 200]: response }),
      '4xx': errorAnswerSchema,
    },
  };
}

function contextFor(
  backend: Backend,
  request: FastifyRequest,
  route: Route,
  caller: Caller,
): object {
  return route.access === 'signedIn'
    ? { backend, caller, receipt: readAttempt(request, route, caller).receipt }
    : memberContext(backend, request, route, caller);
}

/** Ids are stored in lower case (see `idField`), but some platforms print UUIDs in upper case. */
function normalizeParams(params: { id?: string }): object {
  return params.id ? { ...params, id: params.id.toLowerCase() } : params;
}

export function registerRoutes(app: FastifyInstance, backend: Backend): void {
  const visitorOf = receiveVisitors(app);

  for (const name of Object.keys(routes) as RouteName[]) {
    const route: Route = routes[name];
    const handle = handlers[name] as (context: object) => Promise<unknown>;
    app.route<{ Params: { id?: string } }>({
      method: route.method,
      url: route.path,
      schema: schemaOf(route),
      config: { name },
      async handler(request, reply) {
        if (route.body === 'file') {
          request.body = await readUpload(request);
        }
        const { params, query, body, caller } = request;
        const answer = await handle({
          params: normalizeParams(params),
          query,
          body,
          ...(caller
            ? contextFor(backend, request, route, caller)
            : { backend, visitor: visitorOf(request) }),
        });
        if (route.shows) {
          return sendPublicResponse(request, reply, answer as PublicResponse);
        }
        return route.response === 'file'
          ? sendDownload(reply, answer as Download)
          : reply
              .status(route.status ?? 200)
              .type('application/json; charset=utf-8')
              .send(answer);
      },
    });
  }
}
