import {
  ApiError,
  errorAnswerSchema,
  routes,
  type Route,
  type RouteName,
} from '@deskhand/core';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import type { Backend } from '../backend';
import { minuteMs } from '../clock';
import {
  identify,
  requireMembership,
  type Caller,
} from '../features/auth/sessions';
import { handlers } from '../features/handlers';
import { memberContext, readAttempt } from './context';
import type { Download } from './handlers';
import { createLimit } from './limits';
import { sendShown, type Shown } from './publicPages';
import { readUpload, sendDownload } from './transfers';
import { receiveVisitors } from './visitors';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    name?: RouteName;
  }
}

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

function requireAccess({ access }: Route, caller: Caller): void {
  if (access === 'signedIn') {
    return;
  }
  const { member } = requireMembership(caller);
  if (access === 'manager' && member.role !== 'manager') {
    throw new ApiError(403, {
      code: 'managers_only',
      message: 'Only managers can do this.',
    });
  }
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

export function registerRoutes(app: FastifyInstance, backend: Backend): void {
  app.decorateRequest('caller', null);
  const visitorOf = receiveVisitors(app);
  const limitRequests = createLimit(
    app,
    'Too many requests. Try again in a minute.',
    {
      max: backend.settings.requestsPerMinute,
      timeWindow: minuteMs,
      keyGenerator: request => request.caller?.session.userId ?? request.ip,
    },
  );

  for (const name of Object.keys(routes) as RouteName[]) {
    const route: Route = routes[name];
    const handle = handlers[name] as (context: object) => Promise<unknown>;
    app.route({
      method: route.method,
      url: route.path,
      schema: schemaOf(route),
      config: { name },
      // Before the body is read, so that a stranger's upload is never parsed.
      async onRequest(request, reply) {
        reply.headers({
          'cache-control': 'no-store',
          'x-content-type-options': 'nosniff',
        });
        if (route.access !== 'public') {
          request.caller = await identify(
            backend,
            request.headers.authorization,
          );
          requireAccess(route, request.caller);
        }
        await limitRequests(request);
      },
      async handler(request, reply) {
        if (route.body === 'file') {
          request.body = await readUpload(request);
        }
        const { params, query, body, caller } = request;
        const answer = await handle({
          params,
          query,
          body,
          ...(caller
            ? contextFor(backend, request, route, caller)
            : { backend, visitor: visitorOf(request) }),
        });
        if (route.shows) {
          return sendShown(request, reply, answer as Shown);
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
