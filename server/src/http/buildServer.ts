import { ApiError } from '@deskhand/core';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify, { errorCodes, type FastifyInstance } from 'fastify';
import type { z } from 'zod';
import type { Backend } from '../backend';
import { notFound, parseOrRefuse } from '../errors';
import { browserApp } from './browserApp';
import {
  maxJsonMegabytes,
  maxUploadMegabytes,
  sendError,
} from './errorAnswers';
import { serveOpenApi } from './openApi';
import { registerRoutes } from './registerRoutes';

const megabyte = 1024 * 1024;
const proxyHeaders = [
  'forwarded',
  'x-forwarded-for',
  'x-forwarded-host',
  'x-real-ip',
];

/** Behind a proxy, a loopback server is public without the safeguards that `PUBLIC_URL` demands. */
function refuseForwardedRequests(app: FastifyInstance): void {
  app.addHook('onRequest', (request, _reply, done) => {
    const forwarded = proxyHeaders.some(name => name in request.headers);
    done(
      forwarded
        ? new ApiError(403, {
            code: 'proxy_not_expected',
            message:
              'This request came through a proxy. Set PUBLIC_URL on the server to allow that.',
          })
        : undefined,
    );
  });
}

/** Many HTTP clients announce a content type and then send nothing. */
function acceptEmptyBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) =>
      text ? parseJson(request, text, done) : done(null, {}),
  );
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, text, done) =>
    done(text ? new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE() : null, {}),
  );
}

export async function buildServer(
  backend: Backend,
  extend?: (app: FastifyInstance) => Promise<void>,
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: backend.log,
    bodyLimit: maxJsonMegabytes * megabyte,
    trustProxy: backend.settings.trustedProxies,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler<z.ZodType>(({ schema }) => input => ({
    value: parseOrRefuse(schema, input ?? {}),
  }));
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      answer =>
        JSON.stringify(schema.parse(answer)),
  );
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('There is nothing at this address.');
  });
  acceptEmptyBodies(app);
  if (!backend.settings.publicUrl) {
    refuseForwardedRequests(app);
  }

  await extend?.(app);
  await app.register(rateLimit, { global: false });
  await app.register(multipart, {
    limits: { fileSize: maxUploadMegabytes * megabyte, files: 1, fields: 10 },
  });
  await serveOpenApi(app);
  registerRoutes(app, backend);
  await app.register(browserApp, {
    prefix: '/app',
    apiUrl: backend.settings.apiUrl,
    sentryDsn: backend.settings.sentryDsn,
  });
  app.get('/', (_request, reply) => reply.redirect('/app/'));
  return app;
}
