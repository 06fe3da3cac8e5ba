import {
  startCappedProcess,
  type CappedProcess,
  type ProcessCaps,
} from './cappedProcess';

type PoolCaps = ProcessCaps & { processes: number; idleMs: number };

type ProcessPool<Request, Response> = {
  /** Resolves to null if the request crashed its process or exceeded a limit. */
  run(request: Request): Promise<Response | null>;
  /** Starts the first process ahead of a request. */
  warm(): void;
  close(): Promise<void>;
};

// A process costs about 100 MB, so those after the first exist only during a sustained backlog.
const scaleUpDelayMs = 1_000;
const scaleDownDelayMs = 3_000;

// A smaller young generation and fewer compiler threads save up to 30 MB a process.
const lowMemoryFlags = ['--max-semi-space-size=4', '--v8-pool-size=1'];

/** Runs requests in order of arrival, in processes that start on demand and stop when idle. */
export function createProcessPool<Request extends object, Response>(
  script: string,
  caps: PoolCaps,
): ProcessPool<Request, Response> {
  type Slot = {
    isPrimary: boolean;
    isBusy: boolean;
    child?: CappedProcess<Request, Response>;
    idleTimer?: NodeJS.Timeout;
  };
  const slots = Array.from({ length: caps.processes }, (_, index): Slot => ({
    isPrimary: index === 0,
    isBusy: false,
  }));
  const queue: ((slot: Slot) => void)[] = [];
  let scaleUpTimer: NodeJS.Timeout | undefined;
  let closed = false;

  function ensureProcess(slot: Slot): CappedProcess<Request, Response> {
    clearTimeout(slot.idleTimer);
    if (!slot.child?.isAlive()) {
      slot.child = startCappedProcess(script, caps, lowMemoryFlags);
    }
    return slot.child;
  }

  function startIdleTimer(slot: Slot): void {
    slot.idleTimer = setTimeout(
      () => void slot.child?.stop(),
      slot.isPrimary ? caps.idleMs : scaleDownDelayMs,
    ).unref();
  }

  function dispatchQueue({ scaleUp = false } = {}): void {
    for (const slot of slots) {
      const isUsable = slot.isPrimary || slot.child?.isAlive() || scaleUp;
      if (isUsable && !slot.isBusy && queue.length > 0) {
        slot.isBusy = true;
        queue.shift()?.(slot);
      }
    }
    if (queue.length === 0 || scaleUp) {
      clearTimeout(scaleUpTimer);
      scaleUpTimer = undefined;
    } else {
      scaleUpTimer ??= setTimeout(
        () => dispatchQueue({ scaleUp: true }),
        scaleUpDelayMs,
      );
    }
  }

  return {
    async run(request) {
      const slot = await new Promise<Slot>(resolve => {
        queue.push(resolve);
        dispatchQueue();
      });
      try {
        if (closed) {
          throw new Error('The process pool is closed.');
        }
        return await ensureProcess(slot).sendRequest(request);
      } finally {
        slot.isBusy = false;
        startIdleTimer(slot);
        dispatchQueue();
      }
    },
    warm() {
      const [primary] = slots;
      if (primary && !primary.isBusy && !closed) {
        ensureProcess(primary);
        startIdleTimer(primary);
      }
    },
    async close() {
      closed = true;
      await Promise.all(slots.map(slot => slot.child?.stop()));
    },
  };
}
