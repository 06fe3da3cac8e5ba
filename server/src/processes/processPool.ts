import {
  startCappedProcess,
  type CappedProcess,
  type ProcessCaps,
} from './cappedProcess';

type PoolCaps = ProcessCaps & { processes: number; idleMs: number };

type ProcessPool<Request, Answer> = {
  /** Answers null when the request crashed its process or hit a cap. */
  run(request: Request): Promise<Answer | null>;
  /** Starts the process that the next request will use. */
  warm(): void;
  close(): Promise<void>;
};

/** Runs requests in order of arrival, in processes that start on demand and stop when idle. */
export function createProcessPool<Request extends object, Answer>(
  script: string,
  caps: PoolCaps,
): ProcessPool<Request, Answer> {
  type Slot = {
    child?: CappedProcess<Request, Answer>;
    idleTimer?: NodeJS.Timeout;
  };
  const slots = Array.from({ length: caps.processes }, (): Slot => ({}));
  const free = [...slots];
  const waiting: ((slot: Slot) => void)[] = [];
  let closed = false;

  function start(slot: Slot): CappedProcess<Request, Answer> {
    clearTimeout(slot.idleTimer);
    if (!slot.child?.isAlive()) {
      slot.child = startCappedProcess(script, caps);
    }
    return slot.child;
  }

  function release(slot: Slot): void {
    const next = waiting.shift();
    if (next) {
      next(slot);
      return;
    }
    slot.idleTimer = setTimeout(
      () => void slot.child?.stop(),
      caps.idleMs,
    ).unref();
    free.push(slot);
  }

  return {
    async run(request) {
      const slot =
        free.pop() ??
        (await new Promise<Slot>(resolve => waiting.push(resolve)));
      try {
        if (closed) {
          throw new Error('The process pool is closed.');
        }
        return await start(slot).ask(request);
      } finally {
        release(slot);
      }
    },
    warm() {
      const slot = closed ? undefined : free.pop();
      if (slot) {
        start(slot);
        release(slot);
      }
    },
    async close() {
      closed = true;
      await Promise.all(slots.map(slot => slot.child?.stop()));
    },
  };
}
