import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import Fastify, { errorCodes, type FastifyInstance } from 'fastify';
import type { Backend } from '../backend';
import { notFound } from '../errors';
import { browserApp } from '../http/browserApp';
import { sendError } from '../http/errorResponses';
import { registerRequestGuard } from './requestGuard';
import { limits, megabyte } from '../http/limits';
import { serveOpenApi } from './openApi';
import { registerRoutes } from './registerRoutes';
import { schemaController } from './schemaController';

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
    bodyLimit: limits.jsonMegabytes * megabyte,
    requestTimeout: limits.arrivalMs,
    trustProxy: backend.settings.trustedProxies,
    frameworkErrors: sendError,
    schemaController,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw notFound('There is nothing at this address.');
  });
  acceptEmptyBodies(app);

  await extend?.(app);
  await app.register(rateLimit, { global: false });
  registerRequestGuard(app, backend);
  await app.register(multipart, {
    limits: {
      fileSize: limits.uploadMegabytes * megabyte,
      files: 1,
      fields: 10,
      fieldSize: limits.formFieldBytes,
    },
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
