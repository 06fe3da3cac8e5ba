import type { SMTPServerDataStream } from 'smtp-server';
import { createByteBudget } from '../network/byteBudget';
import { limits } from './reading/limits';

export class SmtpError extends Error {
  readonly responseCode: number;

  constructor(responseCode: number, message: string) {
    super(message);
    this.responseCode = responseCode;
  }
}

export function createTransientError(): SmtpError {
  return new SmtpError(451, "The message can't be stored now. Try again later");
}

type Store = (chunks: Buffer[]) => Promise<void>;

type Intake = {
  take(stream: SMTPServerDataStream, store: Store): Promise<void>;
  settle(): Promise<unknown>;
};

const maxHeldBytes = 4 * limits.messageBytes;
const tooLarge = `A message can be at most ${limits.messageBytes / 2 ** 20} MB`;

/** Holds arriving messages in memory, within one budget for all connections. */
export function createIntake(): Intake {
  const pendingMessages = new Set<Promise<void>>();
  const hold = createByteBudget(maxHeldBytes);

  const collect = (stream: SMTPServerDataStream, store: Store): Promise<void> =>
    hold(
      stream,
      async chunks => {
        if (stream.sizeExceeded) {
          throw new SmtpError(552, tooLarge);
        }
        if (!chunks) {
          throw createTransientError();
        }
        await store(chunks);
      },
      () => !stream.sizeExceeded,
    );

  return {
    take(stream, store) {
      const work = collect(stream, store).finally(() =>
        pendingMessages.delete(work),
      );
      pendingMessages.add(work);
      return work;
    },
    settle: () => Promise.allSettled(pendingMessages),
  };
}
