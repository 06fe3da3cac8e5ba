import type { SMTPServerDataStream } from 'smtp-server';
import { createByteBudget } from '../network/byteBudget';
import { limits } from './reading/limits';

export class Refusal extends Error {
  readonly responseCode: number;

  constructor(responseCode: number, message: string) {
    super(message);
    this.responseCode = responseCode;
  }
}

export function tryLater(): Refusal {
  return new Refusal(451, "The message can't be stored now. Try again later");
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
  const underWay = new Set<Promise<void>>();
  const hold = createByteBudget(maxHeldBytes);

  const collect = (stream: SMTPServerDataStream, store: Store): Promise<void> =>
    hold(
      stream,
      async chunks => {
        if (stream.sizeExceeded) {
          throw new Refusal(552, tooLarge);
        }
        if (!chunks) {
          throw tryLater();
        }
        await store(chunks);
      },
      () => !stream.sizeExceeded,
    );

  return {
    take(stream, store) {
      const work = collect(stream, store).finally(() => underWay.delete(work));
      underWay.add(work);
      return work;
    },
    settle: () => Promise.allSettled(underWay),
  };
}
