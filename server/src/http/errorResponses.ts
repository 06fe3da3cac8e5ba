import { ApiError } from '@deskhand/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { notFound, tooLarge } from '../errors';
import { outageBehind, type Outage } from '../outages';
import { limits } from './limits';

const outageMessages: Record<Outage, string> = {
  disk_full: "The server's disk is full, so nothing was saved.",
  disk_failing: "The server can't use its disk, which may be full. Try again.",
  database_unavailable:
    "The server can't reach its database. Try again in a moment.",
  files_unavailable:
    "The server can't reach its file store. Try again in a moment.",
};

const createApiError = (
  status: number,
  code: string,
  message: string,
): ApiError => new ApiError(status, { code, message });

/** Maps errors from Fastify, its plugins and storage to an `ApiError`. */
function toApiError(error: FastifyError): ApiError | undefined {
  if (error instanceof ApiError) {
    return error;
  }
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return tooLarge(`A request can hold up to ${limits.jsonMegabytes} MB.`);
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return createApiError(422, 'invalid', 'Send the request as valid JSON.');
    case 'FST_ERR_MAX_PARAM_LENGTH':
      return notFound();
  }
  const outage = outageBehind(error);
  if (outage) {
    return createApiError(503, outage, outageMessages[outage]);
  }
  return (error.statusCode ?? 500) < 500
    ? createApiError(422, 'invalid', "This request couldn't be read.")
    : undefined;
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, problem, retryAfterMs } =
    toApiError(error) ??
    createApiError(
      500,
      'server_error',
      'Something went wrong on the server. Try again.',
    );
  if (status >= 500) {
    // The route's pattern, not its address, which can hold search text.
    request.log.error(
      { err: error, method: request.method, route: request.routeOptions.url },
      'A request failed',
    );
  }
  if (retryAfterMs !== undefined) {
    reply.header('retry-after', Math.ceil(retryAfterMs / 1000));
  }
  reply.status(status).type('application/json').send({ error: problem });
}
