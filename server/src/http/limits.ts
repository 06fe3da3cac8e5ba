import type { RouteName } from '@deskhand/core';
import { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { hourMs, minuteMs } from '../clock';
import { tooMany } from '../errors';
import type { Settings } from '../settings';

export const megabyte = 1024 * 1024;

export const limits = {
  jsonMegabytes: 1,
  uploadMegabytes: 50,
  formFieldBytes: 64 * 1024,
  /** Uploads are held in memory as they arrive, within this budget for all connections. */
  heldUploadMegabytes: 500,
  /** Enough for the largest upload on a slow mobile link. */
  arrivalMs: 10 * minuteMs,
  /** An office shares one IP address, which therefore counts as this many members. */
  membersPerAddress: 10,
  leastCodesPerAddress: 1_200,
  /** Callers that each limit remembers. The plugin's default of 5,000 would forget some on a large server. */
  callers: 100_000,
};

/** Counts a request, and refuses it once over the limit. */
type Limit = (request: FastifyRequest) => Promise<void>;

export function createLimit(
  app: FastifyInstance,
  message: string,
  options: RateLimitOptions,
): Limit {
  const remembering = { cache: limits.callers, ...options };
  const count = app.createRateLimit(remembering);
  return async request => {
    const usage = await count(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw tooMany('too_many_requests', message, usage.ttl);
    }
  };
}

/** Counts a request against its user or, without a session, against its IP address. */
export function createRequestLimit(
  app: FastifyInstance,
  { requestsPerMinute }: Settings,
): (request: FastifyRequest, name?: RouteName) => Promise<void> {
  const limitRequests = createLimit(
    app,
    'Too many requests. Try again in a minute.',
    {
      max: ({ caller }) =>
        requestsPerMinute * (caller ? 1 : limits.membersPerAddress),
      timeWindow: minuteMs,
      keyGenerator: request =>
        request.caller?.session.userId ?? normalizeIP(request.ip),
    },
  );
  const limitCodes = createLimit(
    app,
    'Too many codes were asked for from this network. Try again in an hour.',
    {
      max: Math.max(requestsPerMinute, limits.leastCodesPerAddress),
      timeWindow: hourMs,
    },
  );
  return async (request, name) => {
    await limitRequests(request);
    if (name === 'requestCode') {
      await limitCodes(request);
    }
  };
}
