import { ApiError } from '@deskhand/core';
import { cursorExpired, recordsReceived } from '../../redux/slice/cacheSlice';
import type { AppStore, RootState } from '../../redux/store';
import { InterruptibleTimer } from './interruptibleTimer';
import type { Clock } from './clock';
import type { Reader } from './reader';

const probeGapMs = 2_000;
// Lets a burst of changes arrive as one page, and keeps polling well inside the rate limit.
const pollGapMs = 200;

// Each page replays the outbox, so pages come less often while a long one drains.
const gapPerCommandMs = 2;

type ChangesListener = (before: RootState) => void;

/** Keeps the cache up to date while the app is in front, and finds the server again when it is lost. */
export class FeedFollower {
  private state: 'following' | 'paused' | 'stopped' = 'following';
  private hasBasics = false;
  private poll = new AbortController();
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
      this.poll.abort();
      this.timer.interrupt();
    }
  }

  /** Asks whether the server is there: at once, unless one request keeps failing while the rest get through. */
  probe(): void {
    this.poll.abort();
    if (this.clock.now() - this.lostAt > probeGapMs) {
      this.timer.interrupt();
    }
    this.lostAt = this.clock.now();
  }

  /** Reads one page while paused. */
  async checkOnce(): Promise<void> {
    if (this.state === 'paused') {
      await this.step().catch(error => this.recover(error));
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
          ? await this.step().catch(error => this.recover(error))
          : undefined;
      await this.timer.wait(gapMs);
    }
  }

  private async step(): Promise<number> {
    const inDoubt =
      this.poll.signal.aborted || !this.store.getState().connection.online;
    this.poll = new AbortController();
    const { signal } = this.poll;
    if (inDoubt) {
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
    return pollGapMs + before.outbox.commands.length * gapPerCommandMs;
  }

  private recover(error: unknown): number {
    if (error instanceof ApiError && error.problem.code === 'cursor_expired') {
      this.hasBasics = false;
      this.store.dispatch(cursorExpired());
      return 0;
    }
    return (error instanceof ApiError && error.retryAfterMs) || probeGapMs;
  }
}
