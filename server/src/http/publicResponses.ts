import { hash } from 'node:crypto';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** An inline response of a public route: a page, a feed or an image. */
export type PublicResponse = {
  status?: number;
  mime: string;
  content: Buffer;
  etag: string;
  headers?: Record<string, string>;
};

export const mimes = {
  html: 'text/html; charset=utf-8',
  json: 'application/json; charset=utf-8',
  xml: 'application/xml; charset=utf-8',
};

export function createPublicResponse(
  mime: string,
  body: string | Buffer,
): PublicResponse {
  const content = Buffer.from(body);
  return { mime, content, etag: `"${hash('sha1', content, 'base64url')}"` };
}

export function createRedirect(location: string): PublicResponse {
  return {
    ...createPublicResponse(mimes.html, ''),
    status: 303,
    headers: { location },
  };
}

const publicHeaders = {
  // Caches must revalidate, so an unpublished job disappears immediately.
  'cache-control': 'no-cache',
  vary: 'accept',
  'access-control-allow-origin': '*',
  // These pages share an origin with the app and its token, so no script may ever run on them.
  'content-security-policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; font-src 'self'; form-action 'self'; base-uri 'none'",
};

export function sendPublicResponse(
  request: FastifyRequest,
  reply: FastifyReply,
  { status = 200, mime, content, etag, headers }: PublicResponse,
): FastifyReply {
  reply.headers({
    ...publicHeaders,
    ...(status === 200 ? { etag } : { 'cache-control': 'no-store' }),
    ...headers,
  });
  return status === 200 && request.headers['if-none-match']?.includes(etag)
    ? reply.status(304).send()
    : reply.status(status).type(mime).send(content);
}
