import { isIP } from 'node:net';
import { ApiError } from '@deskhand/core';
import type { FastifyRequest } from 'fastify';
import type { Settings } from '../settings';

const proxyHeaders = [
  'forwarded',
  'x-forwarded-for',
  'x-forwarded-host',
  'x-forwarded-proto',
  'x-real-ip',
];

const needsPublicUrl = (code: string, reason: string): ApiError =>
  new ApiError(403, {
    code,
    message: `${reason} Set PUBLIC_URL on the server to allow that.`,
  });

const isLocalName = (host: string): boolean =>
  /^$|^\[|(^|\.)localhost$/i.test(host) || isIP(host) > 0;

/** Refuses the ways in which a server becomes public without the safeguards that `PUBLIC_URL` demands. */
export function refuseOutsiders(
  { publicUrl, exposed }: Settings,
  request: FastifyRequest,
): void {
  if (!publicUrl && proxyHeaders.some(name => name in request.headers)) {
    throw needsPublicUrl(
      'proxy_not_expected',
      'This request came through a proxy.',
    );
  }
  // Any website can point a name of its own at 127.0.0.1, and have its visitor's browser call this server.
  if (!exposed && !isLocalName(request.hostname)) {
    throw needsPublicUrl(
      'host_not_expected',
      'This request was addressed to a name other than localhost.',
    );
  }
}
