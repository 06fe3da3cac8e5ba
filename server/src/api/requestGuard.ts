import { ApiError, routes, type Route, type RouteName } from '@deskhand/core';
import type { FastifyInstance } from 'fastify';
import type { Backend } from '../backend';
import {
  identify,
  requireMembership,
  type Caller,
} from '../features/auth/sessions';
import { createRequestLimit } from '../http/limits';
import { refuseOutsiders } from '../http/localOnly';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    name?: RouteName;
  }
}

/** Default response headers. Pages and downloads override some of them. */
const strictHeaders = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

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

/** Authenticates, authorises and rate-limits each request before its body is parsed. */
export function registerRequestGuard(
  app: FastifyInstance,
  backend: Backend,
): void {
  const limit = createRequestLimit(app, backend.settings);
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(strictHeaders);
    refuseOutsiders(backend.settings, request);
    const { name } = request.routeOptions.config;
    try {
      if (name && routes[name].access !== 'public') {
        request.caller = await identify(backend, request.headers.authorization);
        requireAccess(routes[name], request.caller);
      }
    } finally {
      // Rejected requests also count towards the rate limit.
      await limit(request, name);
    }
  });
}
