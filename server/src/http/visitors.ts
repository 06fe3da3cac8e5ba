import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { hourMs } from '../clock';
import { createLimit } from './limits';
import { readForm, type Form } from './transfers';

/** Someone without a session. */
export type Visitor = {
  prefersHtml: boolean;
  /** Counts against the limits on public forms, and only then reads the body. */
  readForm(maxFileBytes: number): Promise<Form>;
};

const formsPerHour = { visitor: 20, agency: 500 };

function prefersHtml({ headers }: FastifyRequest): boolean {
  // JSON is first, so that it is chosen when the Accept header is a wildcard or missing.
  const mediaTypes = ['application/json', 'text/html'];
  return new Negotiator({ headers }).mediaType(mediaTypes) === 'text/html';
}

const feedTokenOf = ({ params }: FastifyRequest): string =>
  (params as { feedToken: string }).feedToken;

export function receiveVisitors(
  app: FastifyInstance,
): (request: FastifyRequest) => Visitor {
  const message = 'Too many applications for now. Try again in an hour.';
  const limitVisitor = createLimit(app, message, {
    max: formsPerHour.visitor,
    timeWindow: hourMs,
    keyGenerator: request =>
      `${feedTokenOf(request)} ${normalizeIP(request.ip)}`,
  });
  const limitAgency = createLimit(app, message, {
    max: formsPerHour.agency,
    timeWindow: hourMs,
    keyGenerator: feedTokenOf,
  });
  return request => ({
    prefersHtml: prefersHtml(request),
    async readForm(maxFileBytes) {
      await limitVisitor(request);
      await limitAgency(request);
      return readForm(request, maxFileBytes);
    },
  });
}
