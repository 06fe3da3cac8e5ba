import { ApiError } from '@deskhand/core';
import { sendable } from '../../redux/commands/order';
import { cursorExpired, recordsReceived } from '../../redux/slice/cacheSlice';
import type { AppStore, RootState } from '../../redux/store';
import { InterruptibleTimer } from './interruptibleTimer';
import type { Clock } from './clock';
import type { Reader } from './reader';

const probeIntervalMs = 2_000;
// Lets a burst of changes arrive as one page, and keeps polling well inside the rate limit.
const minPollIntervalMs = 200;
const pollDelayPerCommandMs = 20;
const maxPollIntervalMs = 3_000;

/** Each page replays the outbox and renders the screen, so a draining backlog lengthens the interval. */
function getPollIntervalMs({ outbox }: RootState): number {
  const commandCount = [...sendable(outbox.commands)].length;
  return Math.min(
    minPollIntervalMs + commandCount * pollDelayPerCommandMs,
    maxPollIntervalMs,
  );
}

type ChangesListener = (before: RootState) => void;

/** Keeps the cache up to date while the app is in front, and finds the server again when it is lost. */
export class FeedFollower {
  private state: 'following' | 'paused' | 'stopped' = 'paused';
  private hasBasics = false;
  private poll: AbortController | undefined;
  private lostAt = -Infinity;
  private readonly timer: InterruptibleTimer;
  private readonly listeners = new Set<ChangesListener>();

  constructor(
    private readonly reader: Reader,
    private readonly store: AppStore,
    private readonly clock: Clock,
  ) {
    this.timer = new InterruptibleTimer(clock);
    this.follow();
  }

  setState(state: FeedFollower['state']): void {
    if (this.state !== 'stopped') {
      this.state = state;
      // The waiting poll's connection may have died unnoticed.
      this.poll?.abort();
      this.timer.interrupt();
    }
  }

  /** Asks whether the server is there: at once, unless one request keeps failing while the rest get through. */
  probe(): void {
    this.poll?.abort();
    if (this.clock.now() - this.lostAt > probeIntervalMs) {
      this.timer.interrupt();
    }
    this.lostAt = this.clock.now();
  }

  /** Reads one page while paused. */
  async checkOnce(): Promise<void> {
    if (this.state === 'paused') {
      await this.fetchPage().catch(error => this.recover(error));
    }
  }

  /** Reports each page of changes with the state before it, until the returned function is called. */
  readonly onChanges = (listener: ChangesListener): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private async follow(): Promise<void> {
    while (this.state !== 'stopped') {
      const gapMs =
        this.state === 'following'
          ? await this.fetchPage().catch(error => this.recover(error))
          : undefined;
      await this.timer.wait(gapMs);
    }
  }

  private async fetchPage(): Promise<number> {
    const needsHealthCheck =
      this.poll?.signal.aborted || !this.store.getState().connection.online;
    this.poll = new AbortController();
    const { signal } = this.poll;
    if (needsHealthCheck) {
      await this.reader.reach('health', {}, { signal });
    }
    if (!this.hasBasics) {
      await this.reader.readBasics();
      this.hasBasics = true;
    }
    const since = this.store.getState().cache.cursor ?? undefined;
    const page = await this.reader.reach(
      'getChanges',
      { query: { since } },
      { signal },
    );
    const before = this.store.getState();
    this.store.dispatch(recordsReceived(page));
    this.listeners.forEach(listener => listener(before));
    this.reader.trim();
    return getPollIntervalMs(before);
  }

  private recover(error: unknown): number {
    if (error instanceof ApiError && error.problem.code === 'cursor_expired') {
      this.hasBasics = false;
      this.store.dispatch(cursorExpired());
      return 0;
    }
    return (error instanceof ApiError && error.retryAfterMs) || probeIntervalMs;
  }
}
