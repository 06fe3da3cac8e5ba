import { existsSync } from 'node:fs';
import { extname, sep } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { browserAppDir } from '../builtFiles';
import { notFound } from '../errors';
import type { Settings } from '../settings';

/** The phone app's browser build. Register it under the prefix /app. */
export async function browserApp(
  app: FastifyInstance,
  { apiUrl, sentryDsn }: Pick<Settings, 'apiUrl' | 'sentryDsn'>,
): Promise<void> {
  const servers = [
    "'self'",
    ...[apiUrl, sentryDsn].flatMap(url => (url ? new URL(url).origin : [])),
  ];
  // Helmet sets its headers on the raw answer, where Fastify's own would override them.
  app.addHook('onRequest', async (_request, reply) => {
    reply.removeHeader('content-security-policy');
  });
  await app.register(helmet, {
    // The agency's other subdomains are not ours to bind to HTTPS.
    strictTransportSecurity: { includeSubDomains: false },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        connectSrc: servers,
        imgSrc: [...servers, 'data:'],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  await app.register(staticFiles, {
    root: browserAppDir,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    // The names under assets/ change with their content.
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        path.includes(`${sep}web${sep}assets${sep}`)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      ),
  });
  // Every screen has an address of its own, and all of them are the same page.
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    if (
      request.method !== 'GET' ||
      extname(path) ||
      !existsSync(browserAppDir)
    ) {
      throw notFound('There is nothing at this address.');
    }
    return reply.sendFile('index.html');
  });
}
