import type { AnyRequest, RouteName } from '@deskhand/core';
import { XMLParser } from 'fast-xml-parser';
import { SaxesParser } from 'saxes';
import { ApiClient, type Reply, type User } from '../../../dev/support';

export const tinyPng = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export const asBrowser = {
  accept: 'text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8',
};

/** A request to one of a member's agency's public routes, made with no session. */
export function visit(
  { url, agency }: Pick<User, 'url' | 'agency'>,
  name: RouteName,
  request: AnyRequest = {},
  headers?: Record<string, string>,
): Promise<Reply> {
  const params = { feedToken: agency.feedToken, ...request.params };
  return new ApiClient(url).attempt(name, { ...request, params }, headers);
}

/** Throws unless the answer is well-formed. */
export function parseXml({ body }: Reply): unknown {
  new SaxesParser().write(String(body)).close();
  return new XMLParser({
    parseTagValue: false,
    trimValues: false,
    processEntities: false,
    isArray: name => name === 'job',
  }).parse(String(body));
}
