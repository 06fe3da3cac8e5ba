import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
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

function prefersHtml(accept = ''): boolean {
  const [best] = accept
    .toLowerCase()
    .split(',')
    .map(range => ({
      type: range.replace(/;.*/, '').trim(),
      quality: Number(/\bq=([\d.]+)/.exec(range)?.[1] ?? 1),
    }))
    .filter(({ type }) =>
      ['text/html', 'application/json', '*/*'].includes(type),
    )
    .sort((a, b) => b.quality - a.quality);
  return best?.type === 'text/html';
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
    prefersHtml: prefersHtml(request.headers.accept),
    async readForm(maxFileBytes) {
      await limitVisitor(request);
      await limitAgency(request);
      return readForm(request, maxFileBytes);
    },
  });
}
