import { hash } from 'node:crypto';
import { writeHeaders, type Route } from '@deskhand/core';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Backend } from '../backend';
import { dayMs } from '../clock';
import { AgencyDb } from '../db/agencyDb';
import { waitForChange } from '../db/waitForChange';
import { write } from '../db/write';
import { parseOrRefuse } from '../errors';
import {
  identify,
  requireMembership,
  type Caller,
} from '../features/auth/sessions';
import type { MemberContext, Upload } from '../http/handlers';
import { once, receiptFor, type Receipt } from '../http/receipts';

export const writeHeadersSchema = z.compile(
  z.object({
    [writeHeaders.key]: z.string().max(200).optional(),
    [writeHeaders.ageMs]: z.coerce.number().optional(),
    [writeHeaders.source]: z.string().max(200).optional(),
  }),
);

// A phone whose clock jumped can claim any age; its edit is then old, not refused.
const oldestEditMs = 365 * dayMs;

type Attempt = {
  receipt: Receipt | undefined;
  editAgeMs: number;
  editSource: string | undefined;
};

export function readAttempt(
  request: FastifyRequest,
  route: Route,
  caller: Caller,
): Attempt {
  const headers = parseOrRefuse(writeHeadersSchema, request.headers);
  const key = headers[writeHeaders.key];
  const content =
    route.body === 'file'
      ? hash('sha256', (request.body as Upload).bytes)
      : request.body;
  return {
    receipt: key
      ? receiptFor(caller.session.userId, key, [
          request.method,
          request.url,
          content,
        ])
      : undefined,
    editAgeMs: Math.min(
      Math.max(headers[writeHeaders.ageMs] ?? 0, 0),
      oldestEditMs,
    ),
    editSource: headers[writeHeaders.source] || undefined,
  };
}

/** What a member's request may reach: their own agency, and nothing else. */
export function memberContext(
  backend: Backend,
  request: FastifyRequest,
  route: Route,
  caller: Caller,
): MemberContext<unknown> {
  const { member, agency } = requireMembership(caller);
  return {
    member,
    services: backend,
    db: new AgencyDb(backend.database, agency),
    write(work) {
      const { receipt, ...edit } = readAttempt(request, route, caller);
      return write(
        backend,
        { agencyId: agency.id, memberId: member.id, ...edit },
        once(receipt, work),
      );
    },
    async nextChange(timeoutMs) {
      await waitForChange(backend.database, agency, timeoutMs);
      return memberContext(
        backend,
        request,
        route,
        await identify(backend, request.headers.authorization),
      );
    },
  };
}
