import { ApiError, routes, type Route, type RouteName } from '@deskhand/core';
import type { FastifyInstance } from 'fastify';
import type { Backend } from '../backend';
import {
  identify,
  requireMembership,
  type Caller,
} from '../features/auth/sessions';
import { createRequestLimit } from './limits';
import { refuseOutsiders } from './localOnly';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    name?: RouteName;
  }
}

/** Every answer starts with these. Pages and downloads replace what they must. */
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

/** What every request passes before its body is read, so that a stranger's upload is never parsed. */
export function guardEntrance(app: FastifyInstance, backend: Backend): void {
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
      // A refused request counts too.
      await limit(request, name);
    }
  });
}
