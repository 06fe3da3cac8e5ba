import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

const faultSchema = z.object({
  /** A name from the route table. Without it, every route. */
  route: z.string().optional(),
  delayMs: z.number().optional(),
  /** An HTTP status to answer with, or which half of the exchange the network loses. */
  fail: z.union([z.number(), z.enum(['request', 'answer'])]).optional(),
  /** How many requests it hits. Without it, all until the faults are set again. */
  times: z.number().optional(),
});

export type Fault = z.infer<typeof faultSchema>;

/** `PUT /stand-in/faults` takes a list of faults: for the caller's session, or without a token for everyone. */
export function addFaultSwitches(app: FastifyInstance): void {
  const faultsBySession = new Map<string | undefined, Fault[]>();
  const losingAnswer = new WeakSet<FastifyRequest>();

  app.put<{ Body: Fault[] }>(
    '/stand-in/faults',
    { schema: { body: z.array(faultSchema) } },
    async request => {
      faultsBySession.set(request.headers.authorization, request.body);
      return {};
    },
  );

  app.addHook('onRequest', async (request, reply) => {
    const { name } = request.routeOptions.config;
    const faults =
      faultsBySession.get(request.headers.authorization) ??
      faultsBySession.get(undefined);
    const fault = faults?.find(
      ({ route = name, times }) => route === name && times !== 0,
    );
    if (!name || !fault) {
      return;
    }
    fault.times &&= fault.times - 1;
    await sleep(fault.delayMs);
    if (fault.fail === 'request') {
      reply.hijack().raw.destroy();
    } else if (fault.fail === 'answer') {
      losingAnswer.add(request);
    } else if (fault.fail) {
      await reply.status(fault.fail).send({
        error: {
          code: 'server_error',
          message: 'The stand-in was told to fail.',
        },
      });
    }
  });

  app.addHook('onSend', async (request, reply) => {
    if (losingAnswer.has(request)) {
      reply.raw.destroy();
    }
  });
}
