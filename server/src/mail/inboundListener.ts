import type { Backend } from '../backend';

export type InboundListener = { port: number; stop(): Promise<void> };

export async function startInboundMail(
  _backend: Backend,
): Promise<InboundListener> {
  return { port: 0, stop: async () => {} };
}
