import type { CreateRateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { tooMany } from '../errors';

/** Gives a function that counts a request, and refuses it with `message` once over the limit. */
export function createLimit(
  app: FastifyInstance,
  message: string,
  options: CreateRateLimitOptions,
): (request: FastifyRequest) => Promise<void> {
  const count = app.createRateLimit(options);
  return async request => {
    const usage = await count(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw tooMany('too_many_requests', message, usage.ttl);
    }
  };
}
